import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import importX from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import globals from "globals";
import ts from "typescript-eslint";

/** Imports run one way: app → map → shared ← api. */
const forbiddenImports = {
  shared: ["api", "app", "map"],
  map: ["api", "app"],
  app: ["api"],
  api: ["app", "map"],
};

export default defineConfig(
  {
    ignores: [
      "**/{dist,dist-native,.expo,.cache,coverage,test-results,playwright-report}/",
      "packages/app/{ios,android}/",
      "{data,data-demo}/",
    ],
  },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", varsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "TSAsExpression > TSNeverKeyword", message: "Fix the type instead." },
      ],
    },
  },
  {
    files: ["packages/*/src/**/*.{ts,tsx}", "packages/app/app/**/*.tsx"],
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
    },
  },
  {
    files: ["packages/{app,map}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    // Jest's mock factories are hoisted above imports, so they can only require. Jest and Metro load
    // their configuration as CommonJS.
    files: ["packages/app/test/**", "packages/app/**/*.js"],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  Object.entries(forbiddenImports).map(([name, others]) => ({
    files: [`packages/${name}/{src,app}/**`],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: `^@hgm/(${others.join("|")})(/|$)|^(\\.\\./)+(api|app|map|shared)/src/`,
              message: "Imports run one way, by package name: app → map → shared ← api.",
            },
          ],
        },
      ],
    },
  })),
);
