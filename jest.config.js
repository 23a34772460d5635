const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1" };

const native = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/native/**/*.test.ts?(x)"],
  moduleNameMapper,
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  // These packages ship untranspiled modules.
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@notifee|d3-|internmap|standard-navigation))",
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "unit",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/unit/**/*.test.ts"],
      moduleNameMapper,
    },
    native("ios"),
    native("android"),
  ],
};
