import * as z from "zod";
import { callerIdSchema, idSchema, serialSchema, timestampSchema } from "../typed-input.ts";
import { actionSchema, outletIndexSchema } from "./outlet.ts";

/** The request header that shortens the lifetime of a command or run. Its value is in server time. */
export const DEADLINE_HEADER = "Command-Deadline";

export const commandSchema = z.object({
  id: callerIdSchema,
  stripId: idSchema,
  /** `null` addresses every outlet. */
  outletIndex: outletIndexSchema.nullable(),
  action: actionSchema,
  source: z.enum(["manual", "schedule", "timer", "mode"]),
  status: z.enum(["pending", "acked", "failed", "timeout"]),
  createdAt: timestampSchema,
  deadline: timestampSchema,
  ackedAt: timestampSchema.nullable(),
});
export type Command = z.infer<typeof commandSchema>;
export type CommandSource = Command["source"];
export type CommandStatus = Command["status"];
export type CommandOutcome = Exclude<CommandStatus, "pending">;

/** The same shape goes from the app to the server, to the strip, and to every subscribed phone. */
export const commandMessageSchema = z.object({
  cmdId: callerIdSchema,
  serial: serialSchema,
  outlet: outletIndexSchema.nullable(),
  on: z.boolean(),
});
export type CommandMessage = z.infer<typeof commandMessageSchema>;

/** Whether a command for `target` switches the outlet at `outletIndex`. */
export function targetsOutlet(target: number | null, outletIndex: number): boolean {
  return target === null || target === outletIndex;
}
