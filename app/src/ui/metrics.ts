import { useWindowDimensions, type ViewStyle } from "react-native";
import { MAXIMUM_FONT_SCALE, sizes, spacing } from "./theme";

const MINIMUM_TILE_WIDTH = 176;

interface GridMetrics {
  columnCount: number;
  tileWidth: number;
  gap: number;
}

/** The factor by which a fixed height that holds text must grow. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAXIMUM_FONT_SCALE);
}

/** The columns of a tile grid in a `wide` Screen: two on a phone, more on a tablet. */
export function useGridMetrics(): GridMetrics {
  const gap = spacing.md;
  const contentWidth = Math.min(useWindowDimensions().width, sizes.gridWidth) - 2 * spacing.lg;
  const columnCount = Math.max(2, Math.floor((contentWidth + gap) / (MINIMUM_TILE_WIDTH + gap)));
  return { columnCount, gap, tileWidth: Math.floor((contentWidth - gap * (columnCount - 1)) / columnCount) };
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
