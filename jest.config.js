const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1" };

const native = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/native/**/*.test.ts?(x)"],
  moduleNameMapper,
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/native/support/native-modules.ts"],
  // These packages ship untranspiled modules or font files.
  transformIgnorePatterns: [
    "/node_modules/(?!(@?react-native|@?expo|@react-navigation|@notifee|katex|standard-navigation))",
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
