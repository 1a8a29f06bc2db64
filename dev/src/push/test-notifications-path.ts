/** Relative to the workbench's URL. In its own module, because the app's bundle cannot import Express. */
export const TEST_NOTIFICATIONS_PATH = "/push/test-notifications";
