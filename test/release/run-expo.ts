import { execFileSync } from "node:child_process";
import path from "node:path";

const OFFLINE_ENVIRONMENT = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs a locally installed Expo tool and returns its standard output. Throws on a nonzero exit code. */
export const runExpoTool = (tool: "expo" | "expo-modules-autolinking", args: string[]): string =>
  execFileSync(path.resolve("node_modules/.bin", tool), args, { env: OFFLINE_ENVIRONMENT, encoding: "utf8" });
