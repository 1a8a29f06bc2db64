import * as z from "zod";
import { idSchema, timestampSchema } from "../typed-input.ts";
import { alertRuleTypeSchema } from "./alert-rule.ts";

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** `null` once the strip has been deleted. */
  stripId: idSchema.nullable(),
  ruleType: alertRuleTypeSchema,
  /** `warning` when the owner may need to act. */
  severity: z.enum(["info", "warning"]),
  title: z.string(),
  body: z.string(),
  createdAt: timestampSchema,
  read: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPatchSchema = z.object({ read: z.boolean() });

/** Narrows the history to one strip. */
export const notificationFilterSchema = z.object({ stripId: idSchema.optional() });
export type NotificationFilter = z.infer<typeof notificationFilterSchema>;

/** `throughId` is the newest notification that the user has seen. Any that arrived after it stay unread. */
export const readAllInputSchema = notificationFilterSchema.extend({ throughId: idSchema });
export type ReadAllInput = z.infer<typeof readAllInputSchema>;

/** An APNs or FCM device token. */
export const pushTokenSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/),
  platform: z.enum(["ios", "android"]),
  /** The bundle identifier or package name that the token was issued to. APNs requires it as the topic. */
  appId: z.string().regex(/^[\w.-]{1,255}$/),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

/** The Android notification channel that the app creates and relayed pushes name. */
export const PUSH_CHANNEL_ID = "alerts";

/** One push, which may stand for several notifications. */
export interface PushMessage {
  /** The same over the socket and through the relay, so that a phone that receives both shows one. */
  id: string;
  title: string;
  body: string;
  /** The strip that a tap opens; `null` when the push covers several strips. */
  stripId: string | null;
}
