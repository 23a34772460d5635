import assert from "node:assert/strict";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";
import { runExpoTool } from "./run-expo";

// Prebuild writes native projects and edits package.json, so it runs on a copy.
const projectDirectory = mkdtempSync(path.join(tmpdir(), "quarterpoint-prebuild-"));

const readGeneratedFile = (filePath: string) => readFileSync(path.join(projectDirectory, filePath), "utf8");

before(() => {
  for (const entry of ["app.json", "package.json", "index.ts", "assets", "modules"])
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  runExpoTool("expo", ["prebuild", projectDirectory, "--no-install"]);
});

after(() => rmSync(projectDirectory, { recursive: true }));

void test("the Android manifest disables backup", () => {
  assert.match(readGeneratedFile("android/app/src/main/AndroidManifest.xml"), /android:allowBackup="false"/);
});

void test("the Android manifest removes the advertising id permission", () => {
  assert.match(
    readGeneratedFile("android/app/src/main/AndroidManifest.xml"),
    /permission\.AD_ID" tools:node="remove"/,
  );
});

void test("the Android build lists Notifee's local Maven repository", () => {
  assert.match(readGeneratedFile("android/gradle.properties"), /extraMavenRepos=.*@notifee/);
});

void test("the iOS entitlements include iCloud documents", () => {
  assert.match(
    readGeneratedFile("ios/Quarterpoint/Quarterpoint.entitlements"),
    /<string>CloudDocuments<\/string>/,
  );
});

void test("the iOS privacy manifest declares no tracking", () => {
  assert.match(
    readGeneratedFile("ios/Quarterpoint/PrivacyInfo.xcprivacy"),
    /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
  );
});

void test("autolinking finds the local iCloud metadata module", () => {
  assert.match(
    runExpoTool("expo-modules-autolinking", ["resolve", "--platform", "apple", "--json"]),
    /ICloudMetadataModule/,
  );
});
