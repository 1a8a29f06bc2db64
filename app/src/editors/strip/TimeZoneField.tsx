import Globe from "lucide-react-native/icons/globe";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useTimeZones } from "../../state/time-zones-store";
import { ListRow } from "../../ui/ListRow";
import { FieldFrame } from "../components/FieldFrame";
import { useFieldContext } from "../components/form-context";
import { describeTimeZone, formatUtcOffset } from "./time-zone-choices";
import { TimeZoneSheet } from "./TimeZoneSheet";

/** `savedOffsetMinutes` describes the saved zone until the list of zones has loaded. */
export function TimeZoneField({ savedOffsetMinutes }: { savedOffsetMinutes: number }): ReactElement {
  const { t } = useTranslation();
  const { state, handleChange } = useFieldContext<string>();
  const timeZones = useTimeZones();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const zone = timeZones.data?.find(({ name }) => name === state.value);
  const selected = zone && describeTimeZone(zone);
  const title = selected?.title ?? formatUtcOffset(savedOffsetMinutes);

  function selectZone(name: string): void {
    handleChange(name);
    setIsSheetOpen(false);
  }

  return (
    <FieldFrame label={t("stripEditor.timeZone")} hint={t("stripEditor.timeZoneHint")}>
      <ListRow
        title={title}
        subtitle={selected?.subtitle}
        icon={Globe}
        accessibilityLabel={`${t("stripEditor.timeZone")}: ${title}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimeZoneSheet
          timeZones={timeZones}
          selectedName={state.value}
          onSelect={selectZone}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
