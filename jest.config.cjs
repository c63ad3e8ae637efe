/** Dependencies that are published as ES modules only, so Jest must transform them. */
const ESM_PACKAGES = [
  "intl-messageformat",
  "@formatjs",
  "@shopify/flash-list",
  "uuid",
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const [nodeModulesPattern, ...otherPatterns] =
    require("jest-expo/jest-preset").transformIgnorePatterns;
  return {
    preset,
    displayName: platform,
    roots: ["<rootDir>/test/phone"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["<rootDir>/test/phone/support/setup.ts"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    transformIgnorePatterns: [
      nodeModulesPattern.replace("(?!(", `(?!(${ESM_PACKAGES.join("|")}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  maxWorkers: 2,
  // The first test that renders the router transforms the whole app.
  testTimeout: 240_000,
};
