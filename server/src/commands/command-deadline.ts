import { DEADLINE_HEADER, TIMINGS } from "@qabas/contract";
import type { Request } from "express";
import * as z from "zod";
import { ApiError } from "../http/api-error.ts";

/** In epoch milliseconds of server time. */
export interface Lifetime {
  createdAt: number;
  deadline: number;
}

const deadlineSchema = z.compile(z.iso.datetime({ offset: true }));

export function createLifetime(now: number, requestedDeadline = Infinity): Lifetime {
  return { createdAt: now, deadline: Math.min(now + TIMINGS.commandTimeoutMs, requestedDeadline) };
}

/** The lifetime of the command or run that `request` starts. Its header can only shorten it. */
export function parseLifetime(request: Request, now: number): Lifetime {
  const header = request.get(DEADLINE_HEADER);
  if (header === undefined) return createLifetime(now);
  if (!deadlineSchema.safeParse(header).success) {
    throw new ApiError("invalid", `${DEADLINE_HEADER}: expected an ISO 8601 time`, { field: DEADLINE_HEADER });
  }
  return createLifetime(now, Date.parse(header));
}

export function hasExpired({ createdAt, deadline }: Lifetime): boolean {
  return deadline - createdAt < TIMINGS.commandMinimumLifetimeMs;
}
