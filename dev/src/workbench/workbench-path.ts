/** On the API's origin. In its own module, because the app's bundle cannot import Express. */
export const WORKBENCH_PATH = "/workbench";
