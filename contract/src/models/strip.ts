import * as z from "zod";
import { LIMITS } from "../limits.ts";
import { createNameSchema, idSchema, timestampSchema } from "../typed-input.ts";
import { commandMessageSchema } from "./command.ts";
import { outletSchema } from "./outlet.ts";

/** `qabas` is the protocol of the state report, command and acknowledgement messages. */
export const stripProtocolSchema = z.enum(["qabas", "tasmota", "shelly"]);
export type StripProtocol = z.infer<typeof stripProtocolSchema>;

const pendingCommandSchema = commandMessageSchema.omit({ serial: true }).extend({ deadline: timestampSchema });
export type PendingCommand = z.infer<typeof pendingCommandSchema>;

export const stripSchema = z.object({
  id: idSchema,
  userId: idSchema,
  serial: z.string(),
  name: z.string(),
  locationId: idSchema.nullable(),
  outletCount: z.int(),
  supportsMetering: z.boolean(),
  /** False when the meter covers only the whole strip. */
  metersOutlets: z.boolean(),
  online: z.boolean(),
  lastSeenAt: timestampSchema,
  firmware: z.string(),
  protocol: stripProtocolSchema,
  /** Whether the strip was given a TLS gateway address. */
  encrypted: z.boolean(),
  timeZone: z.string(),
  /** The offset of `timeZone` when the strip was read. */
  utcOffsetMinutes: z.int(),
  watts: z.number().nullable(),
  /** Orders the live fields (see `StripState`). Edits to names and settings do not raise it. */
  revision: z.int(),
  outlets: z.array(outletSchema),
  /** Oldest first. */
  pendingCommands: z.array(pendingCommandSchema),
});
export type Strip = z.infer<typeof stripSchema>;

export const stripInputSchema = z.object({
  name: createNameSchema(LIMITS.stripNameLength),
  locationId: idSchema.nullable(),
  /** An IANA name. The server checks it against its time zone database. */
  timeZone: z.string().trim().min(1, "required").max(64),
});
export const stripPatchSchema = stripInputSchema.partial();
export type StripPatch = z.infer<typeof stripPatchSchema>;

export const stripClaimSchema = stripInputSchema.extend({
  pairingId: idSchema,
  locationId: idSchema.nullable().default(null),
});
export type StripClaim = z.infer<typeof stripClaimSchema>;

export interface TimeZoneOption {
  /** The IANA name. */
  name: string;
  arabicName: string;
  utcOffsetMinutes: number;
}
