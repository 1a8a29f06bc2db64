import { randomUUID } from "node:crypto";
import { LIMITS, type StripClaim } from "@qabas/contract";
import type { ServerContext } from "../context.ts";
import { createWithinQuota } from "../db/account-quota.ts";
import { ApiError } from "../http/api-error.ts";
import { applyReport, createLiveState, isOfflineAt } from "../strips/live-state.ts";
import type { OutletRow } from "../strips/models.ts";
import { getLogin, type PairingModel, type PairingRow } from "./pairing-model.ts";

function createOutletRow(stripId: string, index: number): OutletRow {
  const name = `منفذ ${index + 1}`;
  return { id: randomUUID(), stripId, index, name, icon: "other", favourite: false, protected: false };
}

/** Creates the strip that connected with the pairing's login, from its latest report. Returns its id. */
export async function claimStrip(
  { database, models, clock }: ServerContext,
  Pairing: PairingModel,
  pairing: PairingRow,
  settings: Omit<StripClaim, "pairingId">,
): Promise<string> {
  const { userId, info, lastSeenAt } = pairing;
  const createdAt = new Date(clock.now());
  if (!info || !lastSeenAt || pairing.expiresAt <= createdAt) {
    throw new ApiError("strip_not_found", "no strip has connected with this pairing's login, or the pairing expired");
  }
  const stripId = randomUUID();
  const state = applyReport(createLiveState(info.outletCount, lastSeenAt.getTime()), pairing.report, info);
  const online = !isOfflineAt(state, createdAt.getTime());
  const outletRows = state.outlets.map((_, index) => createOutletRow(stripId, index));

  const quota = { model: models.Strip, userId, limit: LIMITS.stripsPerAccount };
  await createWithinQuota(database, quota, async (transaction) => {
    const stripRow = { id: stripId, userId, createdAt, ...info, ...settings, ...getLogin(pairing) };
    await models.Strip.create(stripRow, { transaction });
    await models.Outlet.bulkCreate(outletRows, { transaction });
    await models.StripState.create({ ...state, stripId, online, lastSeenAt }, { transaction });
    await Pairing.update({ stripId }, { where: { id: pairing.id }, transaction });
  });
  return stripId;
}
