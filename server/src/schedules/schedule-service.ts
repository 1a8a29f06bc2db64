import { randomUUID } from "node:crypto";
import {
  isFailedFiring,
  SCHEDULES_PER_STRIP,
  type Schedule,
  type ScheduleInput,
  type SchedulePatch,
} from "@qabas/contract";
import type { ModelStatic, Transaction } from "sequelize";
import type { ServerContext } from "../context.ts";
import { ApiError, requireFound } from "../http/api-error.ts";
import { toLocalTime } from "../strips/local-time.ts";
import type { StripRow } from "../strips/models.ts";
import { findOwnedStrip } from "../strips/ownership.ts";
import { getUtcOffsetMinutes } from "../strips/time-zone.ts";
import { isClash } from "./clash.ts";
import { defineScheduleModel, type ScheduleRow } from "./models.ts";
import { findNextRun } from "./next-run.ts";

function toSchedule(row: ScheduleRow, { timeZone }: StripRow): Schedule {
  const { nextRunAt, lastRunAt, lastFiringResult } = row;
  return {
    ...row.get(),
    nextRunAt: nextRunAt && nextRunAt.toISOString(),
    nextRunUtcOffsetMinutes: nextRunAt && getUtcOffsetMinutes(timeZone, nextRunAt.getTime()),
    lastRunAt: lastRunAt && lastRunAt.toISOString(),
    lastRunUtcOffsetMinutes: lastRunAt && getUtcOffsetMinutes(timeZone, lastRunAt.getTime()),
    lastResult: lastFiringResult && (isFailedFiring(lastFiringResult) ? "failed" : "ok"),
  };
}

function checkSchedule(input: ScheduleInput, strip: StripRow, otherSchedules: ScheduleRow[]): void {
  if (input.outletIndexes.some((index) => index >= strip.outletCount)) {
    const message = `outletIndexes: the strip has ${strip.outletCount} outlets`;
    throw new ApiError("invalid", message, { field: "outletIndexes" });
  }
  const clash = otherSchedules.find((other) => isClash(input, other));
  if (clash) {
    const { id, outletIndexes, action, time, days } = clash;
    const message = `clashes with schedule ${id}: outlets [${outletIndexes}] ${action} at ${time} on days [${days}]`;
    throw new ApiError("schedule_clash", message, { conflictId: id });
  }
}

/** Reads and edits schedules. Each save holds the strip's row lock, so concurrent saves see each other. */
export class ScheduleService {
  private readonly model: ModelStatic<ScheduleRow>;

  constructor(private readonly context: ServerContext) {
    this.model = defineScheduleModel(context.database);
  }

  async listSchedules(userId: string, stripId: string): Promise<Schedule[]> {
    const strip = await findOwnedStrip(this.context.models, userId, stripId);
    const rows = await this.model.findAll({ where: { stripId }, order: ["time", "id"] });
    return rows.map((row) => toSchedule(row, strip));
  }

  createSchedule(userId: string, stripId: string, input: ScheduleInput): Promise<Schedule> {
    return this.editSchedules(userId, stripId, async (strip, transaction) => {
      const rows = await this.model.findAll({ where: { stripId }, transaction });
      if (rows.length >= SCHEDULES_PER_STRIP) {
        throw new ApiError("limit_reached", `a strip holds at most ${SCHEDULES_PER_STRIP} schedules`);
      }
      checkSchedule(input, strip, rows);
      const nextRunAt = this.planNextRun(input, strip);
      const values = { ...input, id: randomUUID(), stripId, nextRunAt, lastRunAt: null, lastFiringResult: null };
      return toSchedule(await this.model.create(values, { transaction }), strip);
    });
  }

  async updateSchedule(userId: string, id: string, patch: SchedulePatch): Promise<Schedule> {
    const { stripId } = requireFound(await this.model.findByPk(id), "schedule");
    return this.editSchedules(userId, stripId, async (strip, transaction) => {
      const rows = await this.model.findAll({ where: { stripId }, transaction });
      const otherRows = rows.filter((row) => row.id !== id);
      const editedRow = requireFound(
        rows.find((row) => row.id === id),
        "schedule",
      );
      const input = { ...editedRow.get(), ...patch };
      checkSchedule(input, strip, otherRows);
      editedRow.set(patch);
      // An edit that leaves the timing alone keeps an occurrence that is due but not yet claimed.
      if (editedRow.changed("time") || editedRow.changed("days") || editedRow.changed("enabled")) {
        editedRow.nextRunAt = this.planNextRun(input, strip);
      }
      return toSchedule(await editedRow.save({ transaction }), strip);
    });
  }

  async deleteSchedule(userId: string, id: string): Promise<void> {
    const row = requireFound(await this.model.findByPk(id), "schedule");
    await this.editSchedules(userId, row.stripId, (_strip, transaction) => row.destroy({ transaction }));
  }

  /** Moves the strip's next runs to its new time zone, in the transaction that changes the zone. */
  async replanSchedules(strip: StripRow, previousTimeZone: string, transaction?: Transaction | null): Promise<void> {
    const rows = await this.model.findAll({ where: { stripId: strip.id, enabled: true }, order: ["id"], transaction });
    for (const row of rows) {
      let nextRun = findNextRun(row, strip.timeZone, this.context.clock.now());
      // In a zone further west, the time of the last run comes again on the same local date.
      const lastRunLocalTime = row.lastRunAt && toLocalTime(previousTimeZone, row.lastRunAt.getTime());
      if (toLocalTime(strip.timeZone, nextRun) === lastRunLocalTime)
        nextRun = findNextRun(row, strip.timeZone, nextRun);
      await row.update({ nextRunAt: new Date(nextRun) }, { transaction });
    }
  }

  private planNextRun(input: ScheduleInput, strip: StripRow): Date | null {
    return input.enabled ? new Date(findNextRun(input, strip.timeZone, this.context.clock.now())) : null;
  }

  private async editSchedules<Result>(
    userId: string,
    stripId: string,
    applyEdit: (strip: StripRow, transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const { database, models, live } = this.context;
    const result = await database.transaction(async (transaction) => {
      const strip = await findOwnedStrip(models, userId, stripId, {
        transaction,
        lock: transaction.LOCK.NO_KEY_UPDATE,
      });
      return applyEdit(strip, transaction);
    });
    live.notifyChange(userId, { resource: "schedules", id: stripId });
    return result;
  }
}
