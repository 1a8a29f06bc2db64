import { idSchema, outletIndexSchema } from "@qabas/contract";
import type { Request } from "express";
import type * as z from "zod";
import { ApiError, requireFound } from "./api-error.ts";

/** Parses a body or query, or throws `invalid` naming the first field at fault. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join(".") || undefined;
  throw new ApiError("invalid", `${field ?? "input"}: ${issue?.message}`, { field });
}

/** The `:id` path parameter. A malformed id names no object, so it is `not_found`. */
export function parseIdParameter(request: Request): string {
  return requireFound(idSchema.safeParse(request.params.id).data, "id");
}

/** The `:index` path parameter. */
export function parseOutletIndexParameter(request: Request): number {
  const text = String(request.params.index);
  return requireFound(outletIndexSchema.safeParse(/^\d$/.test(text) && Number(text)).data, "outlet");
}
