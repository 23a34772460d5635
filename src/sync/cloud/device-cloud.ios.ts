import { CloudStorage, CloudStorageProvider, CloudStorageScope } from "react-native-cloud-storage";
import { iCloudMetadata } from "../../../modules/icloud-metadata";
import type { CloudFolder } from "./cloud-folder";
import { createICloudFolder } from "./icloud-folder";

export const deviceCloud: CloudFolder = createICloudFolder({
  disk: new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.AppData }),
  metadata: iCloudMetadata,
});
