import { expect, test } from "vitest";
import { ApiError } from "../api/api-error";
import { clearResources, createResourceStore, reloadResources } from "./resource-store";

function createListStore() {
  const loads: { resolve: (value: string[]) => void; reject: (error: unknown) => void }[] = [];
  const store = createResourceStore<string[]>({
    load: () => new Promise((resolve, reject) => loads.push({ resolve, reject })),
    reloadOn: ["modes"],
    permanentKeys: [undefined],
  });
  store.restoreData(undefined, ["cached"]);
  return { store, loads };
}

test("reloads requested during a load become one more load", async () => {
  const { store, loads } = createListStore();
  const completion = Promise.all([store.reload(), store.reload(), store.reload()]);
  loads[0]!.resolve(["old"]);
  await expect.poll(() => loads.length).toBe(2);
  loads[1]!.resolve(["new"]);
  await completion;
  expect(store.getData()).toEqual(["new"]);
  expect(loads).toHaveLength(2);
});

test("an answer that predates a local change does not undo it", async () => {
  const { store, loads } = createListStore();
  void store.reload();
  store.updateData(undefined, (items) => [...items, "saved"]);
  loads[0]!.resolve(["cached"]);
  await expect.poll(() => loads.length).toBe(2);
  expect(store.getData()).toEqual(["cached", "saved"]);
});

test("a failed reload keeps the data", async () => {
  const { store, loads } = createListStore();
  const completion = store.reload();
  loads[0]!.reject(new ApiError("network"));
  await completion;
  expect(store.getData()).toEqual(["cached"]);
});

test("an answer that arrives after sign-out is dropped", async () => {
  const { store, loads } = createListStore();
  const completion = store.reload();
  clearResources();
  loads[0]!.resolve(["private"]);
  await completion;
  expect(store.getData()).toBeUndefined();
});

test("a change reloads only the stores that name its resource", () => {
  const { loads } = createListStore();
  reloadResources("locations");
  expect(loads).toHaveLength(0);
  reloadResources("modes");
  expect(loads).toHaveLength(1);
});
