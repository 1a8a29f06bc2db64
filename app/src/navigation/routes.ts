import {
  createNavigationContainerRef,
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

export const TAB_NAMES = ["Home", "Favourites", "Modes", "Alerts", "Settings"] as const;
export type TabName = (typeof TAB_NAMES)[number];

/** The screens that every tab's stack can open. */
export type SharedParamList = {
  StripDetail: { stripId: string };
  Activity: { stripId: string };
  RunHistory: undefined;
  /** With `stripId`, changes that strip's Wi-Fi. */
  AddStrip: { stripId?: string } | undefined;
  StripEditor: { stripId: string };
  ModeEditor: { modeId?: string } | undefined;
  Locations: undefined;
  Schedules: { stripId: string };
  ScheduleEditor: { stripId: string; scheduleId?: string };
  Consumption: { stripId: string };
  StripAlerts: { stripId: string };
  AlertRules: { stripId?: string } | undefined;
  DisplayName: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type SignedOutParamList = {
  SignIn: undefined;
  Register: { email?: string } | undefined;
  PasswordReset: { email?: string } | undefined;
};

export type TabStackParamList = SharedParamList & Record<TabName, undefined>;
export type TabParamList = Record<`${TabName}Tab`, NavigatorScreenParams<TabStackParamList> | undefined>;
type AppParamList = TabStackParamList & SignedOutParamList;

export const navigationRef = createNavigationContainerRef<TabParamList>();

/** The stack of the calling screen. */
export function useAppNavigation(): NativeStackNavigationProp<AppParamList> {
  return useNavigation<NativeStackNavigationProp<AppParamList>>();
}

/** The calling screen's parameters; an empty object if it was opened with none. */
export function useRouteParams<Name extends keyof AppParamList>(): NonNullable<AppParamList[Name]> {
  return (useRoute().params ?? {}) as NonNullable<AppParamList[Name]>;
}

/** Shows the root of a tab, from a screen or from outside React. */
export function openTab(name: TabName): void {
  navigationRef.navigate(`${name}Tab`, { screen: name, pop: true });
}
