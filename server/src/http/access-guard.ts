import { LIMITS } from "@qabas/contract";
import type { TokenBucket } from "limiter";
import { LRUCache } from "lru-cache";
import { createFullBucket } from "../token-bucket.ts";
import { ApiError } from "./api-error.ts";
import type { AuthenticateToken, Caller } from "./caller.ts";

/** The checks that HTTP requests and socket events share: database, session and the account's request rate. */
export class AccessGuard {
  private readonly bucketsByUserId = new LRUCache<string, TokenBucket>({
    max: 50_000,
    memoMethod: () => createFullBucket(LIMITS.requestsPerSecond, LIMITS.rateBurst),
  });

  constructor(
    private readonly authenticateToken: AuthenticateToken,
    private readonly isDatabaseAvailable: () => boolean,
  ) {}

  requireDatabase(): void {
    if (!this.isDatabaseAvailable()) throw new ApiError("unavailable", "the database is unavailable");
  }

  async findCaller(token: unknown): Promise<Caller | null> {
    this.requireDatabase();
    return typeof token === "string" ? await this.authenticateToken(token) : null;
  }

  /** Counts one request against the token's account, or throws the reason for refusing it. */
  async admitCaller(token: unknown): Promise<Caller> {
    const caller = await this.findCaller(token);
    if (!caller) throw new ApiError("unauthorized", "the session token is missing, unknown or expired");
    if (!this.bucketsByUserId.memo(caller.userId).tryRemoveTokens(1)) {
      throw new ApiError("too_many_requests", `more than ${LIMITS.requestsPerSecond} requests a second`);
    }
    return caller;
  }
}
