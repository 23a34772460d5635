import type { CloudFolder } from "@/sync/cloud/cloud-folder";
import { getDevOptions, setDevOptions } from "./dev-options";
import { loadDriveClient } from "./lazy-modules";

const rejectWithoutServer = () => Promise.reject(new Error("The driveUrl dev option is empty."));

const UNAVAILABLE_CLOUD: CloudFolder = {
  service: "Google Drive",
  account: async () => null,
  list: rejectWithoutServer,
  read: rejectWithoutServer,
  write: rejectWithoutServer,
  remove: rejectWithoutServer,
};

/** The real Drive client, pointed at the loopback server, which takes an account name as its token. */
export function createDevCloud(): CloudFolder {
  const { driveUrl } = getDevOptions();
  if (!driveUrl) return UNAVAILABLE_CLOUD;
  const getToken = async () => getDevOptions().driveAccount;
  return loadDriveClient().createDriveFolder({
    fetch: (url, init) => fetch(url, init),
    baseUrl: driveUrl,
    tokens: {
      account: async () => (getDevOptions().isDriveConnected ? getToken() : null),
      async connect() {
        setDevOptions({ isDriveConnected: true });
        return true;
      },
      current: getToken,
      renew: getToken,
    },
  });
}
