import type { TimeZoneOption } from "@qabas/contract";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Resource } from "../../state/resource-store";
import { LoadPlaceholder } from "../../ui/LoadPlaceholder";
import { ListRow } from "../../ui/ListRow";
import { Notice } from "../../ui/Notice";
import { SearchField } from "../../ui/SearchField";
import { Sheet } from "../../ui/Sheet";
import { colors } from "../../ui/theme";
import { searchTimeZones } from "./time-zone-choices";

interface TimeZoneSheetProps {
  timeZones: Resource<TimeZoneOption[]>;
  selectedName: string;
  onSelect: (name: string) => void;
  onClose: () => void;
}

export function TimeZoneSheet({ timeZones, selectedName, onSelect, onClose }: TimeZoneSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: zones, error, reload } = timeZones;
  const [query, setQuery] = useState("");
  const choices = useMemo(() => searchTimeZones(zones ?? [], selectedName, query), [zones, selectedName, query]);
  return (
    <Sheet
      title={t("stripEditor.timeZone")}
      isFullHeight
      onClose={onClose}
      list={{
        data: choices,
        keyExtractor: (choice) => choice.name,
        renderItem: ({ item }) => (
          <ListRow
            title={item.title}
            subtitle={item.subtitle}
            icon={item.name === selectedName ? CircleCheck : Circle}
            iconColor={item.name === selectedName ? colors.link : colors.textSecondary}
            isSelected={item.name === selectedName}
            onPress={() => onSelect(item.name)}
          />
        ),
      }}
    >
      {zones && <TimeZoneSearch onChange={setQuery} />}
      {zones && choices.length === 0 && <Notice message={t("stripEditor.noTimeZones")} />}
      {!zones && <LoadPlaceholder error={error} onRetry={reload} />}
    </Sheet>
  );
}

/** Holds its own text, since a sheet's content receives props one render late, which would move the cursor. */
function TimeZoneSearch({ onChange }: { onChange: (query: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");

  function changeText(nextText: string): void {
    setText(nextText);
    onChange(nextText);
  }

  return <SearchField label={t("stripEditor.timeZoneSearch")} value={text} onChange={changeText} />;
}
