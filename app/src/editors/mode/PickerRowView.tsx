import { isolateName } from "@qabas/contract";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Search from "lucide-react-native/icons/search";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useFontScale } from "../../ui/font-scale";
import { outletIcons } from "../../ui/icons";
import { useIsStacked } from "../../ui/metrics";
import { SegmentedChoice } from "../../ui/SegmentedChoice";
import { Text } from "../../ui/Text";
import { colors, radii, sizes, spacing } from "../../ui/theme";
import type { OutletChoice } from "./mode-entries";
import type { PickerRow } from "./picker-rows";

const CHOICE_WIDTH = 158;
const MINIMUM_TITLE_WIDTHS = { group: 150, outlet: 100 };
const TITLE_VARIANTS = { matches: "label", location: "heading", strip: "label", outlet: "body" } as const;

interface PickerRowViewProps {
  row: PickerRow;
  /** `null` when the row's outlets differ. */
  choice: OutletChoice | null;
  summary: string;
  onChoose: (row: PickerRow, choice: OutletChoice) => void;
  onToggle: (row: PickerRow) => void;
}

export const PickerRowView = memo(function PickerRowView(props: PickerRowViewProps): ReactElement {
  const { row, choice, summary, onChoose, onToggle } = props;
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const isStacked = useIsStacked();
  const outlet = row.kind === "outlet" ? row.outlets[0] : undefined;
  const FixedIcon = outlet ? outletIcons[outlet.icon] : row.kind === "matches" && Search;
  const titleStyle = [styles.title, { flexBasis: MINIMUM_TITLE_WIDTHS[outlet ? "outlet" : "group"] * fontScale }];
  const Chevron = row.isExpanded ? ChevronDown : ChevronLeft;

  const texts = (
    <View style={styles.texts}>
      <Text variant={TITLE_VARIANTS[row.kind]}>{isolateName(row.name)}</Text>
      {!outlet && summary !== "" && (
        <Text variant="caption" color={colors.textSecondary}>
          {summary}
        </Text>
      )}
      {outlet?.protected && (
        <Text variant="caption" color={choice === "off" ? colors.accent : colors.textSecondary}>
          {t(choice === "off" ? "modes.editor.protectedSkipped" : "strip.outlet.protected")}
        </Text>
      )}
    </View>
  );
  return (
    <View style={[styles.row, styles[row.kind], isStacked && styles.stacked]}>
      {row.isExpanded === undefined ? (
        <View style={titleStyle}>
          {FixedIcon && <FixedIcon color={colors.textSecondary} size={18} />}
          {texts}
        </View>
      ) : (
        <Pressable
          role="button"
          aria-expanded={row.isExpanded}
          onPress={() => onToggle(row)}
          style={({ pressed }) => [titleStyle, pressed && styles.pressed]}
        >
          <Chevron color={colors.textSecondary} size={18} />
          {texts}
        </Pressable>
      )}
      <View style={[styles.choice, { width: CHOICE_WIDTH * fontScale }]}>
        <SegmentedChoice<OutletChoice | null>
          label={t(`modes.editor.rowLabels.${row.kind}`, { name: isolateName(row.name) })}
          options={[
            { value: "on", label: t("common.action.on"), tone: "on" },
            { value: "off", label: t("common.action.off"), tone: "off" },
            { value: "omit", label: t("modes.editor.omit"), tone: "surface" },
          ]}
          value={choice}
          onChange={(value) => value && onChoose(row, value)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // On a narrow phone or with large text, the choice wraps under the title.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    paddingStart: spacing.sm,
  },
  matches: { borderRadius: radii.md, backgroundColor: colors.surface },
  location: { marginTop: spacing.md, paddingStart: 0 },
  strip: { marginTop: spacing.xs, borderRadius: radii.md, backgroundColor: colors.surface },
  outlet: { paddingVertical: 2 },
  // Sets a title closer to its own choice than to the one above.
  stacked: { marginTop: spacing.lg },
  title: {
    // Takes all the spare width of a line that it shares with the choice.
    flexGrow: 1000,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  pressed: { opacity: 0.6 },
  texts: { flex: 1 },
  choice: { flexGrow: 1, maxWidth: "100%" },
});
