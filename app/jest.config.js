const UNTRANSPILED_PACKAGES = [
  "@expo",
  "@gluestack",
  "@gorhom",
  "@legendapp",
  "@rcaferati",
  "@react-native",
  "@react-navigation",
  "expo",
  "gifted-charts-core",
  "lucide-react-native",
  "react-native",
  "standard-navigation",
];

function createProject(platform) {
  const caller = { name: "metro", bundler: "metro", platform };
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
    ],
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), maxWorkers: 2, testTimeout: 120_000 };
