import type { AckMessage } from "@qabas/contract";
import type { StripInfo, StripReport } from "../gateway/types.ts";

export type StripMessage =
  | { kind: "ready" }
  | { kind: "info"; receivedAt: number; info: StripInfo }
  | { kind: "report"; receivedAt: number; report: StripReport }
  | { kind: "ack"; receivedAt: number; ack: AckMessage };

/** What a connection's messages go to: a pairing until the claim, and a strip from then on. */
export interface MessageHandler {
  readonly userId: string;
  handleMessage(message: StripMessage): void;
  /** Stops the handler, and returns the messages that a successor on this connection starts from. */
  detach(): StripMessage[];
}
