import { Platform } from "react-native";

/** The browser's pager lands on the wrong tab in a right-to-left layout, so it must not swipe or animate. */
export const hasNativePager = Platform.OS !== "web";

/** A browser can scroll `overflow: hidden` to reveal an element, which would leave the pager between two tabs. */
export const pagerStyle = Platform.select<object>({ web: { overflow: "clip" } });
