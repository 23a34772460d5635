import assert from "node:assert/strict";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";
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

function listBundledModules(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), "utf8")).sources);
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
}
