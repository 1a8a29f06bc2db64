import { randomUUID } from "node:crypto";
import { TIMINGS } from "@qabas/contract";
import { Op, type Transaction } from "sequelize";
import { queryRows } from "../db/query.ts";
import { splitIntoBatches } from "../split-into-batches.ts";
import type { AlertText } from "./alert-texts.ts";
import type { AlertContext } from "./models.ts";
import type { StripLabels } from "./strip-labels.ts";

export interface Alert {
  strip: StripLabels;
  text: AlertText;
  /** Epoch milliseconds. */
  pushDueAt: number;
}

// `bulkCreate` builds a model instance per row, which is slow for the thousands of alerts of one power cut.
const INSERT_NOTIFICATIONS_SQL = `
  INSERT INTO notifications (id, user_id, strip_id, rule_type, severity, title, body, created_at, read, push_due_at)
  SELECT id, "userId", "stripId", "ruleType", severity, title, body, $2, false, to_timestamp("pushDueAt" / 1000)
  FROM json_to_recordset($1) AS (
    id uuid, "userId" uuid, "stripId" uuid, "ruleType" text, severity text, title text, body text, "pushDueAt" float8
  )`;

/** Stores alerts in the transaction in which `claimCauses` consumes their causes, so that each is raised once. */
export async function raiseAlerts<Cause>(
  { database, clock, live }: AlertContext,
  claimCauses: (transaction: Transaction) => Promise<Cause[]> | Cause[],
  buildAlerts: (causes: Cause[], transaction: Transaction) => Promise<Alert[]>,
): Promise<void> {
  const userIds = new Set<string>();
  await database.transaction(async (transaction) => {
    for (const causes of splitIntoBatches(await claimCauses(transaction))) {
      const rows = (await buildAlerts(causes, transaction)).map(({ strip, text, pushDueAt }) => ({
        id: randomUUID(),
        userId: strip.userId,
        stripId: strip.id,
        ...text,
        pushDueAt,
      }));
      await queryRows(database, INSERT_NOTIFICATIONS_SQL, [JSON.stringify(rows), new Date(clock.now())], transaction);
      for (const { userId } of rows) userIds.add(userId);
    }
  });
  for (const userId of userIds) live.notifyChange(userId, { resource: "notifications" });
}

export async function deleteExpiredNotifications({ models, clock }: AlertContext): Promise<void> {
  const cutoff = new Date(clock.now() - TIMINGS.historyRetentionMs);
  await models.Notification.destroy({ where: { createdAt: { [Op.lt]: cutoff } } });
}
