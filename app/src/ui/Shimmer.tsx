import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createShimmerPlaceholder } from "react-native-shimmer-placeholder";
import { useGridMetrics } from "./metrics";
import { colors, radii, sizes, spacing } from "./theme";

const Placeholder = createShimmerPlaceholder(LinearGradient);
const SHIMMER_COLORS = [colors.surface, colors.surfacePressed, colors.surface];

interface ShimmerProps {
  shape?: "rows" | "tiles";
  count?: number;
  height?: number;
}

/** Stands in for content while it loads. */
export function Shimmer({
  shape = "rows",
  count = 4,
  height = shape === "rows" ? 68 : 132,
}: ShimmerProps): ReactElement {
  const { t } = useTranslation();
  const { tileWidth } = useGridMetrics();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.container}>
      {Array.from({ length: count }, (_, index) => (
        <Placeholder
          key={index}
          width={shape === "tiles" ? tileWidth : sizes.readableWidth}
          height={height}
          shimmerColors={SHIMMER_COLORS}
          isReversed
          // As an interaction, the looping animation would stop every list from rendering more rows.
          isInteraction={false}
          style={[styles.block, shape === "rows" && styles.row]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  block: { borderRadius: radii.md },
  row: { width: "100%" },
});
