import * as z from "zod";
import { LIMITS } from "./limits.ts";
import { serialSchema } from "./typed-input.ts";

export const infoMessageSchema = z.object({
  serial: serialSchema,
  outletCount: z.int().min(1).max(LIMITS.outletsPerStrip),
  supportsMetering: z.boolean(),
  firmware: z.string(),
});
export type InfoMessage = z.infer<typeof infoMessageSchema>;

export interface ReportMessage {
  serial: string;
  ts: string;
  online: boolean;
  /** `w` is absent without metering per outlet. */
  outlets: { i: number; on: boolean; w?: number }[];
}

export interface AckMessage {
  cmdId: string;
  ok: boolean;
}
