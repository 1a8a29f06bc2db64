const UNTRANSPILED_PACKAGES = [
  "@expo",
  "@gluestack",
  "@gorhom",
  "@legendapp",
  "@react-native",
  "@react-navigation",
  "expo",
  "lucide-react-native",
  "react-native",
  "standard-navigation",
];

function createProject(platform) {
  // With the engine named, Babel applies the same few transforms as in a phone build.
  const caller = { name: "metro", bundler: "metro", engine: "hermes", platform };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    // `*.test.ts` files belong to vitest.
    testMatch: ["<rootDir>/{src,test}/**/*.test.tsx"],
    // Metro compiles `import()` itself; Jest needs the plugin.
    transform: {
      "\\.[jt]sx?$": ["babel-jest", { plugins: ["@babel/plugin-transform-dynamic-import"], caller }],
      "\\.mjs$": ["babel-jest", { caller }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/",
      // These parts of those packages are plain CommonJS already.
      "/node_modules/.*/(lib/commonjs|Renderer/implementations)/.*\\.js$",
    ],
  };
}

// `npm test` runs Vitest and Metro at the same time, and one worker uses less CPU in all than two.
module.exports = { projects: ["ios", "android"].map(createProject), maxWorkers: 1, testTimeout: 120_000 };
