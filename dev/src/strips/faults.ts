import * as z from "zod";

export const faultsSchema = z.object({
  /** Commands are ignored: no reply, and the relay does not move. */
  dropAcks: z.boolean(),
  /** The relay moves, but the reply is lost. */
  loseAcks: z.boolean(),
  /** Commands are answered with a refusal, and the relay does not move. */
  refuseCommands: z.boolean(),
  /** No state or reading is sent, asked for or not. Commands are still answered. */
  stopReports: z.boolean(),
  /** The connection ends and stays down. The relays and buttons still work. */
  loseWifi: z.boolean(),
  /** Every message from the gateway arrives this much later. */
  lagMs: z.int().min(0).max(600_000),
});
export type Faults = z.infer<typeof faultsSchema>;

export const NO_FAULTS: Faults = {
  dropAcks: false,
  loseAcks: false,
  refuseCommands: false,
  stopReports: false,
  loseWifi: false,
  lagMs: 0,
};
