import * as z from "zod";
import { idSchema, timestampSchema } from "../typed-input.ts";

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  createdAt: timestampSchema,
  /** The push token of the calling session. */
  pushToken: z.string().nullable(),
  hasPassword: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
