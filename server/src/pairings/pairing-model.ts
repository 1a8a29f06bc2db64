import { DataTypes, type Optional, type Sequelize } from "sequelize";
import type { TableModel } from "../db/table-model.ts";
import type { StripInfo, StripReport } from "../gateway/types.ts";
import { LOGIN_COLUMNS, type StoredLogin } from "../strips/models.ts";

export interface PairingRow extends StoredLogin {
  id: string;
  userId: string;
  /** `null` until a Tasmota or Shelly strip has stated it. */
  serial: string | null;
  expiresAt: Date;
  /** Set once a strip has connected with this login and identified itself. */
  info: StripInfo | null;
  report: StripReport;
  lastSeenAt: Date | null;
  /** Set once the login has moved to a strip. */
  stripId: string | null;
}

export type PairingModel = TableModel<PairingRow, Optional<PairingRow, "info" | "lastSeenAt" | "stripId">>;

export function definePairingModel(database: Sequelize): PairingModel {
  return database.define("pairing", {
    id: { type: DataTypes.UUID, primaryKey: true },
    userId: DataTypes.UUID,
    serial: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
    info: DataTypes.JSON,
    report: DataTypes.JSON,
    lastSeenAt: DataTypes.DATE,
    stripId: DataTypes.UUID,
    ...LOGIN_COLUMNS,
  });
}

export function getLogin({ protocol, username, secretHash, topic, encrypted }: PairingRow): StoredLogin {
  return { protocol, username, secretHash, topic, encrypted };
}
