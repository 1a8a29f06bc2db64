import type { Location } from "@qabas/contract";
import MapPin from "lucide-react-native/icons/map-pin";
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from "react-native";
import { useAppNavigation } from "../../navigation/routes";
import { useHomeStore } from "../../state/home-store";
import { useRunsStore } from "../../state/runs-store";
import { useOfflineStripIds, type StripDetails } from "../../state/strips-store";
import { Button } from "../../ui/Button";
import { Chip } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { columnStyles, listContentStyles, useGridMetrics } from "../../ui/metrics";
import { SearchField } from "../../ui/SearchField";
import { spacing } from "../../ui/theme";
import { RunNotices } from "../runs/RunNotices";
import { FoundOutlet } from "./FoundOutlet";
import { buildHomeRows, groupByLocation, type HomeRow } from "./home-rows";
import { LocationHeading } from "./LocationHeading";
import { ModeBar } from "./ModeBar";
import { StripCard } from "./StripCard";

/** With fewer strips everything is in view, and search, collapsing and the offline filter would be clutter. */
const LARGE_ACCOUNT_STRIP_COUNT = 6;

export function HomeList({ strips, locations }: { strips: StripDetails[]; locations: Location[] }): ReactElement {
  const { t } = useTranslation();
  const { columnCount, tileWidth, gap } = useGridMetrics();
  const list = useRef<FlatList<HomeRow>>(null);
  const isLarge = strips.length >= LARGE_ACCOUNT_STRIP_COUNT;

  const [typedQuery, setTypedQuery] = useState("");
  const query = useDeferredValue(isLarge ? typedQuery.trim() : "");

  const offlineStripIds = useOfflineStripIds();
  const hasOfflineFilter = isLarge && offlineStripIds.length > 0;
  const [isOfflineOnly, setIsOfflineOnly] = useState(false);
  if (isOfflineOnly && !hasOfflineFilter) setIsOfflineOnly(false);

  const sections = useMemo(() => groupByLocation(strips, locations), [strips, locations]);
  const collapsedSectionIds = useHomeStore((state) => state.collapsedSectionIds);
  const isCollapsible = isLarge && sections.length > 1 && query === "" && !isOfflineOnly;
  const rows = buildHomeRows(sections, {
    query,
    allowedStripIds: isOfflineOnly ? offlineStripIds : null,
    collapsedSectionIds: isCollapsible ? collapsedSectionIds : [],
    columnCount,
  });

  function changeQuery(text: string): void {
    setTypedQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderRow({ item: row }: ListRenderItemInfo<HomeRow>): ReactElement {
    switch (row.kind) {
      case "outlet":
        return <FoundOutlet stripId={row.stripId} outletIndex={row.outletIndex} />;
      case "section":
        return (
          <LocationHeading
            section={row.section}
            isOnlySection={sections.length === 1}
            isCollapsible={isCollapsible}
            isCollapsed={row.isCollapsed}
            isComplete={row.isComplete}
          />
        );
      case "strips":
        return (
          <View style={[styles.row, { gap }]}>
            {row.stripIds.map((stripId) => (
              <StripCard key={stripId} stripId={stripId} width={tileWidth} />
            ))}
          </View>
        );
    }
  }

  const header = (
    <View style={styles.header}>
      {query === "" && <ModeBar />}
      {query === "" && <RunNotices />}
      {hasOfflineFilter && (
        <View style={styles.row}>
          <Chip
            label={t("home.offlineOnly", { total: offlineStripIds.length })}
            icon={WifiOff}
            isSelected={isOfflineOnly}
            onPress={() => setIsOfflineOnly(!isOfflineOnly)}
          />
        </View>
      )}
    </View>
  );
  return (
    <>
      {isLarge && (
        <View style={[columnStyles.wide, styles.search]}>
          <SearchField label={t("common.search.label")} value={typedQuery} onChange={changeQuery} />
        </View>
      )}
      <FlatList
        ref={list}
        data={rows}
        renderItem={renderRow}
        // Small batches keep each task short, and a small window keeps most reports from redrawing anything.
        initialNumToRender={6}
        maxToRenderPerBatch={2}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listContentStyles.wide}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title={t("common.search.emptyTitle")} message={t("common.search.emptyMessage")} />
        }
        ListFooterComponent={query === "" ? HomeLinks : null}
      />
    </>
  );
}

function HomeLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasRuns = useRunsStore((state) => state.runs.length > 0);
  return (
    <View style={styles.links}>
      <Button
        label={t("locations.title")}
        icon={MapPin}
        tone="surface"
        isCompact
        onPress={() => navigation.navigate("Locations")}
      />
      {hasRuns && (
        <Button
          label={t("runs.history.title")}
          icon={RotateCcwClock}
          tone="surface"
          isCompact
          onPress={() => navigation.navigate("RunHistory")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.sm },
  header: { gap: spacing.md },
  row: { flexDirection: "row" },
  links: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md, paddingTop: spacing.md },
});
