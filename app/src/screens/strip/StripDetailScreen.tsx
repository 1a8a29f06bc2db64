import { isolateName, type Strip } from "@qabas/contract";
import Pencil from "lucide-react-native/icons/pencil";
import PowerOff from "lucide-react-native/icons/power-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation, useRouteParams } from "../../navigation/routes";
import { useLocationName } from "../../state/locations-store";
import { runStripAllOff } from "../../state/run-actions";
import { useScheduledOutletIndexes } from "../../state/schedules-store";
import { useStrip } from "../../state/strips-store";
import { joinDetails } from "../../text/format";
import { Button } from "../../ui/Button";
import { IconKey } from "../../ui/IconKey";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { MissingStripScreen } from "./MissingStripScreen";
import { OutletRow } from "./OutletRow";
import { formatReading, useStripStatus } from "./strip-text";
import { StripLinks } from "./StripLinks";
import { StripNotes } from "./StripNotes";

export function StripDetailScreen(): ReactElement {
  const strip = useStrip(useRouteParams<"StripDetail">().stripId);
  return strip ? <StripDetail strip={strip} /> : <MissingStripScreen />;
}

function StripDetail({ strip }: { strip: Strip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = useStripStatus(strip);
  const locationName = useLocationName(strip.locationId);
  const scheduledIndexes = useScheduledOutletIndexes(strip.id);
  return (
    <Screen
      title={isolateName(strip.name)}
      subtitle={joinDetails(
        locationName && isolateName(locationName),
        strip.online ? status.text : t("strip.offline"),
        formatReading(strip.watts),
      )}
      actions={
        <IconKey
          label={t("stripEditor.title")}
          icon={Pencil}
          onPress={() => navigation.navigate("StripEditor", { stripId: strip.id })}
        />
      }
    >
      {!strip.online && (
        <Notice kind="warning" icon={WifiOff} message={t("strip.offlineAdvice", { status: status.text })} />
      )}
      {strip.outlets.map((outlet) => (
        <OutletRow
          key={outlet.id}
          strip={strip}
          outlet={outlet}
          isScheduled={scheduledIndexes.includes(outlet.index)}
        />
      ))}
      <Button
        label={t("strip.allOff")}
        icon={PowerOff}
        tone="danger"
        isDisabled={status.kind !== "online"}
        onPress={() => runStripAllOff(strip)}
      />
      <StripLinks stripId={strip.id} />
      <StripNotes strip={strip} />
    </Screen>
  );
}
