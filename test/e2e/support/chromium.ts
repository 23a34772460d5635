import { execFileSync } from "node:child_process";

export const findChromium = (): string =>
  process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
