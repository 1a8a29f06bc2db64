import type { Model, ModelStatic, Sequelize, Transaction } from "sequelize";
import { ApiError } from "../http/api-error.ts";
import { queryRows } from "./query.ts";

interface Quota {
  model: ModelStatic<Model>;
  userId: string;
  limit: number;
}

/** Runs `createRow` in a transaction, unless the account already has `limit` rows. Safe under concurrent calls. */
export function createWithinQuota<Result>(
  database: Sequelize,
  { model, userId, limit }: Quota,
  createRow: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    await queryRows(database, "SELECT pg_advisory_xact_lock(1, hashtext($1))", [userId], transaction);
    if ((await model.count({ where: { userId }, transaction })) >= limit) {
      throw new ApiError("limit_reached", `an account has at most ${limit} ${model.tableName}`);
    }
    return createRow(transaction);
  });
}
