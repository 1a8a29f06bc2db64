import type { PlatformProvider } from "@qabas/contract";
import { DataTypes, type Sequelize } from "sequelize";
import type { TableModel } from "../db/table-model.ts";

export interface UserRow {
  id: string;
  email: string;
  displayName: string;
  passwordHash: string | null;
  createdAt: Date;
  /** The Apple or Google identity that created the account. */
  platformProvider: PlatformProvider | null;
  platformSubject: string | null;
}

export interface SessionRow {
  id: string;
  userId: string;
  tokenHash: string;
  lastUsedAt: Date;
  pushToken: string | null;
}

export interface AccountModels {
  User: TableModel<UserRow, Partial<UserRow>>;
  Session: TableModel<SessionRow>;
  ResetCode: TableModel<{ userId: string; codeHash: string; attemptCount: number; expiresAt: Date }>;
  SignInNonce: TableModel<{ nonceHash: string; expiresAt: Date }>;
}

export function defineAccountModels(database: Sequelize): AccountModels {
  return {
    User: database.define("user", {
      id: { type: DataTypes.UUID, primaryKey: true },
      email: DataTypes.TEXT,
      displayName: DataTypes.TEXT,
      passwordHash: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
      platformProvider: DataTypes.TEXT,
      platformSubject: DataTypes.TEXT,
    }),
    Session: database.define("session", {
      id: { type: DataTypes.UUID, primaryKey: true },
      userId: DataTypes.UUID,
      tokenHash: DataTypes.TEXT,
      lastUsedAt: DataTypes.DATE,
      pushToken: DataTypes.TEXT,
    }),
    ResetCode: database.define("resetCode", {
      userId: { type: DataTypes.UUID, primaryKey: true },
      codeHash: DataTypes.TEXT,
      attemptCount: DataTypes.INTEGER,
      expiresAt: DataTypes.DATE,
    }),
    SignInNonce: database.define("signInNonce", {
      nonceHash: { type: DataTypes.TEXT, primaryKey: true },
      expiresAt: DataTypes.DATE,
    }),
  };
}
