/* eslint-disable @typescript-eslint/no-require-imports -- Expo loads a config plugin as CommonJS */
const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod, withInfoPlist } = require("expo/config-plugins");

/** Where strips in set-up mode serve plain HTTP: Qabas and Tasmota on the first address, Shelly on the second. */
const HOTSPOT_ADDRESSES = ["192.168.4.1", "192.168.33.1"];
const RESOURCE_NAME = "network_security_config";

const HOTSPOT_DOMAINS = HOTSPOT_ADDRESSES.map((address) => `<domain includeSubdomains="false">${address}</domain>`);
const RULES_BY_SOURCE_SET = {
  main: `<base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">${HOTSPOT_DOMAINS.join("")}</domain-config>`,
  // The file overrides the debug manifests' usesCleartextTraffic, which a debug build needs to reach Metro.
  debug: `<base-config cleartextTrafficPermitted="true" />`,
  debugOptimized: `<base-config cleartextTrafficPermitted="true" />`,
};

function withAndroidSecurityFiles(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      for (const [sourceSet, rules] of Object.entries(RULES_BY_SOURCE_SET)) {
        const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src", sourceSet, "res/xml");
        const xml = `<?xml version="1.0" encoding="utf-8"?>\n<network-security-config>\n  ${rules}\n</network-security-config>\n`;
        await mkdir(directory, { recursive: true });
        await writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), xml);
      }
      return modConfig;
    },
  ]);
}

function withAndroidManifestEntries(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:networkSecurityConfig"] = `@xml/${RESOURCE_NAME}`;
    // From Android 12, the fine location that a Wi-Fi scan needs is granted only together with this one.
    AndroidConfig.Permissions.ensurePermission(modConfig.modResults, "android.permission.ACCESS_COARSE_LOCATION");
    return modConfig;
  });
}

function withIosTransportExceptions(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      // Admits local hosts, Metro among them. From iOS 17, an IP address also needs an exception of its own.
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: Object.fromEntries(
        HOTSPOT_ADDRESSES.map((address) => [address, { NSExceptionAllowsInsecureHTTPLoads: true }]),
      ),
    };
    return modConfig;
  });
}

module.exports = function withStripHotspots(config) {
  return withIosTransportExceptions(withAndroidManifestEntries(withAndroidSecurityFiles(config)));
};
