import assert from "node:assert/strict";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";
import { evaluateBundle } from "./evaluate-bundle";
import { findReassignedExports } from "./reassigned-exports";
import { runExpoTool } from "./run-expo";

const SHARED_ADAPTERS = [
  "/src/billing/store-pass.ts",
  "/src/device/expo-document-sharing.ts",
  "/src/device/notifee-reminders.ts",
  "/src/device/NativeDateField.tsx",
  "/src/storage/expo-connection.ts",
];

const PLATFORMS = [
  {
    platform: "ios",
    cloudAdapter: "/src/sync/cloud/icloud-folder.ts",
    excludedPackage: "@react-native-google-signin",
  },
  {
    platform: "android",
    cloudAdapter: "/src/sync/cloud/drive-folder.ts",
    excludedPackage: "react-native-cloud-storage",
  },
];

const outputDirectory = mkdtempSync(path.join(tmpdir(), "quarterpoint-export-"));

function readBundleFile(platform: string, extension: ".js" | ".map"): string {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith(extension));
  assert.ok(fileName, `${bundleDirectory} has no ${extension} file.`);
  return readFileSync(path.join(bundleDirectory, fileName), "utf8");
}

/** Module paths in definition order. The source map lists the polyfills before the entry module. */
function listBundledModules(platform: string): string[] {
  const sources: string[] = JSON.parse(readBundleFile(platform, ".map")).sources;
  return sources.slice(sources.indexOf("/index.ts"));
}

// The Hermes compiler in node_modules does not run on Arm Linux, so the bundles are exported as JavaScript.
before(
  () =>
    void runExpoTool("expo", [
      "export",
      "-p",
      "ios",
      "-p",
      "android",
      "--no-bytecode",
      "--no-minify",
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ]),
);

after(() => rmSync(outputDirectory, { recursive: true }));

for (const { platform, cloudAdapter, excludedPackage } of PLATFORMS) {
  void test(`the ${platform} bundle contains the real adapters`, () => {
    const modules = listBundledModules(platform);
    assert.deepEqual(
      [...SHARED_ADAPTERS, cloudAdapter].filter((adapter) => !modules.includes(adapter)),
      [],
    );
  });

  void test(`the ${platform} bundle contains nothing from dev/, test/, tools/ or bench/`, () => {
    assert.deepEqual(
      listBundledModules(platform).filter((module) => /^\/(dev|test|tools|bench)\//.test(module)),
      [],
    );
  });

  void test(`the ${platform} bundle does not contain ${excludedPackage}`, () => {
    assert.deepEqual(
      listBundledModules(platform).filter((module) => module.includes(excludedPackage)),
      [],
    );
  });

  void test(`no module of the ${platform} bundle throws when it is evaluated`, () => {
    const { errors } = evaluateBundle(readBundleFile(platform, ".js"), listBundledModules(platform));
    assert.deepEqual(errors, []);
  });

  void test(`in the ${platform} bundle, only the fetch polyfill reads an export before it is assigned`, () => {
    const { unassignedReads } = evaluateBundle(readBundleFile(platform, ".js"), listBundledModules(platform));
    // The polyfill tests for an existing fetch, and installs itself because it reads undefined.
    assert.deepEqual(unassignedReads, [
      { path: "/node_modules/whatwg-fetch/dist/fetch.umd.js", exportName: "fetch" },
    ]);
  });

  void test(`the ${platform} bundle reassigns no export that the app uses`, () => {
    // Only expo-iap's Onside marketplace check assigns installedFromOnside, and the app never calls it.
    assert.deepEqual(findReassignedExports(readBundleFile(platform, ".js")), ["installedFromOnside"]);
  });
}

void test("evaluateBundle reports an export that an import cycle reads before it is assigned", () => {
  const bundle = `
    __d((global, require, importDefault, importAll, module, exports) => { exports.first = require(1).second; }, 0, []);
    __d((global, require, importDefault, importAll, module, exports) => { exports.second = require(0).first; }, 1, []);`;
  assert.deepEqual(evaluateBundle(bundle, ["a.js", "b.js"]).unassignedReads, [
    { path: "b.js", exportName: "first" },
  ]);
});
