import { readFileSync } from "node:fs";
import path from "node:path";
import type { ConfigContext, ExpoConfig } from "expo/config";

/** The app's own config, for a browser and Expo Go. Neither runs config plugins, so they are left out. */
export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const appConfig: ExpoConfig = JSON.parse(readFileSync(path.join(projectRoot, "../app/app.json"), "utf8")).expo;
  const { name, version, userInterfaceStyle, backgroundColor, web } = appConfig;
  return {
    name,
    slug: "qabas-dev",
    version,
    userInterfaceStyle,
    backgroundColor,
    web: { ...web, favicon: `../app/${web?.favicon}` },
    // Expo Go reads these in place of the expo-localization plugin's options.
    extra: { supportsRTL: true, forcesRTL: true },
  };
}
