import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS, type Timer, type TimerInput } from "@qabas/contract";
import { Op, type ModelStatic } from "sequelize";
import type { ServerContext } from "../context.ts";
import { ApiError, requireFound } from "../http/api-error.ts";
import { findOwnedStrip } from "../strips/ownership.ts";
import { defineTimerModel, type TimerRow } from "./models.ts";

function toTimer(row: TimerRow): Timer {
  return { ...row.get(), runAt: row.runAt.toISOString() };
}

export class TimerService {
  private readonly model: ModelStatic<TimerRow>;

  constructor(private readonly context: ServerContext) {
    this.model = defineTimerModel(context.database);
  }

  /** Active timers, and those that fired in the last day, so that their result can be read. */
  async listTimers(userId: string, stripId: string): Promise<Timer[]> {
    const { models, clock } = this.context;
    await findOwnedStrip(models, userId, stripId);
    const recentlyDone = { status: "done", runAt: { [Op.gt]: new Date(clock.now() - DAY_MS) } };
    const where = { stripId, [Op.or]: [{ status: "active" }, recentlyDone] };
    return (await this.model.findAll({ where, order: ["outletIndex"] })).map(toTimer);
  }

  /** Replaces the outlet's previous timer. */
  async setTimer(userId: string, stripId: string, outletIndex: number, input: TimerInput): Promise<Timer> {
    const { database, models, clock, live } = this.context;
    const row = await database.transaction(async (transaction) => {
      const strip = await findOwnedStrip(models, userId, stripId, {
        transaction,
        lock: transaction.LOCK.NO_KEY_UPDATE,
      });
      if (outletIndex >= strip.outletCount) throw new ApiError("not_found", "outlet not found");
      await this.model.destroy({ where: { stripId, outletIndex }, transaction });
      const runAt = new Date(clock.now() + input.minutes * MINUTE_MS);
      return this.model.create(
        { id: randomUUID(), stripId, outletIndex, action: input.action, runAt, status: "active", result: null },
        { transaction },
      );
    });
    live.notifyChange(userId, { resource: "timers", id: stripId });
    return toTimer(row);
  }

  /** Throws `expired` if the timer has fired, so success always means that it switches nothing. */
  async cancelTimer(userId: string, id: string): Promise<void> {
    const { stripId } = requireFound(await this.model.findByPk(id), "timer");
    await findOwnedStrip(this.context.models, userId, stripId);
    const [rowCount] = await this.model.update({ status: "cancelled" }, { where: { id, status: { [Op.ne]: "done" } } });
    if (rowCount === 0) throw new ApiError("expired", "the timer has already fired");
    this.context.live.notifyChange(userId, { resource: "timers", id: stripId });
  }
}
