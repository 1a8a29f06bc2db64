import type { AckMessage, CommandMessage } from "@qabas/contract";
import type { StripInfo, StripLogin, StripReport } from "../types.ts";

/** What a translator may do with its connection. */
export interface StripChannel {
  readonly login: StripLogin;
  /** Returns false when the message was not written, because the socket is closed or backed up. */
  publish(topic: string, payload: string): boolean;
  /** Has `poll` called within about `delayMs`. */
  schedulePoll(delayMs: number): void;
}

/** The meaning of one MQTT message. The listener receives its parts in this order. */
export interface Translation {
  info?: StripInfo;
  ack?: AckMessage;
  report?: StripReport;
  /** The message answers a pending command, wholly or for one outlet, so the rate limit does not count it. */
  answersCommand?: boolean;
}

/** One firmware family's side of one connection. No payload may make it throw. */
export interface Translator {
  /** A subscription that covers this topic shows that the strip receives commands. */
  readonly commandTopic: string;
  /** Until this is true, reports are deferred and no command is sent. */
  readonly isIdentified: boolean;
  /** Returns `null` for a message that is malformed, foreign or of no interest. */
  translateMessage(topic: string, payload: string): Translation | null;
  sendCommand(command: CommandMessage): void;
  forgetCommand(cmdId: string): void;
  /** Asks for the state and for whatever is still unanswered. Absent when the strip reports without being asked. */
  poll?(): void;
  finishSetup?(): void;
}
