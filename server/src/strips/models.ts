import type { Location, Outlet, StripProtocol } from "@qabas/contract";
import { DataTypes, type Optional, type Sequelize } from "sequelize";
import type { TableModel } from "../db/table-model.ts";
import type { StripInfo } from "../gateway/types.ts";
import type { LiveOutlet } from "./live-state.ts";

/** An MQTT login. A pairing issues it, and the strip's row takes it over. */
export interface StoredLogin {
  protocol: StripProtocol;
  username: string;
  secretHash: string;
  topic: string;
  encrypted: boolean;
}

export interface StripRow extends StripInfo, StoredLogin {
  id: string;
  userId: string;
  name: string;
  locationId: string | null;
  timeZone: string;
  createdAt: Date;
}

export type OutletRow = Omit<Outlet, "state" | "watts" | "pendingCommandId">;

export interface StripStateRow {
  stripId: string;
  /** Raised by each connection. Only the connection that holds the current value sends and writes. */
  epoch: number;
  /** A bigint, which the driver returns as text. */
  revision: string;
  online: boolean;
  lastSeenAt: Date;
  watts: number | null;
  outlets: LiveOutlet[];
}

export interface StripModels {
  Location: TableModel<Location>;
  Strip: TableModel<StripRow>;
  Outlet: TableModel<OutletRow>;
  StripState: TableModel<StripStateRow, Optional<StripStateRow, "epoch" | "revision">>;
}

export const LOGIN_COLUMNS = {
  protocol: DataTypes.TEXT,
  username: DataTypes.TEXT,
  secretHash: DataTypes.TEXT,
  topic: DataTypes.TEXT,
  encrypted: DataTypes.BOOLEAN,
};

export function defineStripModels(database: Sequelize): StripModels {
  return {
    Location: database.define("location", {
      id: { type: DataTypes.UUID, primaryKey: true },
      userId: DataTypes.UUID,
      name: DataTypes.TEXT,
      sortOrder: DataTypes.INTEGER,
    }),
    Strip: database.define("strip", {
      id: { type: DataTypes.UUID, primaryKey: true },
      userId: DataTypes.UUID,
      serial: DataTypes.TEXT,
      name: DataTypes.TEXT,
      locationId: DataTypes.UUID,
      timeZone: DataTypes.TEXT,
      outletCount: DataTypes.INTEGER,
      supportsMetering: DataTypes.BOOLEAN,
      metersOutlets: DataTypes.BOOLEAN,
      firmware: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
      ...LOGIN_COLUMNS,
    }),
    Outlet: database.define("outlet", {
      id: { type: DataTypes.UUID, primaryKey: true },
      stripId: DataTypes.UUID,
      index: DataTypes.INTEGER,
      name: DataTypes.TEXT,
      icon: DataTypes.TEXT,
      favourite: DataTypes.BOOLEAN,
      protected: DataTypes.BOOLEAN,
    }),
    StripState: database.define("stripState", {
      stripId: { type: DataTypes.UUID, primaryKey: true },
      epoch: DataTypes.INTEGER,
      revision: DataTypes.BIGINT,
      online: DataTypes.BOOLEAN,
      lastSeenAt: DataTypes.DATE,
      watts: DataTypes.DOUBLE,
      outlets: DataTypes.JSON,
    }),
  };
}
