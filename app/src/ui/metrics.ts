import { useWindowDimensions, type ViewStyle } from "react-native";
import { useFontScale } from "./font-scale";
import { sizes, spacing } from "./theme";

const MINIMUM_TILE_WIDTH = 176;
/** Side-by-side layouts fit down to this window width, at the default font size. */
const MINIMUM_ROW_LAYOUT_WIDTH = 280;
/** Text fits between an icon and a control down to this window width, at the default font size. */
const MINIMUM_DECORATED_ROW_WIDTH = 240;

interface GridMetrics {
  columnCount: number;
  tileWidth: number;
  gap: number;
  /** For a FlatList, which throws on a `columnWrapperStyle` when it has one column. */
  listProps: { numColumns: number; columnWrapperStyle?: ViewStyle };
}

/** A fixed `height`, plus what its `textHeight` grows by at the phone's font size. */
export function useScaledHeight(height: number, textHeight: number): number {
  return height + Math.ceil(textHeight * (useFontScale() - 1));
}

/** The window's width relative to its text: a larger font has the effect of a narrower window. */
export function useRelativeWidth(): number {
  return useWindowDimensions().width / useFontScale();
}

/** Whether text is so large for this window that side-by-side controls must be stacked. */
export function useIsStacked(): boolean {
  return useRelativeWidth() < MINIMUM_ROW_LAYOUT_WIDTH;
}

/** Whether text is so large for this window that decorative icons must give it their room. */
export function useIsTextOversized(): boolean {
  return useRelativeWidth() < MINIMUM_DECORATED_ROW_WIDTH;
}

/** `columnCount`, reduced by up to half where large text would no longer fit a column. */
export function useFittedColumnCount(columnCount: number): number {
  const fittingCount = Math.floor(columnCount * Math.min(useRelativeWidth() / MINIMUM_ROW_LAYOUT_WIDTH, 1));
  return Math.max(fittingCount, Math.ceil(columnCount / 2));
}

/** The columns of a tile grid in a `wide` Screen: two on a phone, one with large text, more on a tablet. */
export function useGridMetrics(): GridMetrics {
  const gap = spacing.md;
  const contentWidth = Math.min(useWindowDimensions().width, sizes.gridWidth) - 2 * spacing.lg;
  const minimumTileWidth = MINIMUM_TILE_WIDTH * useFontScale();
  const columnCount = Math.max(useFittedColumnCount(2), Math.floor((contentWidth + gap) / (minimumTileWidth + gap)));
  const tileWidth = Math.floor((contentWidth - gap * (columnCount - 1)) / columnCount);
  const listProps = { numColumns: columnCount, columnWrapperStyle: columnCount > 1 ? { gap } : undefined };
  return { columnCount, gap, tileWidth, listProps };
}

export type ContentWidth = "readable" | "wide";

/** A centred column with the page margins. */
export const columnStyles: Record<ContentWidth, ViewStyle> = {
  readable: { width: "100%", maxWidth: sizes.readableWidth, alignSelf: "center", paddingHorizontal: spacing.lg },
  wide: { width: "100%", maxWidth: sizes.gridWidth, alignSelf: "center", paddingHorizontal: spacing.lg },
};

const scrollContent: ViewStyle = { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xl };

/** The `contentContainerStyle` of a list that fills a Screen. */
export const listContentStyles: Record<ContentWidth, ViewStyle> = {
  readable: { ...columnStyles.readable, ...scrollContent },
  wide: { ...columnStyles.wide, ...scrollContent },
};
