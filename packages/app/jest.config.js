const preset = require("jest-expo/jest-preset");

/** Published as source or as ES modules only, so Jest has to compile them. */
const COMPILED = [
  "@rnmapbox",
  "@gorhom",
  "rbush",
  "quickselect",
  "robust-predicates",
  "point-in-polygon-hao",
  "polyclip-ts",
  "splaytree-ts",
  "suncalc",
];
const [notCompiled, ...others] = preset.transformIgnorePatterns;
const SCRIPTS = "\\.[jt]sx?$";
const [babel, babelOptions] = preset.transform[SCRIPTS];

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver",
  roots: ["<rootDir>/test"],
  testTimeout: 60_000,
  // Metro runs `import()`, and Jest does not.
  transform: { [SCRIPTS]: [babel, { ...babelOptions, plugins: ["dynamic-import-node"] }] },
  transformIgnorePatterns: [notCompiled.replace("(?!(", `(?!(${COMPILED.join("|")}|`), ...others],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["@rnmapbox/maps/setup-jest", "<rootDir>/test/support/setup.ts"],
};
