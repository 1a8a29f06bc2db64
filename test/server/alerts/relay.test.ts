import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import { MINUTE_MS, type PushToken, type Session } from "@qabas/contract";
import { createRelayPushSender } from "@qabas/server";
import { afterAll, afterEach, describe, expect, test } from "vitest";
import { createPushToken, setUpAlertAccount } from "../../support/alerts.ts";
import {
  connectPhone,
  createApiClient,
  pairStrip,
  registerAccount,
  requireSuccess,
  startTestServer,
} from "../../support/index.ts";

interface RelayRequest {
  url?: string;
  authorization?: string;
  notifications: { tokens: string[] }[];
}

let relayStatus = 200;
const acceptedRequests: RelayRequest[] = [];
const relay = createServer(async (request, response) => {
  const { notifications } = (await json(request)) as RelayRequest;
  if (relayStatus === 200)
    acceptedRequests.push({ url: request.url, authorization: request.headers.authorization, notifications });
  response.writeHead(relayStatus).end("{}");
}).listen(0, "127.0.0.1");
await once(relay, "listening");

const relayUrl = `http://qabas:p%40ss@127.0.0.1:${(relay.address() as AddressInfo).port}`;
// Silent, because a failing relay is logged as an error.
const server = await startTestServer({
  pushSender: createRelayPushSender(relayUrl),
  environment: { LOG_LEVEL: "silent" },
});
afterAll(async () => {
  await server.close();
  relay.close();
});
afterEach(() => server.closeClients());

function listRelayed({ token }: PushToken) {
  return acceptedRequests.flatMap((request) => request.notifications).filter(({ tokens }) => tokens.includes(token));
}

/** An account whose strip has just lost power. */
async function setUpOutage() {
  const alertAccount = await setUpAlertAccount(server);
  const strip = await pairStrip(alertAccount.account);
  strip.device.cutPower();
  return alertAccount;
}

describe("the push relay", () => {
  test("receives a Gorush notification for each of the account's phones", async () => {
    const { account, pushToken: androidToken } = await setUpOutage();
    const { email, password } = account;
    const secondSession = await requireSuccess(account.post<Session>("/api/auth/login", { email, password }));
    const iosToken = createPushToken("ios");
    await requireSuccess(createApiClient(server, secondSession.token).put("/api/push-token", iosToken));
    const phone = await connectPhone(account);
    await server.clock.advance(3 * MINUTE_MS);

    const { id, title, body, stripId } = (await phone.waitForEvent("push")).payload;
    const common = { title, message: body, priority: "high", data: { body: { stripId } } };
    expect(listRelayed(iosToken)).toMatchObject([{ ...common, platform: 1, topic: iosToken.appId, collapse_id: id }]);
    expect(listRelayed(androidToken)).toMatchObject([
      { ...common, platform: 2, android: { notification: { channel_id: "alerts", tag: id } } },
    ]);
    // For Android, Gorush broadcasts to the FCM topic of that name.
    expect(listRelayed(androidToken)[0]).not.toHaveProperty("topic");
  });

  test("is called at Gorush's default path, with the credentials of its URL", async () => {
    await setUpOutage();
    await server.clock.advance(3 * MINUTE_MS);
    expect(acceptedRequests.at(-1)).toMatchObject({ url: "/api/push", authorization: `Basic ${btoa("qabas:p@ss")}` });
  });

  test("receives a push again after failing, which does not hold up the socket", async () => {
    const { account, pushToken } = await setUpOutage();
    const phone = await connectPhone(account);
    relayStatus = 503;
    await server.clock.advance(3 * MINUTE_MS);
    await phone.waitForEvent("push");
    relayStatus = 200;
    await server.clock.advance(MINUTE_MS);
    expect(listRelayed(pushToken)).toHaveLength(1);
  });

  test("receives nothing for a session that signed out", async () => {
    const { account, pushToken } = await setUpOutage();
    await account.post("/api/auth/logout");
    await server.clock.advance(3 * MINUTE_MS);
    expect(listRelayed(pushToken)).toEqual([]);
  });

  test("receives nothing of the first owner's once another account registers the phone's token", async () => {
    const { pushToken, listAlerts } = await setUpOutage();
    const nextOwner = await registerAccount(server);
    await requireSuccess(nextOwner.put("/api/push-token", pushToken));
    const nextOwnerStrip = await pairStrip(nextOwner);
    nextOwnerStrip.device.cutPower();
    await server.clock.advance(3 * MINUTE_MS);
    expect(await listAlerts()).toHaveLength(1);
    expect(listRelayed(pushToken)).toMatchObject([{ data: { body: { stripId: nextOwnerStrip.id } } }]);
  });
});
