import { randomUUID } from "node:crypto";
import { TIMINGS } from "@qabas/contract";
import { Op, type Transaction } from "sequelize";
import type { AlertText } from "./alert-texts.ts";
import type { AlertContext } from "./models.ts";
import type { StripLabels } from "./strip-labels.ts";

export interface Alert {
  strip: StripLabels;
  text: AlertText;
  /** Epoch milliseconds. */
  pushDueAt: number;
}

/** Stores the alerts in the transaction in which `claimAlerts` consumes their causes, so that each is raised once. */
export async function raiseAlerts(
  { database, models, clock, live }: AlertContext,
  claimAlerts: (transaction: Transaction) => Promise<Alert[]>,
): Promise<void> {
  const userIds = await database.transaction(async (transaction) => {
    const rows = (await claimAlerts(transaction)).map(({ strip, text, pushDueAt }) => ({
      id: randomUUID(),
      userId: strip.userId,
      stripId: strip.id,
      ...text,
      createdAt: new Date(clock.now()),
      read: false,
      pushDueAt: new Date(pushDueAt),
    }));
    await models.Notification.bulkCreate(rows, { returning: false, transaction });
    return new Set(rows.map((row) => row.userId));
  });
  for (const userId of userIds) live.notifyChange(userId, { resource: "notifications" });
}

export async function deleteExpiredNotifications({ models, clock }: AlertContext): Promise<void> {
  const cutoff = new Date(clock.now() - TIMINGS.historyRetentionMs);
  await models.Notification.destroy({ where: { createdAt: { [Op.lt]: cutoff } } });
}
