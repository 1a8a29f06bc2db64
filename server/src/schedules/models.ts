import type { FiringResult, ScheduleInput, Timer } from "@qabas/contract";
import { DataTypes, type Model, type Sequelize } from "sequelize";
import type { TableModel } from "../db/table-model.ts";

interface ScheduleAttributes extends ScheduleInput {
  id: string;
  stripId: string;
  nextRunAt: Date | null;
  lastRunAt: Date | null;
  lastFiringResult: FiringResult | null;
}
export type ScheduleRow = Model<ScheduleAttributes> & ScheduleAttributes;

interface TimerAttributes extends Omit<Timer, "runAt"> {
  runAt: Date;
}
export type TimerRow = Model<TimerAttributes> & TimerAttributes;

export function defineScheduleModel(database: Sequelize): TableModel<ScheduleAttributes> {
  return database.define("schedule", {
    id: { type: DataTypes.UUID, primaryKey: true },
    stripId: DataTypes.UUID,
    outletIndexes: DataTypes.ARRAY(DataTypes.INTEGER),
    action: DataTypes.TEXT,
    time: DataTypes.TEXT,
    days: DataTypes.ARRAY(DataTypes.INTEGER),
    enabled: DataTypes.BOOLEAN,
    nextRunAt: DataTypes.DATE,
    lastRunAt: DataTypes.DATE,
    lastFiringResult: DataTypes.TEXT,
  });
}

export function defineTimerModel(database: Sequelize): TableModel<TimerAttributes> {
  return database.define("timer", {
    id: { type: DataTypes.UUID, primaryKey: true },
    stripId: DataTypes.UUID,
    outletIndex: DataTypes.INTEGER,
    action: DataTypes.TEXT,
    runAt: DataTypes.DATE,
    status: DataTypes.TEXT,
    result: DataTypes.TEXT,
  });
}
