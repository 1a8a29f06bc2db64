import type { Location } from "@qabas/contract";
import { expect, test } from "vitest";
import type { StripDetails } from "../../state/live/strip-details";
import { getSearchTerms } from "../../text/search";
import { applyChoice } from "./mode-entries";
import { createPickerRows, getInitialExpansions } from "./picker-rows";

const LOCATIONS = [
  { id: "shop", name: "المحل" },
  { id: "office", name: "المكتب" },
] as Location[];

function createStrip(name: string, locationId: string | null, outletNames = ["الإضاءة", "الثلاجة"]) {
  const outlets = outletNames.map((outletName, index) => ({
    id: `${name}/${index}`,
    stripId: name,
    index,
    name: outletName,
  }));
  return { id: name, name, locationId, outlets } as StripDetails;
}

function createRows(strips: StripDetails[], query = "", expansions = {}) {
  return createPickerRows({ strips, locations: LOCATIONS, searchTerms: getSearchTerms(query), expansions });
}

const MANY_STRIPS = Array.from({ length: 200 }, (_, index) =>
  createStrip(`رف ${index}`, index < 150 ? "shop" : "office"),
);

test("a small account lists every outlet, and no empty location", () => {
  const rows = createRows([createStrip("الواجهة", "shop")]);
  expect(rows.map((row) => row.name)).toEqual(["المحل", "الواجهة", "الإضاءة", "الثلاجة"]);
});

test("a large account starts with collapsed locations that cover all of their outlets", () => {
  expect(createRows(MANY_STRIPS).map((row) => row.outlets.length)).toEqual([300, 100]);
});

test("an expanded location lists its strips", () => {
  expect(createRows(MANY_STRIPS, "", { office: true }).filter((row) => row.kind === "strip")).toHaveLength(50);
});

test("a small mode in a large account opens with its outlets in view", () => {
  const expansions = getInitialExpansions(MANY_STRIPS, [{ stripId: "رف 175", outletIndex: 0, state: "off" }]);
  const outletRows = createRows(MANY_STRIPS, "", expansions).filter((row) => row.kind === "outlet");
  expect(outletRows.map((row) => row.key)).toEqual(["رف 175/0", "رف 175/1"]);
});

test("a strip whose location was just deleted is listed under no location", () => {
  expect(createRows([createStrip("الواجهة", "deleted")])[0]?.name).toBe("بدون موقع");
});

test("search terms can match the location, the strip and the outlet together", () => {
  expect(createRows(MANY_STRIPS, "اضاءه مكتب ١٧٥").map((row) => row.name)).toEqual(["المكتب", "رف 175", "الإضاءة"]);
});

test("during a search, a location's choice changes the matching outlets only", () => {
  const [locationRow] = createRows([createStrip("الواجهة", "shop")], "إضاءة");
  const fridgeEntry = { stripId: "الواجهة", outletIndex: 1, state: "on" } as const;
  expect(applyChoice([fridgeEntry], locationRow!.outlets, "off")).toEqual([
    fridgeEntry,
    { stripId: "الواجهة", outletIndex: 0, state: "off" },
  ]);
});
