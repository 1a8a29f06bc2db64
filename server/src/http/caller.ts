import type { Response } from "express";

export interface Caller {
  userId: string;
  sessionId: string;
}

/** Resolves a bearer token to its session, or to `null` if it is unknown, ended or expired. */
export type AuthenticateToken = (token: string) => Promise<Caller | null>;

/** The caller of a route on the authenticated router. */
export function getCaller(response: Response): Caller {
  return response.locals.caller as Caller;
}
