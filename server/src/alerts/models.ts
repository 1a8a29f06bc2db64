import type { AlertRule, Notification } from "@qabas/contract";
import { DataTypes, type Sequelize } from "sequelize";
import type { ServerContext } from "../context.ts";
import type { TableModel } from "../db/table-model.ts";

interface AlertRuleRow extends AlertRule {
  /** Set for `overConsumption` rules only. */
  lastFiredAt: Date | null;
}

export interface NotificationRow extends Omit<Notification, "createdAt"> {
  /** Orders the history. A bigint, which the driver returns as text. */
  sequence: string;
  createdAt: Date;
  /** `null` once the push has been sent. */
  pushDueAt: Date | null;
}

export interface ConsumptionStreak {
  stripId: string;
  thresholdW: number;
  startedAt: Date;
  lastReadingAt: Date;
}

interface AlertModels {
  AlertRule: TableModel<AlertRuleRow, AlertRule>;
  Notification: TableModel<NotificationRow, Omit<NotificationRow, "sequence">>;
  ConsumptionStreak: TableModel<ConsumptionStreak>;
}

export interface AlertContext extends ServerContext {
  models: ServerContext["models"] & AlertModels;
}

export function defineAlertModels(database: Sequelize): AlertModels {
  return {
    AlertRule: database.define("alertRule", {
      id: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      stripId: DataTypes.UUID,
      type: DataTypes.TEXT,
      thresholdW: DataTypes.DOUBLE,
      enabled: DataTypes.BOOLEAN,
      lastFiredAt: DataTypes.DATE,
    }),
    Notification: database.define("notification", {
      id: { type: DataTypes.UUID, primaryKey: true },
      sequence: { type: DataTypes.BIGINT, autoIncrement: true },
      userId: DataTypes.UUID,
      stripId: DataTypes.UUID,
      ruleType: DataTypes.TEXT,
      severity: DataTypes.TEXT,
      title: DataTypes.TEXT,
      body: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
      read: DataTypes.BOOLEAN,
      pushDueAt: DataTypes.DATE,
    }),
    ConsumptionStreak: database.define("consumptionStreak", {
      stripId: { type: DataTypes.UUID, primaryKey: true },
      thresholdW: DataTypes.DOUBLE,
      startedAt: DataTypes.DATE,
      lastReadingAt: DataTypes.DATE,
    }),
  };
}
