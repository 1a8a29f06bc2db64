import * as z from "zod";
import { serialSchema } from "../typed-input.ts";
import { stripProtocolSchema } from "./strip.ts";

export const pairingInputSchema = z
  .object({
    protocol: stripProtocolSchema.default("qabas"),
    /** Required for the `qabas` protocol. The other families state their serial when they connect. */
    serial: serialSchema.optional(),
    /** False requests the plain gateway address, for a strip that cannot do TLS. */
    tls: z.boolean().default(true),
  })
  .refine((input) => input.protocol !== "qabas" || input.serial !== undefined, {
    path: ["serial"],
    message: "required",
  });
export type PairingInput = z.input<typeof pairingInputSchema>;

export interface GatewayLogin {
  url: string;
  username: string;
  password: string;
  topic: string;
}

export interface Pairing {
  id: string;
  expiresAt: string;
  gateway: GatewayLogin;
}

export interface PairingProgress {
  /** `claimed`: another account holds the serial. */
  status: "waiting" | "found" | "claimed" | "expired";
  /** Present once the login belongs to one of the caller's strips: after a claim, or after pairing it again. */
  stripId?: string;
}
