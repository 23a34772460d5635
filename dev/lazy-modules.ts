export const loadSampleStudent = (): typeof import("./sample-student") => require("./sample-student");

export const loadDriveClient = (): typeof import("@/sync/cloud/drive-folder") =>
  require("@/sync/cloud/drive-folder");
