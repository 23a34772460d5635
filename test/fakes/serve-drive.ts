import { startDriveServer } from "./drive-server";

const PORT = 8090;

void startDriveServer({ port: PORT }).then(({ url }) =>
  console.log(`The loopback Drive server is at ${url}. Its files are kept in memory.`),
);
