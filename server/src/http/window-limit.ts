import { RateLimiterMemory } from "rate-limiter-flexible";
import { ApiError } from "./api-error.ts";

/** At most `count` operations per key in a fixed window, in this process. */
export class WindowLimit {
  private readonly limiter: RateLimiterMemory;

  constructor(
    private readonly operationName: string,
    count: number,
    windowSeconds: number,
  ) {
    this.limiter = new RateLimiterMemory({ points: count, duration: windowSeconds });
  }

  /** Counts one operation, or throws `too_many_requests`. */
  async consume(key: string): Promise<void> {
    await this.limiter.consume(key).catch(() => {
      const { points, duration } = this.limiter;
      throw new ApiError("too_many_requests", `more than ${points} ${this.operationName} in ${duration} seconds`);
    });
  }

  /** Takes back one counted operation. */
  async refund(key: string): Promise<void> {
    await this.limiter.reward(key);
  }
}
