import type { Location } from "@qabas/contract";
import { expect, test } from "vitest";
import { readStrip } from "../support/commands.ts";
import { pairStrip, registerAccount, requireSuccess } from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";

const server = await startSuiteServer();

async function setUp() {
  const account = await registerAccount(server);
  const ids: string[] = [];
  for (const name of ["المنزل", "المكتب", "المحل"]) {
    ids.push((await requireSuccess(account.post("/api/locations", { name }))).id);
  }
  const readNames = async () => (await account.get<Location[]>("/api/locations")).body.map(({ name }) => name);
  return { account, ids, readNames };
}

test("locations are listed in the order of their creation", async () => {
  const { readNames } = await setUp();
  expect(await readNames()).toEqual(["المنزل", "المكتب", "المحل"]);
});

test("a renamed location keeps its position", async () => {
  const { account, ids, readNames } = await setUp();
  await account.patch(`/api/locations/${ids[0]}`, { name: "الشقة" });
  expect(await readNames()).toEqual(["الشقة", "المكتب", "المحل"]);
});

test("a location left out of a new order goes after the listed ones", async () => {
  const { account, ids, readNames } = await setUp();
  await account.put("/api/locations/order", { ids: [ids[2], ids[1]] });
  expect(await readNames()).toEqual(["المحل", "المكتب", "المنزل"]);
});

test("deleting a location moves its strips to no location", async () => {
  const { account, ids } = await setUp();
  const strip = await pairStrip(account, { locationId: ids[0] });
  await account.delete(`/api/locations/${ids[0]}`);
  expect((await readStrip(account, strip)).locationId).toBeNull();
});
