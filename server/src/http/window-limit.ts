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
      throw this.createLimitError();
    });
  }

  /** Throws `too_many_requests` if `consume` would, and counts nothing. */
  async requireCapacity(key: string): Promise<void> {
    if ((await this.limiter.get(key))?.remainingPoints === 0) throw this.createLimitError();
  }

  /** Takes back one counted operation. */
  async refund(key: string): Promise<void> {
    await this.limiter.reward(key);
  }

  private createLimitError(): ApiError {
    const { points, duration } = this.limiter;
    return new ApiError("too_many_requests", `more than ${points} ${this.operationName} in ${duration} seconds`);
  }
}
