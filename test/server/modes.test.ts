import { expect, test } from "vitest";
import { pairStrip, registerAccount, requireSuccess } from "../support/index.ts";
import { startSuiteServer } from "../support/suite.ts";
import { getRefusal } from "../support/refusal.ts";

const server = await startSuiteServer();

async function setUp() {
  const account = await registerAccount(server);
  const strip = await pairStrip(account);
  const createEntry = (outletIndex: number) => ({ stripId: strip.id, outletIndex, state: "off" });
  const input = { name: "النوم", entries: [createEntry(3), createEntry(0)] };
  const mode = await requireSuccess(account.post("/api/modes", input));
  const readModes = () => requireSuccess(account.get("/api/modes"));
  return { account, strip, mode, createEntry, readModes };
}

test("a mode is listed as it was saved", async () => {
  const { mode, readModes } = await setUp();
  expect(await readModes()).toEqual([mode]);
});

test("saving a mode replaces its name and entries", async () => {
  const { account, mode, createEntry, readModes } = await setUp();
  const input = { name: "الخروج", entries: [createEntry(1)] };
  await account.put(`/api/modes/${mode.id}`, input);
  expect(await readModes()).toEqual([{ ...mode, ...input }]);
});

test.each([
  { outletIndexes: [], expected: "400 invalid entries" },
  { outletIndexes: [1, 1], expected: "400 invalid entries" },
  { outletIndexes: [0, 5], expected: "400 invalid entries.1.outletIndex" },
])("outlets $outletIndexes are refused, and the mode stays as it was", async ({ outletIndexes, expected }) => {
  const { account, mode, createEntry, readModes } = await setUp();
  const input = { name: "الخروج", entries: outletIndexes.map(createEntry) };
  expect(getRefusal(await account.put(`/api/modes/${mode.id}`, input))).toBe(expected);
  expect(await readModes()).toEqual([mode]);
});

test("deleting a strip removes its entries and keeps the mode", async () => {
  const { account, strip, mode, readModes } = await setUp();
  await account.delete(`/api/strips/${strip.id}`);
  expect(await readModes()).toEqual([{ ...mode, entries: [] }]);
});

test("a deleted mode is no longer listed", async () => {
  const { account, mode, readModes } = await setUp();
  await account.delete(`/api/modes/${mode.id}`);
  expect(await readModes()).toEqual([]);
});
