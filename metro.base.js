const { getDefaultConfig } = require("expo/metro-config");

/** The configuration that the release and dev entries share. */
exports.createMetroConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // Inline requires evaluate each module on first use instead of at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
