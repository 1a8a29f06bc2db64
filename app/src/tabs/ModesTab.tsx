import { isolateName, type Mode } from "@qabas/contract";
import History from "lucide-react-native/icons/history";
import Layers from "lucide-react-native/icons/layers";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import Unplug from "lucide-react-native/icons/unplug";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { summarizeChoices } from "../editors/mode/choice-summary";
import { useAppNavigation } from "../navigation/routes";
import { useIsLive } from "../state/connection-store";
import { useModes } from "../state/modes-store";
import { runMode } from "../state/run-actions";
import { EmptyState } from "../ui/EmptyState";
import { IconKey } from "../ui/IconKey";
import { listContentStyles, useGridMetrics } from "../ui/metrics";
import { Screen } from "../ui/Screen";
import { SyncPlaceholder } from "../ui/SyncPlaceholder";
import { NewTile, Tile } from "../ui/Tile";

export function ModesTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { columnCount, tileWidth, listProps } = useGridMetrics();
  const { data: modes, error, reload } = useModes();
  const openNewMode = (): void => navigation.navigate("ModeEditor");

  function renderPlaceholder(): ReactElement {
    if (!modes) return <SyncPlaceholder error={error} onRetry={reload} shape="tiles" />;
    return (
      <EmptyState
        icon={Layers}
        title={t("modes.emptyTitle")}
        message={t("modes.emptyMessage")}
        action={{ label: t("modes.new"), icon: Plus, onPress: openNewMode }}
      />
    );
  }

  return (
    <Screen
      title={t("common.tabs.Modes")}
      subtitle={t("modes.subtitle")}
      width="wide"
      isScrollable={false}
      actions={
        <IconKey
          label={t("runs.history.title")}
          icon={History}
          tone="surface"
          onPress={() => navigation.navigate("RunHistory")}
        />
      }
    >
      <FlatList<Mode | "new">
        // FlatList cannot change its column count while mounted.
        key={columnCount}
        data={modes?.length ? [...modes, "new"] : []}
        keyExtractor={(item) => (item === "new" ? item : item.id)}
        renderItem={({ item }) =>
          item === "new" ? (
            <NewTile label={t("modes.new")} width={tileWidth} onPress={openNewMode} />
          ) : (
            <ModeTile mode={item} width={tileWidth} />
          )
        }
        {...listProps}
        contentContainerStyle={listContentStyles.wide}
        ListEmptyComponent={renderPlaceholder()}
      />
    </Screen>
  );
}

function ModeTile({ mode, width }: { mode: Mode; width: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLive = useIsLive();
  const name = isolateName(mode.name);
  const pencil = {
    label: t("modes.edit", { name }),
    onPress: (): void => navigation.navigate("ModeEditor", { modeId: mode.id }),
  };
  const tile = { title: name, width, pencil };

  // A mode has no entries once all of its strips are deleted.
  if (mode.entries.length === 0) {
    const hints = [t("modes.noOutlets"), t("modes.noOutletsHint")];
    return <Tile {...tile} details={hints} icon={Unplug} tone="unavailable" onPress={pencil.onPress} />;
  }
  const details = summarizeChoices(mode.entries.map((entry) => entry.state));
  return (
    <Tile
      {...tile}
      label={t("modes.run", { name, summary: details.join("، ") })}
      details={details}
      icon={Play}
      tone={isLive ? "primary" : "unavailable"}
      isDisabled={!isLive}
      onPress={() => runMode(mode)}
    />
  );
}
