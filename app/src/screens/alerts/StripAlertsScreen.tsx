import type { ReactElement } from "react";
import { useRouteParams } from "../../navigation/routes";
import { useStripDetails } from "../../state/strips-store";
import { isolateName } from "../../text/bidi";
import { NotificationHistory } from "./NotificationHistory";

export function StripAlertsScreen(): ReactElement {
  const { stripId } = useRouteParams<"StripAlerts">();
  const strip = useStripDetails(stripId);
  return <NotificationHistory stripId={stripId} subtitle={strip && isolateName(strip.name)} />;
}
