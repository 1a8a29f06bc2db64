import { Op, type Transaction } from "sequelize";
import { queryRows } from "../../db/query.ts";
import { splitIntoBatches } from "../../split-into-batches.ts";
import { describeOverConsumption } from "../alert-texts.ts";
import { EventBuffer } from "../event-buffer.ts";
import { raiseAlerts, type Alert } from "../history.ts";
import type { AlertContext, ConsumptionStreak } from "../models.ts";
import { matchRules } from "../rules.ts";
import { attachStrips } from "../strip-labels.ts";
import { ALERT_TIMINGS, PUSH_DELAYS } from "../timings.ts";
import { extendStreak, isStreakComplete, mergeSpans, type ReadingSpan } from "./consumption-streak.ts";

interface RuleStreak extends ConsumptionStreak {
  ruleId: string;
  lastWatts: number;
}

// The join drops a strip that was deleted after its reading, or is being deleted.
const UPSERT_STREAKS_SQL = `
  INSERT INTO consumption_streaks (strip_id, threshold_w, started_at, last_reading_at)
  SELECT streaks.* FROM json_to_recordset($1)
    AS streaks("stripId" uuid, "thresholdW" double precision, "startedAt" timestamptz, "lastReadingAt" timestamptz)
  JOIN strips ON strips.id = streaks."stripId" FOR KEY SHARE OF strips SKIP LOCKED
  ON CONFLICT (strip_id) DO UPDATE
  SET threshold_w = excluded.threshold_w, started_at = excluded.started_at, last_reading_at = excluded.last_reading_at`;

/** Streaks are stored, so that they survive a restart and a strip's move to another process. */
async function updateStreaks(context: AlertContext, spans: ReadingSpan[]): Promise<RuleStreak[]> {
  const { database, models } = context;
  const matches = await matchRules(context, "overConsumption", spans);
  const storedRows = await models.ConsumptionStreak.findAll({
    where: { stripId: spans.map((span) => span.stripId) },
    raw: true,
  });
  const storedStreaks = new Map(storedRows.map((row) => [row.stripId, row]));
  const streaks = matches.flatMap(({ event: span, rule }) => {
    if (!rule.enabled || rule.thresholdW === null) return [];
    const streak = extendStreak(storedStreaks.get(span.stripId), span, rule.thresholdW);
    return streak ? [{ ...streak, ruleId: rule.id, lastWatts: span.lastWatts }] : [];
  });

  const activeStripIds = new Set(streaks.map((streak) => streak.stripId));
  const endedStripIds = [...storedStreaks.keys()].filter((stripId) => !activeStripIds.has(stripId));
  if (endedStripIds.length > 0) await models.ConsumptionStreak.destroy({ where: { stripId: endedStripIds } });
  if (streaks.length > 0) await queryRows(database, UPSERT_STREAKS_SQL, [JSON.stringify(streaks)]);
  return streaks;
}

/** The conditional update lets a rule fire once per cooldown, whichever process gets there first. */
async function claimStreaks(
  { models, clock }: AlertContext,
  streaks: RuleStreak[],
  transaction: Transaction,
): Promise<RuleStreak[]> {
  const now = clock.now();
  const cooldownStart = new Date(now - ALERT_TIMINGS.overConsumptionCooldownMs);
  const where = {
    id: streaks.map((streak) => streak.ruleId),
    [Op.or]: [{ lastFiredAt: null }, { lastFiredAt: { [Op.lte]: cooldownStart } }],
  };
  const [, rules] = await models.AlertRule.update(
    { lastFiredAt: new Date(now) },
    { where, returning: true, transaction },
  );
  const firedRuleIds = new Set(rules.map((rule) => rule.id));
  return streaks.filter((streak) => firedRuleIds.has(streak.ruleId));
}

async function buildStreakAlerts(
  { database, clock }: AlertContext,
  streaks: RuleStreak[],
  transaction: Transaction,
): Promise<Alert[]> {
  return (await attachStrips(database, streaks, transaction)).map(({ event, strip }) => ({
    strip,
    text: describeOverConsumption(strip, event.thresholdW, event.lastWatts),
    pushDueAt: clock.now() + PUSH_DELAYS.overConsumptionMs,
  }));
}

async function processSpans(context: AlertContext, spans: ReadingSpan[]): Promise<void> {
  const streaks: RuleStreak[] = [];
  for (const batch of splitIntoBatches(spans)) streaks.push(...(await updateStreaks(context, batch)));
  const completeStreaks = streaks.filter(isStreakComplete);
  if (completeStreaks.length === 0) return;
  await raiseAlerts(
    context,
    (transaction) => claimStreaks(context, completeStreaks, transaction),
    (batch, transaction) => buildStreakAlerts(context, batch, transaction),
  );
}

/** Buffers one span of readings per strip, and returns the job that checks the buffer against the rules. */
export function createOverConsumptionJob(context: AlertContext): () => Promise<void> {
  const buffer = new EventBuffer(mergeSpans);
  context.events.on("reading", ({ userId, stripId, occurredAt, totalWatts: watts }) => {
    if (watts === null) return;
    buffer.add(stripId, {
      userId,
      stripId,
      firstAt: occurredAt,
      lastAt: occurredAt,
      minimumWatts: watts,
      lastWatts: watts,
    });
  });
  return () => buffer.flush((spans) => processSpans(context, spans));
}
