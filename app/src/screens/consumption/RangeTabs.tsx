import { ENERGY_RANGES, type EnergyRange } from "@qabas/contract";
import {
  createMaterialTopTabNavigator,
  type MaterialTopTabNavigationOptions,
} from "@react-navigation/material-top-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { hasNativePager, pagerStyle } from "../../navigation/pager";
import type { StripDetails } from "../../state/strips-store";
import { FontScaleLimit } from "../../ui/font-scale";
import { Text } from "../../ui/Text";
import { colors, tones } from "../../ui/theme";
import { RangeReport } from "./RangeReport";

const Tab = createMaterialTopTabNavigator<Record<EnergyRange, undefined>>();

const TAB_OPTIONS: MaterialTopTabNavigationOptions = {
  lazy: true,
  swipeEnabled: hasNativePager,
  animationEnabled: hasNativePager,
  tabBarActiveTintColor: colors.bright,
  tabBarInactiveTintColor: colors.textSecondary,
  tabBarLabel: ({ color, children }) => (
    <FontScaleLimit>
      <Text variant="label" color={color}>
        {children}
      </Text>
    </FontScaleLimit>
  ),
  tabBarPressColor: colors.surfacePressed,
  tabBarPressOpacity: 0.6,
  tabBarIndicatorStyle: { height: 3, backgroundColor: tones.on.face },
  tabBarStyle: { backgroundColor: colors.page, borderBottomWidth: 1, borderBottomColor: colors.divider, elevation: 0 },
};

/** `outletIndex: null` is the whole strip. */
export function RangeTabs({ strip, outletIndex }: { strip: StripDetails; outletIndex: number | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tab.Navigator backBehavior="none" style={pagerStyle} screenOptions={TAB_OPTIONS}>
      {ENERGY_RANGES.map((range) => (
        <Tab.Screen key={range} name={range} options={{ title: t(`energy.ranges.${range}`) }}>
          {() => <RangeReport strip={strip} query={{ range, outlet: outletIndex }} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
