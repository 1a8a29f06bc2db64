import { isolateName, type OutletState, type Strip } from "@qabas/contract";
import Clock from "lucide-react-native/icons/clock";
import Wifi from "lucide-react-native/icons/wifi";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "../../navigation/routes";
import { useStrip } from "../../state/strips-store";
import { t } from "../../text/i18n";
import { useFontScale } from "../../ui/font-scale";
import { LineIcon } from "../../ui/LineIcon";
import { useScaledHeight } from "../../ui/metrics";
import { RaisedKey } from "../../ui/RaisedKey";
import { Spinner } from "../../ui/Spinner";
import { Text } from "../../ui/Text";
import { spacing, tones, type Tone } from "../../ui/theme";
import { UnreachableMark } from "../../ui/Tile";
import { formatReading, useStripStatus } from "../strip/strip-text";

const CARD_HEIGHT = 144;
const NARROW_CARD_HEIGHT = 164;
/** The padding, the outlet marks and the key's edge. */
const NON_TEXT_HEIGHT = 54;
/** Below this width, the outlet count and the watts do not fit on one line. */
const NARROW_CARD_WIDTH = 168;
const STATUS_ICONS = { online: Wifi, offline: WifiOff, stale: Clock };

function summarizeOutlets({ online, outlets }: Strip): { tone: Tone; text: string } {
  const onCount = outlets.filter((outlet) => outlet.state === "on").length;
  if (online && onCount > 0) {
    const text = t("strip.onCount", { onCount, total: outlets.length });
    return { tone: onCount === outlets.length ? "on" : "partial", text };
  }
  return online && outlets.every((outlet) => outlet.state === "off")
    ? { tone: "off", text: t("strip.noneOn") }
    : { tone: "unavailable", text: t("common.state.unknown") };
}

/** Subscribes to its own strip alone, so a report redraws no other card. */
export const StripCard = memo(function StripCard(props: { stripId: string; width: number }): ReactElement | null {
  const strip = useStrip(props.stripId);
  return strip ? <StripKey strip={strip} width={props.width} /> : null;
});

function StripKey({ strip, width }: { strip: Strip; width: number }): ReactElement {
  const navigation = useAppNavigation();
  const fontScale = useFontScale();
  const status = useStripStatus(strip);
  const summary = summarizeOutlets(strip);
  const reading = formatReading(strip.watts);
  const color = tones[summary.tone].text;
  const hasShortStatus = status.kind === "online";
  const isNarrow = width / fontScale < NARROW_CARD_WIDTH;
  const baseHeight = isNarrow ? NARROW_CARD_HEIGHT : CARD_HEIGHT;
  const height = useScaledHeight(baseHeight, baseHeight - NON_TEXT_HEIGHT);
  return (
    <RaisedKey
      testID="strip-card"
      label={[strip.name, status.text, summary.text, reading].filter(Boolean).join("، ")}
      tone={summary.tone}
      width={width}
      height={height}
      contentStyle={styles.face}
      onPress={() => navigation.navigate("StripDetail", { stripId: strip.id })}
    >
      {!strip.online && <UnreachableMark edge="bottom" />}
      <Text variant="label" color={color} numberOfLines={hasShortStatus ? 2 : 1}>
        {isolateName(strip.name)}
      </Text>
      <View style={styles.status}>
        <LineIcon icon={STATUS_ICONS[status.kind]} color={color} size={14} variant="caption" />
        <Text variant="caption" color={color} numberOfLines={hasShortStatus ? 1 : 2} style={styles.statusText}>
          {status.text}
        </Text>
        {strip.pendingCommands.length > 0 && <Spinner color={color} />}
      </View>
      <View style={styles.marks}>
        {strip.outlets.map((outlet) => (
          <OutletMark key={outlet.id} state={outlet.state} color={color} />
        ))}
      </View>
      <View style={!isNarrow && styles.totals}>
        <Text variant="caption" color={color} numberOfLines={1}>
          {summary.text}
        </Text>
        {reading !== undefined && (
          <Text variant="smallLabel" color={color}>
            {reading}
          </Text>
        )}
      </View>
    </RaisedKey>
  );
}

/** Filled when on, hollow when off, and a dash when unknown. */
function OutletMark({ state, color }: { state: OutletState; color: string }): ReactElement {
  const fill = { borderColor: color, backgroundColor: state === "off" ? undefined : color };
  return <View style={[styles.mark, state === "unknown" && styles.dash, fill]} />;
}

const styles = StyleSheet.create({
  face: { alignItems: "stretch", justifyContent: "flex-start", paddingHorizontal: spacing.md, paddingVertical: 10 },
  status: { flex: 1, flexDirection: "row", alignItems: "flex-start", gap: spacing.xs, paddingTop: 2 },
  statusText: { flex: 1 },
  marks: { flexDirection: "row", alignItems: "center", gap: spacing.xs, height: 14, marginBottom: 6 },
  mark: { width: 14, height: 14, flexShrink: 1, borderWidth: 2, borderRadius: 4 },
  dash: { height: 4 },
  totals: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", minHeight: 22 },
});
