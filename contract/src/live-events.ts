import * as z from "zod";
import type { ErrorBody } from "./errors.ts";
import { LIMITS } from "./limits.ts";
import type { AckMessage, ReportMessage } from "./messages.ts";
import type { CommandMessage } from "./models/command.ts";
import type { PushMessage } from "./models/notification.ts";
import type { Outlet } from "./models/outlet.ts";
import type { Strip } from "./models/strip.ts";
import { serialSchema } from "./typed-input.ts";

/** Every live field of a strip. A state replaces another only if its `revision` is higher. */
export interface StripState extends Pick<Strip, "revision" | "online" | "lastSeenAt" | "watts"> {
  stripId: string;
  /** Indexed by outlet index. */
  outlets: Pick<Outlet, "state" | "watts">[];
}

/** Tells the account's phones to read a resource again. `id` narrows it to one strip or run. */
export interface ResourceChange {
  resource:
    "account" | "alertRules" | "locations" | "modes" | "notifications" | "runs" | "schedules" | "strips" | "timers";
  id?: string;
}

/** Without `serials`, subscribes to every strip of the account. */
export const subscribeRequestSchema = z.object({
  serials: z
    .array(serialSchema)
    .max(2 * LIMITS.stripsPerAccount)
    .optional(),
});
export type SubscribeRequest = z.infer<typeof subscribeRequestSchema>;

export interface Snapshot {
  serverTime: string;
  strips: Strip[];
}

export interface ClientEvents {
  subscribe: (request: SubscribeRequest, respond: (response: Snapshot | ErrorBody) => void) => void;
}

export interface ServerEvents {
  report: (report: ReportMessage, state: StripState) => void;
  command: (command: CommandMessage, details: { stripId: string; deadline: string }) => void;
  ack: (ack: AckMessage, state: StripState) => void;
  timeout: (timeout: { cmdId: string }, details: { stripId: string }) => void;
  changed: (change: ResourceChange) => void;
  push: (message: PushMessage) => void;
}
