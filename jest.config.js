const { availableParallelism } = require("node:os");

// Expo's own fetch needs its native module. This selects the global one, which under Jest is Node's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
// Tests run in one time zone on every machine. This one differs from UTC, and has 23- and 25-hour days.
process.env.TZ = "Europe/Berlin";

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@rcaferati",
  "@shopify/flash-list",
];

function createProject(platform, overrides) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setUpJest.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
      "/node_modules/@react-native/babel-preset/",
    ],
    ...overrides,
  };
}

function createUnitProject(platform) {
  return createProject(platform, {
    displayName: platform,
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    testPathIgnorePatterns: ["<rootDir>/test/acceptance/", "<rootDir>/test/browser/", "<rootDir>/test/bundles/"],
  });
}

module.exports = {
  // Acceptance tests mostly wait, so two workers suit even two cores. More than four would starve their back end.
  maxWorkers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  testTimeout: 120_000,
  projects: [
    createUnitProject("android"),
    createUnitProject("ios"),
    createProject("android", {
      displayName: "acceptance",
      testMatch: ["<rootDir>/test/acceptance/**/*.test.{ts,tsx}"],
      globalSetup: "<rootDir>/test/support/globalSetup.ts",
      globalTeardown: "<rootDir>/test/support/globalTeardown.ts",
    }),
  ],
};
