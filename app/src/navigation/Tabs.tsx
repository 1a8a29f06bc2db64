import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import { getFocusedRouteNameFromRoute, useIsFocused } from "@react-navigation/native";
import type { ComponentType, ReactElement } from "react";
import { AlertsTab } from "../tabs/AlertsTab";
import { FavouritesTab } from "../tabs/FavouritesTab";
import { HomeTab } from "../tabs/HomeTab";
import { ModesTab } from "../tabs/ModesTab";
import { SettingsTab } from "../tabs/SettingsTab";
import { ConnectionBanner } from "../ui/ConnectionBanner";
import { FontScaleLimit } from "../ui/font-scale";
import { Layer } from "../ui/Layer";
import { hasNativePager, pagerStyle } from "./pager";
import { TAB_NAMES, type TabName, type TabParamList } from "./routes";
import { TabBar } from "./TabBar";
import { TabStack } from "./TabStack";

const Tab = createMaterialTopTabNavigator<TabParamList>();

const TAB_ROOTS: Record<TabName, ComponentType> = {
  Home: HomeTab,
  Favourites: FavouritesTab,
  Modes: ModesTab,
  Alerts: AlertsTab,
  Settings: SettingsTab,
};

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBarPosition="bottom"
      style={pagerStyle}
      tabBar={(props) => (
        <FontScaleLimit>
          <ConnectionBanner />
          <TabBar {...props} />
        </FontScaleLimit>
      )}
      screenLayout={({ children }) => <TabLayer>{children}</TabLayer>}
      screenOptions={{ lazy: true, animationEnabled: false }}
    >
      {TAB_NAMES.map((name) => (
        <Tab.Screen
          key={name}
          name={`${name}Tab`}
          // Above a tab's root, a horizontal swipe belongs to the stack's back gesture.
          options={({ route }) => ({
            swipeEnabled: hasNativePager && (getFocusedRouteNameFromRoute(route) ?? name) === name,
          })}
        >
          {() => <TabStack name={name} root={TAB_ROOTS[name]} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

function TabLayer({ children }: { children: ReactElement }): ReactElement {
  return <Layer isInert={!useIsFocused()}>{children}</Layer>;
}
