import { once } from "node:events";
import { LIMITS } from "@qabas/contract";
import type { RequestHandler } from "express";
import { LRUCache } from "lru-cache";
import pLimit, { type LimitFunction } from "p-limit";
import { ApiError } from "./api-error.ts";
import { getCaller } from "./caller.ts";

const CONCURRENT_REQUESTS_PER_ACCOUNT = 3;

/** Queues an account's requests beyond a few at a time, so that it cannot hold every database connection. */
export function limitAccountConcurrency(): RequestHandler {
  const queuesByUserId = new LRUCache<string, LimitFunction>({
    max: 10_000,
    memoMethod: () => pLimit(CONCURRENT_REQUESTS_PER_ACCOUNT),
  });

  return (_request, response, next) => {
    const enqueue = queuesByUserId.memo(getCaller(response).userId);
    if (enqueue.pendingCount >= LIMITS.rateBurst) {
      throw new ApiError("too_many_requests", `more than ${LIMITS.rateBurst} requests are waiting`);
    }
    return enqueue(async () => {
      if (response.closed) return;
      next();
      await once(response, "close");
    });
  };
}
