import type { ModeEntry } from "@qabas/contract";
import type { OutletDetails, StripDetails } from "../../state/live/strip-details";
import { getMissingTerms } from "../../text/search";

/** In an account with more strips than these, strips and then locations start collapsed. */
const MAXIMUM_EXPANDED_STRIPS = 4;
const MAXIMUM_LISTED_STRIPS = 12;
const NO_LOCATION_KEY = "no-location";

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
  /** In display order. The one with a `null` id also takes strips whose location is not listed. */
  locations: { id: string | null; name: string }[];
  searchTerms: string[];
  /** The rows that the owner expanded or collapsed, by key. */
  expansions: Partial<Record<string, boolean>>;
}

/** Expands the strips of a mode that has only a few, so that its outlets are in view in any size of account. */
export function getInitialExpansions(strips: StripDetails[], entries: ModeEntry[]): PickerSource["expansions"] {
  const stripIds = new Set(entries.map((entry) => entry.stripId));
  if (stripIds.size > MAXIMUM_EXPANDED_STRIPS) return {};
  const keys = strips.flatMap(({ id, locationId }) => (stripIds.has(id) ? [id, locationId ?? NO_LOCATION_KEY] : []));
  return Object.fromEntries(keys.map((key) => [key, true]));
}

function findMatchingOutlets(strip: StripDetails, searchTerms: string[]): OutletDetails[] {
  const missingTerms = getMissingTerms(searchTerms, strip.name);
  if (missingTerms.length === 0) return strip.outlets;
  return strip.outlets.filter((outlet) => getMissingTerms(missingTerms, outlet.name).length === 0);
}

/** Flattens locations, strips and outlets for a virtualised list. A search shows every match expanded. */
export function createPickerRows({ strips, locations, searchTerms, expansions }: PickerSource): PickerRow[] {
  const locationIds = new Set(locations.map((location) => location.id));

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

  return locations.flatMap(({ id, name }) => {
    const missingTerms = getMissingTerms(searchTerms, name);
    const stripRows = strips
      .filter((strip) => (locationIds.has(strip.locationId) ? strip.locationId : null) === id)
      .flatMap((strip) => createStripRows(strip, missingTerms));
    const outlets = stripRows.flatMap((row) => (row.kind === "strip" ? row.outlets : []));
    const row: PickerRow = { key: id ?? NO_LOCATION_KEY, kind: "location", name, outlets };
    return createGroup(row, strips.length <= MAXIMUM_LISTED_STRIPS, stripRows);
  });
}
