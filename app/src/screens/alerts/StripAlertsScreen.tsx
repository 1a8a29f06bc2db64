import { isolateName } from "@qabas/contract";
import type { ReactElement } from "react";
import { useRouteParams } from "../../navigation/routes";
import { useStripDetails } from "../../state/strips-store";
import { MissingStripScreen } from "../strip/MissingStripScreen";
import { NotificationHistory } from "./NotificationHistory";

export function StripAlertsScreen(): ReactElement {
  const { stripId } = useRouteParams<"StripAlerts">();
  const strip = useStripDetails(stripId);
  if (!strip) return <MissingStripScreen />;
  return <NotificationHistory stripId={stripId} subtitle={isolateName(strip.name)} />;
}
