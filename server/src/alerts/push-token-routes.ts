import { pushTokenSchema } from "@qabas/contract";
import type { Router } from "express";
import type { ServerContext } from "../context.ts";
import { queryRows } from "../db/query.ts";
import { getCaller } from "../http/caller.ts";
import { parseInput } from "../http/request-input.ts";

const LOCK_TOKEN_SQL = "SELECT pg_advisory_xact_lock(hashtext('qabas:push-token'), hashtext($1))";
const RELEASE_TOKEN_SQL = "UPDATE sessions SET push_token = NULL WHERE push_token = $1";
const STORE_TOKEN_SQL = "UPDATE sessions SET push_token = $1, push_platform = $2, push_app_id = $3 WHERE id = $4";

export function addPushTokenRoutes({ database }: ServerContext, router: Router): void {
  // A token identifies a phone, so it moves from any session that the phone left without signing out.
  router.put("/push-token", async (request, response) => {
    const { token, platform, appId } = parseInput(pushTokenSchema, request.body);
    await database.transaction(async (transaction) => {
      await queryRows(database, LOCK_TOKEN_SQL, [token], transaction);
      await queryRows(database, RELEASE_TOKEN_SQL, [token], transaction);
      await queryRows(database, STORE_TOKEN_SQL, [token, platform, appId, getCaller(response).sessionId], transaction);
    });
    response.status(204).end();
  });
}
