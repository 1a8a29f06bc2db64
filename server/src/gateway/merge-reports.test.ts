import { expect, test } from "vitest";
import { mergeReports } from "./merge-reports.ts";

const EARLIER = { outlets: [{ index: 0, on: true, watts: 40 }], totalWatts: 40 };

test("false and 0 replace earlier values", () => {
  const later = { outlets: [{ index: 0, on: false, watts: 0 }], totalWatts: 0 };
  expect(mergeReports(EARLIER, later)).toEqual(later);
});

test("a field that the later report lacks keeps its earlier value", () => {
  const later = {
    outlets: [
      { index: 0, on: undefined, watts: 55 },
      { index: 1, on: false },
    ],
  };
  expect(mergeReports(EARLIER, later)).toEqual({
    outlets: [
      { index: 0, on: true, watts: 55 },
      { index: 1, on: false },
    ],
    totalWatts: 40,
  });
});
