const { getDefaultConfig } = require("expo/metro-config");

// Without live bindings, exports are plain properties instead of getters, and default imports can be inlined.
// test/release/bundles.test.ts finds the import cycles and reassigned exports that this would break.
process.env.EXPO_UNSTABLE_LIVE_BINDINGS = "false";

/** The configuration that the release and dev entries share. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // Inline requires evaluate each module on first use instead of at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
