import GripVertical from "lucide-react-native/icons/grip-vertical";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useScaledHeight } from "../../ui/metrics";
import { colors, radii, sizes, spacing } from "../../ui/theme";
import { moveItem } from "./move-item";

const ROW_HEIGHT = 84;
const ROW_GAP = spacing.sm;
const SLIDE_ANIMATION = { duration: 160 };

interface SortableListProps<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactNode;
  onMove: (item: Item, index: number) => void;
}

/** Rows of equal height, each with a handle that drags it to another index. */
export function SortableList<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
}: SortableListProps<Item>): ReactElement {
  const rowPitch = useScaledHeight(ROW_HEIGHT, ROW_HEIGHT - 2 * spacing.sm) + ROW_GAP;
  const shownIds = useSharedValue(items.map(({ id }) => id));

  useEffect(() => shownIds.set(items.map(({ id }) => id)), [items, shownIds]);

  return (
    <View role="list" style={{ height: items.length * rowPitch }}>
      {items.map((item, index) => (
        <SortableRow
          key={item.id}
          id={item.id}
          index={index}
          rowPitch={rowPitch}
          shownIds={shownIds}
          onMove={(newIndex) => onMove(item, newIndex)}
        >
          {renderItem(item)}
        </SortableRow>
      ))}
    </View>
  );
}

interface SortableRowProps {
  id: string;
  index: number;
  rowPitch: number;
  /** The order on screen, which differs from the saved order during a drag. */
  shownIds: SharedValue<string[]>;
  onMove: (index: number) => void;
  children: ReactNode;
}

function SortableRow({ id, index, rowPitch, shownIds, onMove, children }: SortableRowProps): ReactElement {
  const dragOffset = useSharedValue<number | null>(null);

  const dragGesture = Gesture.Pan()
    // Activates before the enclosing scroll view does.
    .minDistance(1)
    .onUpdate(({ translationY }) => {
      const offset = clamp(index * rowPitch + translationY, 0, (shownIds.get().length - 1) * rowPitch);
      const newIndex = Math.round(offset / rowPitch);
      dragOffset.set(offset);
      if (shownIds.get()[newIndex] !== id) shownIds.set(moveItem(shownIds.get(), id, newIndex));
    })
    .onEnd((_event, isCompleted) => {
      const newIndex = shownIds.get().indexOf(id);
      dragOffset.set(null);
      if (!isCompleted) shownIds.set(moveItem(shownIds.get(), id, index));
      else if (newIndex !== index) scheduleOnRN(onMove, newIndex);
    });

  const positionStyle = useAnimatedStyle(() => {
    const offset = dragOffset.get();
    // A new row renders once before `shownIds` holds it.
    const shownIndex = shownIds.get().includes(id) ? shownIds.get().indexOf(id) : index;
    return {
      zIndex: offset === null ? 0 : 1,
      backgroundColor: offset === null ? colors.surface : colors.divider,
      transform: [{ translateY: offset ?? withTiming(shownIndex * rowPitch, SLIDE_ANIMATION) }],
    };
  });

  return (
    <Animated.View role="listitem" style={[styles.row, { height: rowPitch - ROW_GAP }, positionStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View aria-hidden collapsable={false} style={styles.handle} testID="drag-handle">
          <GripVertical color={colors.textSecondary} size={sizes.icon} />
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: "absolute", top: 0, width: "100%", flexDirection: "row", borderRadius: radii.md },
  handle: { width: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
});
