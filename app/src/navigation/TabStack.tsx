import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { AlertRulesEditor } from "../editors/AlertRulesEditor";
import { ModeEditor } from "../editors/ModeEditor";
import { ScheduleEditor } from "../editors/ScheduleEditor";
import { StripEditor } from "../editors/StripEditor";
import { ChangePasswordScreen } from "../screens/account/ChangePasswordScreen";
import { DeleteAccountScreen } from "../screens/account/DeleteAccountScreen";
import { DisplayNameScreen } from "../screens/account/DisplayNameScreen";
import { StripAlertsScreen } from "../screens/alerts/StripAlertsScreen";
import { LocationsScreen } from "../screens/locations/LocationsScreen";
import { RunHistoryScreen } from "../screens/runs/RunHistoryScreen";
import { SchedulesScreen } from "../screens/schedules/SchedulesScreen";
import { ActivityScreen } from "../screens/strip/ActivityScreen";
import { StripDetailScreen } from "../screens/strip/StripDetailScreen";
import { t } from "../text/i18n";
import { createLazyScreen } from "./create-lazy-screen";
import type { TabName, TabStackParamList } from "./routes";

const Stack = createNativeStackNavigator<TabStackParamList>();

// These two bring the camera and chart libraries.
const AddStripScreen = createLazyScreen(
  t("pairing.title"),
  async () => (await import("../screens/pairing/AddStripScreen")).AddStripScreen,
);
const ConsumptionScreen = createLazyScreen(
  t("energy.title"),
  async () => (await import("../screens/consumption/ConsumptionScreen")).ConsumptionScreen,
);

/** A tab's root screen, and every screen that can open above it. */
export function TabStack({ name, root }: { name: TabName; root: ComponentType }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={name} component={root} />
      <Stack.Screen name="StripDetail" component={StripDetailScreen} />
      <Stack.Screen name="Activity" component={ActivityScreen} />
      <Stack.Screen name="RunHistory" component={RunHistoryScreen} />
      <Stack.Screen name="AddStrip" component={AddStripScreen} />
      <Stack.Screen name="StripEditor" component={StripEditor} />
      <Stack.Screen name="ModeEditor" component={ModeEditor} />
      <Stack.Screen name="Locations" component={LocationsScreen} />
      <Stack.Screen name="Schedules" component={SchedulesScreen} />
      <Stack.Screen name="ScheduleEditor" component={ScheduleEditor} />
      <Stack.Screen name="Consumption" component={ConsumptionScreen} />
      <Stack.Screen name="StripAlerts" component={StripAlertsScreen} />
      <Stack.Screen name="AlertRules" component={AlertRulesEditor} />
      <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
