import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { IconKey } from "./IconKey";
import type { IconComponent } from "./icons";
import { useScaledHeight } from "./metrics";
import { RaisedKey, type RaisedKeyProps } from "./RaisedKey";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { colors, radii, sizes, spacing, tones, typography } from "./theme";

const TILE_HEIGHT = 188;
const TEXT_HEIGHT = 2 * typography.label.lineHeight + 2 * typography.caption.lineHeight;
const ICON_SIZE = 28;
const NOTCH_WIDTH = 4;

interface CornerAction {
  label: string;
  onPress: () => void;
}

interface TileProps extends Omit<RaisedKeyProps, "label" | "height" | "width" | "contentStyle" | "children"> {
  title: string;
  /** The name that a screen reader speaks. By default, `title` and `details`. */
  label?: string;
  /** Up to two short lines under the title. */
  details?: string[];
  icon: IconComponent;
  width: number;
  /** Draws a faded question mark: the state is not known. */
  isUnreachable?: boolean;
  star?: CornerAction;
  pencil?: CornerAction;
}

export function Tile({
  title,
  label,
  details = [],
  icon: Icon,
  isUnreachable,
  star,
  pencil,
  ...key
}: TileProps): ReactElement {
  const height = useScaledHeight(TILE_HEIGHT, TEXT_HEIGHT);
  const color = tones[key.tone].text;
  return (
    <View style={{ width: key.width }}>
      <RaisedKey label={label ?? [title, ...details].join("، ")} height={height} contentStyle={styles.face} {...key}>
        {isUnreachable && <UnreachableMark edge="top" />}
        <View style={styles.icon}>
          {key.isBusy ? <Spinner color={color} /> : <Icon color={color} size={ICON_SIZE} />}
        </View>
        <Text variant="label" color={color} isCentered numberOfLines={2}>
          {title}
        </Text>
        {details.map((detail, index) => (
          <Text key={index} variant="caption" color={color} isCentered numberOfLines={1}>
            {detail}
          </Text>
        ))}
      </RaisedKey>
      {star && (
        <View style={[styles.notch, styles.startNotch]}>
          <IconKey icon={Star} tone="on" isFilled {...star} />
        </View>
      )}
      {pencil && (
        <View style={[styles.notch, styles.endNotch]}>
          <IconKey icon={Pencil} {...pencil} />
        </View>
      )}
    </View>
  );
}

/** The tile that ends a grid and adds to it. */
export function NewTile({ label, width, onPress }: CornerAction & { width: number }): ReactElement {
  const height = useScaledHeight(TILE_HEIGHT, TEXT_HEIGHT);
  return (
    <RaisedKey
      label={label}
      tone="surface"
      width={width}
      height={height}
      onPress={onPress}
      contentStyle={styles.newFace}
    >
      <Plus color={colors.success} size={36} />
      <Text variant="label" color={colors.success} isCentered numberOfLines={2}>
        {label}
      </Text>
    </RaisedKey>
  );
}

/** A faded Arabic question mark, behind the content of a key's face. */
export function UnreachableMark({ edge }: { edge: "top" | "bottom" }): ReactElement {
  return (
    <View aria-hidden style={[styles.mark, { [edge]: spacing.md }]}>
      <Svg width={32} height={52} viewBox="0 0 32 52">
        <Path
          d="M27 14a11 11 0 1 0-16 10c4 2 5 5 5 10"
          fill="none"
          stroke={colors.textSecondary}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Circle cx={16} cy={46} r={4} fill={colors.textSecondary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { paddingHorizontal: spacing.sm, paddingBottom: sizes.touchTarget - spacing.sm },
  newFace: { gap: spacing.sm, padding: spacing.md },
  icon: { height: ICON_SIZE, justifyContent: "center", marginBottom: spacing.xs },
  mark: { position: "absolute", end: spacing.md, opacity: 0.16 },
  notch: { position: "absolute", bottom: 0, paddingTop: NOTCH_WIDTH, backgroundColor: colors.page },
  startNotch: { start: 0, paddingEnd: NOTCH_WIDTH, borderTopEndRadius: radii.md + NOTCH_WIDTH },
  endNotch: { end: 0, paddingStart: NOTCH_WIDTH, borderTopStartRadius: radii.md + NOTCH_WIDTH },
});
