import * as z from "zod";
import { idSchema, timestampSchema } from "../typed-input.ts";

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  ruleType: z.enum(["offline", "outletChange", "schedule", "overConsumption"]),
  title: z.string(),
  body: z.string(),
  createdAt: timestampSchema,
  read: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;

/** One push, which may stand for several notifications. */
export interface PushMessage {
  title: string;
  body: string;
}
