import type { Location } from "@qabas/contract";
import type { OutletAddress } from "../../state/outlet-editor-store";
import type { StripDetails } from "../../state/strips-store";
import { getMissingTerms, getSearchTerms } from "../../text/search";

export const NO_LOCATION_ID = "no-location";

export interface HomeSection {
  id: string;
  /** `null` for the strips without a location. */
  location: Location | null;
  strips: StripDetails[];
}

export type HomeRow = { key: string } & (
  | { kind: "section"; section: HomeSection; isCollapsed: boolean; isComplete: boolean }
  | { kind: "strips"; stripIds: string[] }
  | ({ kind: "outlet" } & OutletAddress)
);

interface HomeView {
  query: string;
  /** Shows these strips only; `null` shows all. */
  allowedStripIds: string[] | null;
  collapsedSectionIds: string[];
  columnCount: number;
}

interface Matches {
  stripIds: Set<string>;
  outlets: OutletAddress[];
}

/** One section for each location that has strips, in the owner's order, then the strips without a location. */
export function groupByLocation(strips: StripDetails[], locations: Location[]): HomeSection[] {
  const sectionsById = new Map<string | null, HomeSection>(
    locations.map((location) => [location.id, { id: location.id, location, strips: [] }]),
  );
  const unassigned: HomeSection = { id: NO_LOCATION_ID, location: null, strips: [] };
  for (const strip of strips) (sectionsById.get(strip.locationId) ?? unassigned).strips.push(strip);
  return [...sectionsById.values(), unassigned].filter((section) => section.strips.length > 0);
}

/**
 * Prefers names that contain every term. Without any, terms may also come from the strip or location above, so that
 * «ثلاجة فرع جدة» finds an outlet while «مكتب 2» does not find the «منفذ 2» of every office.
 */
function findMatches(sections: HomeSection[], terms: string[]): Matches {
  const direct: Matches = { stripIds: new Set(), outlets: [] };
  const inherited: Matches = { stripIds: new Set(), outlets: [] };
  const hasAll = (required: string[], name: string): boolean => getMissingTerms(required, name).length === 0;

  for (const { location, strips } of sections) {
    const stripTerms = getMissingTerms(terms, location?.name ?? "");
    for (const strip of strips) {
      if (stripTerms.length === 0 || hasAll(terms, strip.name)) direct.stripIds.add(strip.id);
      const outletTerms = getMissingTerms(stripTerms, strip.name);
      if (outletTerms.length === 0) inherited.stripIds.add(strip.id);
      for (const { index, name } of strip.outlets) {
        const address = { stripId: strip.id, outletIndex: index };
        if (hasAll(terms, name)) direct.outlets.push(address);
        if (outletTerms.length > 0 && hasAll(outletTerms, name)) inherited.outlets.push(address);
      }
    }
  }
  return direct.stripIds.size + direct.outlets.length > 0 ? direct : inherited;
}

/** The rows of Home's list: found outlets, then each section's heading and its cards, `columnCount` to a row. */
export function buildHomeRows(sections: HomeSection[], view: HomeView): HomeRow[] {
  const terms = getSearchTerms(view.query);
  const matches = terms.length > 0 ? findMatches(sections, terms) : null;
  const isAllowed = (stripId: string): boolean => view.allowedStripIds?.includes(stripId) ?? true;

  const rows: HomeRow[] = (matches?.outlets ?? [])
    .filter(({ stripId }) => isAllowed(stripId))
    .map((address) => ({ kind: "outlet", key: `${address.stripId}/${address.outletIndex}`, ...address }));

  for (const section of sections) {
    const stripIds = section.strips
      .map(({ id }) => id)
      .filter((id) => isAllowed(id) && (matches?.stripIds.has(id) ?? true));
    if (stripIds.length === 0) continue;
    const isCollapsed = view.collapsedSectionIds.includes(section.id);
    rows.push({
      kind: "section",
      key: section.id,
      section,
      isCollapsed,
      isComplete: stripIds.length === section.strips.length,
    });
    if (isCollapsed) continue;
    for (let index = 0; index < stripIds.length; index += view.columnCount) {
      rows.push({
        kind: "strips",
        key: `${section.id}/${index}`,
        stripIds: stripIds.slice(index, index + view.columnCount),
      });
    }
  }
  return rows;
}
