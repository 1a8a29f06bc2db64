import { randomUUID } from "node:crypto";
import { LIMITS, type Mode, type ModeEntry, type ModeInput } from "@qabas/contract";
import { DataTypes, type Transaction } from "sequelize";
import type { ServerContext } from "../context.ts";
import { createWithinQuota } from "../db/account-quota.ts";
import { queryPrepared } from "../db/query.ts";
import type { TableModel } from "../db/table-model.ts";
import { groupBy } from "../group-by.ts";
import { ApiError, requireFound } from "../http/api-error.ts";

type ModeRow = Omit<Mode, "entries"> & { createdAt: Date };
type ModeEntryRow = ModeEntry & { modeId: string; position: number };

const READ_MODE_SQL = `
  SELECT id, user_id AS "userId", name, (
    SELECT coalesce(json_agg(entry), '[]') FROM (
      SELECT strip_id AS "stripId", outlet_index AS "outletIndex", state FROM mode_entries
      WHERE mode_id = modes.id ORDER BY position
    ) AS entry
  ) AS entries
  FROM modes WHERE user_id = $1 AND id = $2`;

export class ModeStore {
  private readonly Mode: TableModel<ModeRow>;
  private readonly ModeEntry: TableModel<ModeEntryRow>;

  constructor(private readonly context: ServerContext) {
    this.Mode = context.database.define("mode", {
      id: { type: DataTypes.UUID, primaryKey: true },
      userId: DataTypes.UUID,
      name: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    });
    this.ModeEntry = context.database.define("modeEntry", {
      modeId: { type: DataTypes.UUID, primaryKey: true },
      position: { type: DataTypes.INTEGER, primaryKey: true },
      stripId: DataTypes.UUID,
      outletIndex: DataTypes.INTEGER,
      state: DataTypes.TEXT,
    });
  }

  /** Oldest first. */
  async listModes(userId: string): Promise<Mode[]> {
    const modes = await this.Mode.findAll({ where: { userId }, order: ["createdAt", "id"], raw: true });
    const where = { modeId: modes.map((mode) => mode.id) };
    const entryRows = await this.ModeEntry.findAll({ where, order: ["position"], raw: true });
    const rowsByModeId = groupBy(entryRows, (row) => row.modeId);
    return modes.map(({ id, name }) => ({
      id,
      userId,
      name,
      entries: (rowsByModeId.get(id) ?? []).map(({ stripId, outletIndex, state }) => ({ stripId, outletIndex, state })),
    }));
  }

  async findMode(userId: string, id: string): Promise<Mode> {
    const [mode] = await queryPrepared<Mode>(this.context.database, "read_mode", READ_MODE_SQL, [userId, id]);
    return requireFound(mode, "mode");
  }

  async createMode(userId: string, { name, entries }: ModeInput): Promise<Mode> {
    const { database, clock } = this.context;
    const id = randomUUID();
    const quota = { model: this.Mode, userId, limit: LIMITS.modesPerAccount };
    await createWithinQuota(database, quota, async (transaction) => {
      await this.Mode.create({ id, userId, name, createdAt: new Date(clock.now()) }, { transaction });
      await this.insertEntries(userId, id, entries, transaction);
    });
    return { id, userId, name, entries };
  }

  async replaceMode(userId: string, id: string, { name, entries }: ModeInput): Promise<Mode> {
    await this.context.database.transaction(async (transaction) => {
      const [rowCount] = await this.Mode.update({ name }, { where: { id, userId }, transaction });
      if (rowCount === 0) throw new ApiError("not_found", "mode not found");
      await this.ModeEntry.destroy({ where: { modeId: id }, transaction });
      await this.insertEntries(userId, id, entries, transaction);
    });
    return { id, userId, name, entries };
  }

  async deleteMode(userId: string, id: string): Promise<void> {
    const rowCount = await this.Mode.destroy({ where: { id, userId } });
    if (rowCount === 0) throw new ApiError("not_found", "mode not found");
  }

  private async insertEntries(
    userId: string,
    modeId: string,
    entries: ModeEntry[],
    transaction: Transaction,
  ): Promise<void> {
    const attributes = ["id", "outletCount"];
    const strips = await this.context.models.Strip.findAll({ where: { userId }, attributes, raw: true, transaction });
    const outletCounts = new Map(strips.map((strip) => [strip.id, strip.outletCount]));
    const rows = entries.map((entry, position) => {
      if (entry.outletIndex >= requireFound(outletCounts.get(entry.stripId), "strip")) {
        const field = `entries.${position}.outletIndex`;
        throw new ApiError("invalid", `${field}: the strip has no outlet with this index`, { field });
      }
      return { ...entry, modeId, position };
    });
    await this.ModeEntry.bulkCreate(rows, { returning: false, transaction });
  }
}
