import type { MaterialTopTabBarProps } from "@react-navigation/material-top-tabs";
import Bell from "lucide-react-native/icons/bell";
import House from "lucide-react-native/icons/house";
import Layers from "lucide-react-native/icons/layers";
import Settings from "lucide-react-native/icons/settings";
import Star from "lucide-react-native/icons/star";
import { useSyncExternalStore, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useUnreadCount } from "../state/notifications-store";
import { Badge } from "../ui/Badge";
import { FontScaleLimit } from "../ui/font-scale";
import type { IconComponent } from "../ui/icons";
import { Text } from "../ui/Text";
import { colors, fonts, radii, sizes, spacing, tones } from "../ui/theme";
import { TAB_NAMES, type TabName } from "./routes";

const MAXIMUM_BADGE_COUNT = 99;
const TAB_ICONS: Record<TabName, IconComponent> = {
  Home: House,
  Favourites: Star,
  Modes: Layers,
  Alerts: Bell,
  Settings,
};

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener("keyboardDidShow", onChange),
    Keyboard.addListener("keyboardDidHide", onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function TabBar({ state, navigation }: MaterialTopTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  const isKeyboardOpen = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  if (isKeyboardOpen) return null;

  function pressTab(name: TabName, index: number): void {
    // The selected tab's stack answers this event by returning to its root.
    navigation.emit({ type: "tabPress", target: state.routes[index]?.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(`${name}Tab`);
  }

  return (
    <View role="tablist" aria-label={t("common.tabs.label")} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TAB_NAMES.map((name, index) => (
        <TabButton
          key={name}
          name={name}
          isSelected={index === state.index}
          unreadCount={name === "Alerts" ? unreadCount : 0}
          onPress={() => pressTab(name, index)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

function TabButton({ name, isSelected, unreadCount, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const Icon = TAB_ICONS[name];
  const title = t(`common.tabs.${name}`);
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? t("common.tabs.withUnread", { tab: title, unreadCount }) : title}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      {isSelected && <View style={styles.indicator} />}
      <Icon color={isSelected ? colors.accent : colors.textSecondary} size={sizes.icon} />
      <Text
        variant="caption"
        color={isSelected ? colors.bright : colors.textSecondary}
        numberOfLines={1}
        style={[styles.title, isSelected && styles.selectedTitle]}
      >
        {title}
      </Text>
      {unreadCount > 0 && (
        <View style={styles.badge} testID="unread-badge">
          <FontScaleLimit maximum={1}>
            <Badge
              tone="danger"
              label={unreadCount > MAXIMUM_BADGE_COUNT ? `${MAXIMUM_BADGE_COUNT}+` : `${unreadCount}`}
            />
          </FontScaleLimit>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", justifyContent: "center", backgroundColor: colors.surface },
  tab: {
    flex: 1,
    maxWidth: 140,
    height: sizes.tabBar,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingTop: spacing.xs,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  indicator: {
    position: "absolute",
    top: 0,
    start: spacing.md,
    end: spacing.md,
    height: 3,
    borderBottomLeftRadius: radii.sm,
    borderBottomRightRadius: radii.sm,
    backgroundColor: tones.on.face,
  },
  title: { fontSize: 12 },
  selectedTitle: { fontFamily: fonts.bold },
  badge: { position: "absolute", top: 4, start: "50%", marginStart: 7 },
});
