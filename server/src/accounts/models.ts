import type { PlatformProvider } from "@qabas/contract";
import {
  DataTypes,
  type InferAttributes,
  type InferCreationAttributes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from "sequelize";

export interface UserRow extends Model<InferAttributes<UserRow>, InferCreationAttributes<UserRow>> {
  id: string;
  email: string;
  displayName: string;
  passwordHash: string | null;
  createdAt: Date;
  /** The Apple or Google identity that created the account. */
  platformProvider: PlatformProvider | null;
  platformSubject: string | null;
}

export interface SessionRow extends Model<InferAttributes<SessionRow>, InferCreationAttributes<SessionRow>> {
  id: string;
  userId: string;
  tokenHash: string;
  lastUsedAt: Date;
  pushToken: string | null;
}

interface ResetCodeRow extends Model<InferAttributes<ResetCodeRow>> {
  userId: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

interface SignInNonceRow extends Model<InferAttributes<SignInNonceRow>> {
  nonceHash: string;
  expiresAt: Date;
}

export interface AccountModels {
  User: ModelStatic<UserRow>;
  Session: ModelStatic<SessionRow>;
  ResetCode: ModelStatic<ResetCodeRow>;
  SignInNonce: ModelStatic<SignInNonceRow>;
}

export function defineAccountModels(database: Sequelize): AccountModels {
  return {
    User: database.define<UserRow>("user", {
      id: { type: DataTypes.UUID, primaryKey: true },
      email: DataTypes.TEXT,
      displayName: DataTypes.TEXT,
      passwordHash: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
      platformProvider: DataTypes.TEXT,
      platformSubject: DataTypes.TEXT,
    }),
    Session: database.define<SessionRow>("session", {
      id: { type: DataTypes.UUID, primaryKey: true },
      userId: DataTypes.UUID,
      tokenHash: DataTypes.TEXT,
      lastUsedAt: DataTypes.DATE,
      pushToken: DataTypes.TEXT,
    }),
    ResetCode: database.define<ResetCodeRow>("resetCode", {
      userId: { type: DataTypes.UUID, primaryKey: true },
      codeHash: DataTypes.TEXT,
      attemptCount: DataTypes.INTEGER,
      expiresAt: DataTypes.DATE,
    }),
    SignInNonce: database.define<SignInNonceRow>("signInNonce", {
      nonceHash: { type: DataTypes.TEXT, primaryKey: true },
      expiresAt: DataTypes.DATE,
    }),
  };
}
