import { HOUR_MS, summarizeRun, type Run, type RunEntry, type RunEntryResult } from "@qabas/contract";
import { describe, expect, test } from "vitest";
import { selectRunNotices } from "./run-notices";
import { applyOutcomes, mergeRun } from "./run-results";

function createRun(id: string, results: RunEntryResult[], { subjectId = id, createdAtMs = 0 } = {}): Run {
  const entries = results.map((result, outletIndex): RunEntry => ({
    stripId: "strip",
    outletIndex,
    state: "off",
    result,
    cmdId: `c${outletIndex}`,
  }));
  const createdAt = new Date(createdAtMs).toISOString();
  const times = { createdAt, deadline: createdAt, retryableUntil: createdAt };
  return { id, kind: "mode", subjectId, name: id, ...times, entries, ...summarizeRun(entries) };
}

describe("applyOutcomes", () => {
  test("fills in an entry by its command id", () => {
    const run = applyOutcomes(createRun("run", ["pending", "pending"]), new Map([["c1", "acked"]]));
    expect(run).toMatchObject({ done: false, applied: 1, entries: [{ result: "pending" }, { result: "acked" }] });
  });

  test("decides every entry that shares a command", () => {
    const run = createRun("run", ["pending", "pending"]);
    const allOff = { ...run, entries: run.entries.map((entry) => ({ ...entry, cmdId: "all" })) };
    expect(applyOutcomes(allOff, new Map([["all", "acked"]]))).toMatchObject({ done: true, applied: 2, total: 2 });
  });

  test("never changes a decided entry", () => {
    const run = createRun("run", ["timeout", "pending"]);
    expect(applyOutcomes(run, new Map([["c0", "acked"]]))).toBe(run);
  });
});

describe("mergeRun", () => {
  test("keeps the results that a stale copy lacks", () => {
    const merged = mergeRun([createRun("run", ["acked", "pending"])], createRun("run", ["pending", "failed"]));
    expect(merged).toEqual([createRun("run", ["acked", "failed"])]);
  });

  test("orders runs newest first", () => {
    const merged = mergeRun([createRun("new", [], { createdAtMs: 2 })], createRun("old", [], { createdAtMs: 1 }));
    expect(merged.map((run) => run.id)).toEqual(["new", "old"]);
  });
});

describe("selectRunNotices", () => {
  const failed = createRun("failed", ["timeout"], { subjectId: "first-shop" });

  test("a later success elsewhere does not hide a failure", () => {
    const later = createRun("later", ["acked"], { subjectId: "second-shop", createdAtMs: 1 });
    expect(selectRunNotices([later, failed], [], HOUR_MS)).toEqual([failed]);
  });

  test("a successful retry replaces the failure", () => {
    const retry = createRun("retry", ["acked", "protected"], { subjectId: "first-shop", createdAtMs: 1 });
    expect(selectRunNotices([retry, failed], [], HOUR_MS)).toEqual([retry]);
  });

  test("a dismissed failure is not shown", () => {
    expect(selectRunNotices([failed], [failed.id], HOUR_MS)).toEqual([]);
  });

  test("a failure outlasts a success", () => {
    expect(selectRunNotices([failed], [], 60 * HOUR_MS)).toEqual([failed]);
    expect(selectRunNotices([createRun("run", ["acked"])], [], 60 * HOUR_MS)).toEqual([]);
  });
});
