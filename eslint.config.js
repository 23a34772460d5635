const { readdirSync } = require("node:fs");
const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const inSrc = (...folders) => folders.map((folder) => `./src/${folder}`);

/** Imports run one way: each target may not import from the folders listed with it. */
const zones = [
  { target: ["./index.ts", "./app", "./src"], from: ["./dev", "./test", "./tools", "./bench"] },
  { target: "./src", from: "./app" },
  { target: inSrc("hooks", "components"), from: inSrc("features") },
  { target: inSrc("study", "sync", "billing"), from: inSrc("features", "components", "hooks", "theme") },
  { target: inSrc("storage", "catalog"), from: inSrc("features", "components", "hooks", "study", "sync") },
  { target: "./src/rules", from: "./src", except: ["./rules"] },
  ...readdirSync(`${__dirname}/src/features`).map((feature) => ({
    target: `./src/features/${feature}`,
    from: "./src/features",
    except: [`./${feature}`],
  })),
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "ios", "android", "src/catalog/bundle", "test-results"]),
  expo,
  {
    files: ["**/*.ts", "**/*.tsx"],
    languageOptions: { parserOptions: { projectService: true } },
    settings: { "import/resolver": { typescript: { project: "./tsconfig.json" } } },
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  // `import()` would fetch in a browser; these files defer evaluation of code that is already bundled.
  { files: ["**/lazy-*.ts"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  // Playwright requires an object pattern as a fixture's first parameter, even an empty one.
  {
    files: ["test/e2e/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    // A browser would hide these faults; Hermes has none of them.
    files: ["index.ts", "app/**", "src/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: "MemberExpression[property.name='toSorted']", message: "Hermes has no toSorted." },
      ],
      "no-restricted-globals": [
        "error",
        "window",
        "document",
        "navigator",
        "location",
        "localStorage",
        "__DEV__",
      ],
    },
  },
  {
    files: ["src/rules/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "drizzle*"] }],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now" },
        { object: "Math", property: "random" },
      ],
    },
  },
]);
