import type { CloudFolder } from "./cloud-folder";
import { createDriveFolder } from "./drive-folder";
import { createGoogleTokens } from "./google-tokens.android";

export const deviceCloud: CloudFolder = createDriveFolder({
  fetch,
  baseUrl: "https://www.googleapis.com",
  tokens: createGoogleTokens(),
});
