import type { Location } from "@qabas/contract";
import { expect, test } from "vitest";
import type { StripDetails } from "../../state/strips-store";
import { buildHomeRows, groupByLocation } from "./home-rows";

function createStrip(name: string, locationId: string | null, outletNames: string[]) {
  const outlets = outletNames.map((outletName, index) => ({ index, name: outletName }));
  return { id: name, name, locationId, outlets } as StripDetails;
}

const locations = ["جدة", "المخزن", "دبي"].map((name) => ({ id: name, name }) as Location);
const sections = groupByLocation(
  [
    createStrip("مكتب 4", "دبي", ["الثلاجة", "منفذ 2"]),
    createStrip("مكتب 1", "جدة", ["الثلاجة", "منفذ 2"]),
    createStrip("مكتب 2", "جدة", ["منفذ 1", "منفذ 2"]),
    createStrip("مكتب 3", "جدة", ["منفذ 1", "منفذ 2"]),
    createStrip("الممر", "deleted-location", ["منفذ 1"]),
  ],
  locations,
);

function describeRows(view: Partial<Parameters<typeof buildHomeRows>[1]>) {
  const rows = buildHomeRows(sections, {
    query: "",
    allowedStripIds: null,
    collapsedSectionIds: [],
    columnCount: 2,
    ...view,
  });
  return rows.map((row) => (row.kind === "strips" ? row.stripIds : row.key));
}

test("sections follow the locations' order, skip empty ones and end with the unassigned strips", () => {
  expect(describeRows({})).toEqual([
    "جدة",
    ["مكتب 1", "مكتب 2"],
    ["مكتب 3"],
    "دبي",
    ["مكتب 4"],
    "no-location",
    ["الممر"],
  ]);
});

test("a collapsed section keeps its heading only", () => {
  expect(describeRows({ collapsedSectionIds: ["جدة", "no-location"] })).toEqual([
    "جدة",
    "دبي",
    ["مكتب 4"],
    "no-location",
  ]);
});

test("a location's name finds all its strips", () => {
  expect(describeRows({ query: "جده" })).toEqual(["جدة", ["مكتب 1", "مكتب 2"], ["مكتب 3"]]);
});

test("a strip's name and number do not find the numbered outlets of other strips", () => {
  expect(describeRows({ query: "مكتب ٢" })).toEqual(["جدة", ["مكتب 2"]]);
});

test("an outlet's name and its location together find that outlet alone", () => {
  expect(describeRows({ query: "ثلاجة دبي" })).toEqual(["مكتب 4/0"]);
});

test("the strip filter also applies to found outlets", () => {
  expect(describeRows({ query: "ثلاجة", allowedStripIds: ["مكتب 1"] })).toEqual(["مكتب 1/0"]);
});
