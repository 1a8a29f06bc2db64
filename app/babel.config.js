// A browser runs worklets as ordinary functions, so it needs no copy of their source for a UI thread.
const WEB_WORKLET_OPTIONS = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };

module.exports = (api) => {
  if (!api.caller((caller) => caller?.platform === "web")) return { presets: ["babel-preset-expo"] };
  return {
    // The preset would add the same plugin, with no options.
    presets: [["babel-preset-expo", { reanimated: false }]],
    plugins: [["react-native-worklets/plugin", WEB_WORKLET_OPTIONS]],
  };
};
