import { QueryTypes, type Sequelize, type Transaction } from "sequelize";

/** Runs hand-written SQL with `$1`-style parameters and returns its rows. */
export function queryRows<Row extends object>(
  database: Sequelize,
  sql: string,
  parameters: unknown[],
  transaction?: Transaction,
): Promise<Row[]> {
  return database.query<Row>(sql, { bind: parameters, type: QueryTypes.SELECT, transaction });
}
