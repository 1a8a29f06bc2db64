import { isolateName, type Location } from "@qabas/contract";
import Star from "lucide-react-native/icons/star";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { openTab } from "../navigation/routes";
import { FavouriteTile } from "../screens/favourites/FavouriteTile";
import { groupByLocation } from "../screens/home/home-rows";
import { StripsPlaceholder } from "../screens/home/StripsPlaceholder";
import { useLocations } from "../state/locations-store";
import type { OutletAddress } from "../state/outlet-editor-store";
import { useOutletCount } from "../state/strip-totals";
import { useStripList, type StripDetails } from "../state/strips-store";
import { joinDetails } from "../text/format";
import { EmptyState } from "../ui/EmptyState";
import { listContentStyles, useGridMetrics } from "../ui/metrics";
import { Screen } from "../ui/Screen";

interface Favourite extends OutletAddress {
  caption: string;
}

/** In Home's order. The caption adds the location where the strip's name alone is ambiguous, as across shops. */
function listFavourites(strips: StripDetails[], locations: Location[]): Favourite[] {
  return groupByLocation(strips, locations).flatMap(({ location, strips: sectionStrips }) =>
    sectionStrips.flatMap((strip) =>
      strip.outlets
        .filter((outlet) => outlet.favourite)
        .map((outlet) => {
          const isNameShared = strips.some((other) => other !== strip && other.name === strip.name);
          const caption = joinDetails(isNameShared && location && isolateName(location.name), isolateName(strip.name));
          return { stripId: strip.id, outletIndex: outlet.index, caption };
        }),
    ),
  );
}

export function FavouritesTab(): ReactElement {
  const { t } = useTranslation();
  const { columnCount, tileWidth, listProps } = useGridMetrics();
  const strips = useStripList();
  const locations = useLocations().data;
  const favourites = useMemo(() => listFavourites(strips ?? [], locations ?? []), [strips, locations]);
  const onCount = useOutletCount(favourites, "on");
  const knownCount = onCount + useOutletCount(favourites, "off");
  const unknownCount = favourites.length - knownCount;
  return (
    <Screen
      title={t("common.tabs.Favourites")}
      subtitle={joinDetails(
        knownCount > 0 && t("strip.onCount", { onCount, total: knownCount }),
        unknownCount > 0 && t("home.favourites.unknownOutlets", { count: unknownCount }),
      )}
      width="wide"
      isScrollable={false}
    >
      <FlatList
        // FlatList cannot change `numColumns` while mounted.
        key={columnCount}
        data={favourites}
        keyExtractor={({ stripId, outletIndex }) => `${stripId}/${outletIndex}`}
        renderItem={({ item }) => <FavouriteTile width={tileWidth} {...item} />}
        {...listProps}
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={listContentStyles.wide}
        ListEmptyComponent={
          strips ? (
            <EmptyState
              icon={Star}
              title={t("home.favourites.emptyTitle")}
              message={t("home.favourites.emptyMessage")}
              action={{ label: t("strip.showAll"), tone: "primary", onPress: () => openTab("Home") }}
            />
          ) : (
            <StripsPlaceholder />
          )
        }
      />
    </Screen>
  );
}
