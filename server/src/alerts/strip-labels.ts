import type { Outlet } from "@qabas/contract";
import type { Sequelize, Transaction } from "sequelize";
import { queryRows } from "../db/query.ts";

/** What an alert's text says about a strip. */
export interface StripLabels {
  id: string;
  userId: string;
  name: string;
  locationName: string | null;
  timeZone: string;
  outlets: Pick<Outlet, "index" | "name" | "protected">[];
}

const SELECT_LABELS_SQL = `
  SELECT strips.id, strips.user_id AS "userId", strips.name, locations.name AS "locationName",
    strips.time_zone AS "timeZone",
    (SELECT json_agg(json_build_object('index', index, 'name', name, 'protected', protected) ORDER BY index)
      FROM outlets WHERE strip_id = strips.id) AS outlets
  FROM strips LEFT JOIN locations ON locations.id = strips.location_id
  WHERE strips.id = ANY($1::uuid[])`;

/** Pairs each event with its strip, in one query. Events of deleted strips are dropped. */
export async function attachStrips<Event extends { stripId: string }>(
  database: Sequelize,
  events: Event[],
  transaction: Transaction,
): Promise<{ event: Event; strip: StripLabels }[]> {
  if (events.length === 0) return [];
  const stripIds = events.map((event) => event.stripId);
  const rows = await queryRows<StripLabels>(database, SELECT_LABELS_SQL, [stripIds], transaction);
  const strips = new Map(rows.map((strip) => [strip.id, strip]));
  return events.flatMap((event) => {
    const strip = strips.get(event.stripId);
    return strip ? [{ event, strip }] : [];
  });
}
