import path from "node:path";

export const EXPO_PROJECT_DIRECTORY = path.resolve(import.meta.dirname, "..");

/** Keeps the Expo CLI from contacting Expo's servers, so that it works with no internet and no account. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };
