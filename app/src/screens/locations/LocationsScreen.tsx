import { isolateName, type Location } from "@qabas/contract";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LocationEditSheet } from "../../editors/LocationEditSheet";
import { reorderLocations, useLocations } from "../../state/locations-store";
import { useStripList } from "../../state/strips-store";
import { describeError } from "../../text/error-text";
import { announceMessage } from "../../ui/announce";
import { EmptyState } from "../../ui/EmptyState";
import { IconKey } from "../../ui/IconKey";
import { Screen } from "../../ui/Screen";
import { SyncPlaceholder } from "../../ui/SyncPlaceholder";
import { showToast } from "../../ui/toast";
import { LocationRow } from "./LocationRow";
import { moveItem } from "./move-item";
import { PositionRow } from "./PositionRow";
import { SortableList } from "./SortableList";

export function LocationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { data, error, reload } = useLocations();
  const strips = useStripList() ?? [];
  const [isCreating, setIsCreating] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);
  const locations = data ?? [];
  const editedLocation = locations.find(({ id }) => id === editedId);
  const addAction = { label: t("locations.add"), icon: Plus, onPress: (): void => setIsCreating(true) };

  function countStrips(location: Location): number {
    return strips.filter(({ locationId }) => locationId === location.id).length;
  }

  async function moveLocation({ id, name }: Location, index: number): Promise<void> {
    const ids = locations.map((location) => location.id);
    try {
      await reorderLocations(moveItem(ids, id, index));
      announceMessage(t("locations.moved", { name: isolateName(name), position: index + 1, total: ids.length }));
    } catch (failure) {
      showToast({ kind: "error", message: t("locations.reorderFailed", { reason: describeError(failure) }) });
    }
  }

  function renderContent(): ReactElement {
    if (!data) return <SyncPlaceholder error={error} onRetry={reload} />;
    if (data.length === 0) {
      return (
        <EmptyState
          icon={MapPin}
          title={t("locations.emptyTitle")}
          message={t("locations.emptyMessage")}
          action={addAction}
        />
      );
    }
    return (
      <SortableList
        items={data}
        onMove={moveLocation}
        renderItem={(location) => (
          <LocationRow
            name={location.name}
            stripCount={countStrips(location)}
            onPress={() => setEditedId(location.id)}
          />
        )}
      />
    );
  }

  return (
    <Screen
      title={t("locations.title")}
      subtitle={locations.length > 1 && t("locations.orderHint")}
      actions={locations.length > 0 && <IconKey tone="success" {...addAction} />}
    >
      {renderContent()}
      {isCreating && <LocationEditSheet onClose={() => setIsCreating(false)} />}
      {editedLocation && (
        <LocationEditSheet
          location={editedLocation}
          stripCount={countStrips(editedLocation)}
          onClose={() => setEditedId(null)}
        >
          {locations.length > 1 && (
            <PositionRow
              index={locations.indexOf(editedLocation)}
              total={locations.length}
              onMove={(index) => moveLocation(editedLocation, index)}
            />
          )}
        </LocationEditSheet>
      )}
    </Screen>
  );
}
