import type { Client } from "pg";
import { DatabaseError, QueryTypes, type Sequelize, type Transaction } from "sequelize";
import { DEADLOCK_RETRY } from "./database.ts";

/** Runs hand-written SQL with `$1`-style parameters and returns its rows. */
export function queryRows<Row extends object>(
  database: Sequelize,
  sql: string,
  parameters: unknown[],
  transaction?: Transaction,
): Promise<Row[]> {
  return database.query<Row>(sql, { bind: parameters, type: QueryTypes.SELECT, transaction });
}

/**
 * Like `queryRows`, for the command path, where planning a statement takes longer than running it.
 * `Sequelize.query` cannot name a statement, so this one runs on a connection from Sequelize's pool.
 */
export async function queryPrepared<Row extends object>(
  database: Sequelize,
  name: string,
  sql: string,
  parameters: unknown[],
  attempt = 1,
): Promise<Row[]> {
  const connection = (await database.connectionManager.getConnection({ type: "write" })) as Client;
  try {
    return (await connection.query<Row>({ name, text: sql, values: parameters })).rows;
  } catch (error) {
    const isDeadlock = DEADLOCK_RETRY.match.some((pattern) => pattern.test(String(error)));
    if (isDeadlock && attempt < DEADLOCK_RETRY.max) return queryPrepared(database, name, sql, parameters, attempt + 1);
    throw new DatabaseError(Object.assign(error as Error, { sql }));
  } finally {
    database.connectionManager.releaseConnection(connection);
  }
}

/** `queryPrepared` for a statement that ends in `SELECT json_agg(...)`. One JSON value parses faster than many rows. */
export async function queryJsonRows<Row extends object>(
  database: Sequelize,
  name: string,
  sql: string,
  parameters: unknown[],
): Promise<Row[]> {
  const [result] = await queryPrepared<{ json_agg: Row[] | null }>(database, name, sql, parameters);
  return result?.json_agg ?? [];
}
