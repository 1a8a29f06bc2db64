/* eslint-disable @typescript-eslint/no-require-imports -- Metro loads this file as CommonJS */
const createMetroConfig = require("./create-metro-config");

const config = createMetroConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Metro calls this once per bundle, cached or not. A phone has no origin of its own to default to.
config.transformer.getTransformOptions = (entryPoints, options, getDependencies) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  if (options.platform !== "web" && URL.parse(apiUrl)?.protocol !== "https:") {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL to bundle for ${options.platform}, but is "${apiUrl}"`);
  }
  return getTransformOptions(entryPoints, options, getDependencies);
};

module.exports = config;
