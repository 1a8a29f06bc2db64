import type { PushMessage, PushToken } from "@qabas/contract";
import type { ServerContext } from "../context.ts";
import { queryRows } from "../db/query.ts";
import { MAXIMUM_DELIVERY_COUNT, type PushDelivery, type PushSender } from "./push-sender.ts";
import { ALERT_TIMINGS } from "./timings.ts";

interface QueuedPush {
  userId: string;
  message: PushMessage;
  expiresAt: number;
}

const SELECT_TOKENS_SQL = `
  SELECT user_id AS "userId", push_token AS token, push_platform AS platform, push_app_id AS "appId"
  FROM sessions WHERE user_id = ANY($1::uuid[]) AND push_token IS NOT NULL`;

/** Pushes that wait for the relay, in memory, so that a slow or failing relay delays no other work. */
export class RelayQueue {
  private pushes: QueuedPush[] = [];

  constructor(
    private readonly context: ServerContext,
    private readonly sender: PushSender,
  ) {}

  enqueue(userId: string, message: PushMessage): void {
    this.pushes.push({ userId, message, expiresAt: this.context.clock.now() + ALERT_TIMINGS.relayRetryTimeoutMs });
  }

  /** Rejects if the relay fails, and keeps the unsent pushes for the next flush. */
  async flush(): Promise<void> {
    const now = this.context.clock.now();
    this.pushes = this.pushes.filter((push) => push.expiresAt > now);
    while (this.pushes.length > 0) {
      const batch = this.pushes.slice(0, MAXIMUM_DELIVERY_COUNT);
      const deliveries = await this.findDeliveries(batch);
      while (deliveries.length > 0) await this.sender.sendPushes(deliveries.splice(0, MAXIMUM_DELIVERY_COUNT));
      this.pushes.splice(0, batch.length);
    }
  }

  /** Tokens are read for each attempt, so that a retry does not reach a phone that has signed out. */
  private async findDeliveries(pushes: QueuedPush[]): Promise<PushDelivery[]> {
    const userIds = pushes.map((push) => push.userId);
    const rows = await queryRows<PushToken & { userId: string }>(this.context.database, SELECT_TOKENS_SQL, [userIds]);
    return rows.flatMap(({ userId, ...token }) =>
      pushes.filter((push) => push.userId === userId).map(({ message }) => ({ ...token, message })),
    );
  }
}
