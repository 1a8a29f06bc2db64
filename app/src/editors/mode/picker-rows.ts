import type { Location, ModeEntry } from "@qabas/contract";
import { groupByLocation, NO_LOCATION_ID } from "../../screens/home/home-rows";
import type { OutletDetails, StripDetails } from "../../state/live/strip-details";
import { t } from "../../text/i18n";
import { getMissingTerms } from "../../text/search";

/** In an account with more strips than these, strips and then locations start collapsed. */
const MAXIMUM_EXPANDED_STRIPS = 4;
const MAXIMUM_LISTED_STRIPS = 12;

export interface PickerRow {
  key: string;
  kind: "matches" | "location" | "strip" | "outlet";
  name: string;
  /** What the row's choice applies to. During a search, only the matching outlets. */
  outlets: OutletDetails[];
  /** `undefined` when the row cannot be collapsed. */
  isExpanded?: boolean;
}

interface PickerSource {
  strips: StripDetails[];
  locations: Location[];
  searchTerms: string[];
  /** The rows that the owner expanded or collapsed, by key. */
  expansions: Partial<Record<string, boolean>>;
}

/** Expands the strips of a mode that has only a few, so that its outlets are in view in any size of account. */
export function getInitialExpansions(strips: StripDetails[], entries: ModeEntry[]): PickerSource["expansions"] {
  const stripIds = new Set(entries.map((entry) => entry.stripId));
  if (stripIds.size > MAXIMUM_EXPANDED_STRIPS) return {};
  const keys = strips.flatMap(({ id, locationId }) => (stripIds.has(id) ? [id, locationId ?? NO_LOCATION_ID] : []));
  return Object.fromEntries(keys.map((key) => [key, true]));
}

function findMatchingOutlets(strip: StripDetails, searchTerms: string[]): OutletDetails[] {
  const missingTerms = getMissingTerms(searchTerms, strip.name);
  if (missingTerms.length === 0) return strip.outlets;
  return strip.outlets.filter((outlet) => getMissingTerms(missingTerms, outlet.name).length === 0);
}

/** Flattens locations, strips and outlets for a virtualised list. A search shows every match expanded. */
export function createPickerRows({ strips, locations, searchTerms, expansions }: PickerSource): PickerRow[] {
  function createGroup(row: PickerRow, startsExpanded: boolean, children: PickerRow[]): PickerRow[] {
    if (row.outlets.length === 0) return [];
    if (searchTerms.length > 0) return [row, ...children];
    const isExpanded = expansions[row.key] ?? startsExpanded;
    return [{ ...row, isExpanded }, ...(isExpanded ? children : [])];
  }

  function createStripRows(strip: StripDetails, missingTerms: string[]): PickerRow[] {
    const outlets = findMatchingOutlets(strip, missingTerms);
    return createGroup(
      { key: strip.id, kind: "strip", name: strip.name, outlets },
      strips.length <= MAXIMUM_EXPANDED_STRIPS,
      outlets.map((outlet) => ({ key: outlet.id, kind: "outlet", name: outlet.name, outlets: [outlet] })),
    );
  }

  return groupByLocation(strips, locations).flatMap((section) => {
    const name = section.location?.name ?? t("common.noLocation");
    const missingTerms = getMissingTerms(searchTerms, name);
    const stripRows = section.strips.flatMap((strip) => createStripRows(strip, missingTerms));
    const outlets = stripRows.flatMap((row) => (row.kind === "strip" ? row.outlets : []));
    const row: PickerRow = { key: section.id, kind: "location", name, outlets };
    return createGroup(row, strips.length <= MAXIMUM_LISTED_STRIPS, stripRows);
  });
}
