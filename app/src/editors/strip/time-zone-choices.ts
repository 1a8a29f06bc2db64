import { isolateLeftToRight, type TimeZoneOption } from "@qabas/contract";
import { TIME_ZONE_CITIES } from "../../text/ar/time-zone-cities";
import { joinDetails } from "../../text/format";
import { t } from "../../text/i18n";
import { getMissingTerms, getSearchTerms } from "../../text/search";

const RANKS_BY_NAME = new Map(Object.keys(TIME_ZONE_CITIES).map((name, index) => [name, index]));

export interface TimeZoneChoice {
  /** The IANA name. */
  name: string;
  title: string;
  subtitle: string;
}

export function formatUtcOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const offset = `${offsetMinutes < 0 ? "-" : "+"}${hours}${minutes === 0 ? "" : `:${minutes}`}`;
  return t("stripEditor.utcOffset", { offset: isolateLeftToRight(offset) });
}

export function describeTimeZone({ name, arabicName, utcOffsetMinutes }: TimeZoneOption): TimeZoneChoice {
  return {
    name,
    title: name === "UTC" ? t("stripEditor.utc") : arabicName,
    subtitle: joinDetails(TIME_ZONE_CITIES[name], formatUtcOffset(utcOffsetMinutes)),
  };
}

/** The zones that match `query` by country, city, offset or IANA name: the selected one first, then the common ones. */
export function searchTimeZones(zones: TimeZoneOption[], selectedName: string, query: string): TimeZoneChoice[] {
  const searchTerms = getSearchTerms(query);
  const getRank = (name: string): number =>
    name === selectedName ? -1 : (RANKS_BY_NAME.get(name) ?? RANKS_BY_NAME.size);
  return zones
    .map(describeTimeZone)
    .filter(({ name, title, subtitle }) => getMissingTerms(searchTerms, `${title} ${subtitle} ${name}`).length === 0)
    .sort((first, second) => getRank(first.name) - getRank(second.name));
}
