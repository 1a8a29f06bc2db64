import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "app/test/**"];

/** Imports run one way: dev, test and bench, then app and server, then contract. */
function forbidWorkspaces(files, workspaces) {
  const regex = `^(@qabas/(${workspaces.join("|")})(/|$)|(\\.\\./)+(${workspaces.join("|")})/)`;
  return { files, rules: { "no-restricted-imports": ["error", { patterns: [{ regex }] }] } };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/test-results/"]),
  { files: ["app/**/*.{js,ts,tsx}", "dev/**/*.tsx"], extends: [expo] },
  js.configs.recommended,
  typescript.configs.recommended,
  { rules: { eqeqeq: "error", "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_" }] } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["server/src/**/*.ts"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { "@typescript-eslint/no-floating-promises": "error", "@typescript-eslint/no-misused-promises": "error" },
  },
  forbidWorkspaces(["contract/**"], ["app", "server", "dev", "test", "bench"]),
  forbidWorkspaces(["server/**"], ["app", "dev", "test", "bench"]),
  forbidWorkspaces(["app/index.tsx", "app/src/**"], ["server", "dev", "test", "bench"]),
);
