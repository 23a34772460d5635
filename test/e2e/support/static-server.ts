import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import serveHandler from "serve-handler";

/** Serves `directory` on a free loopback port. */
export async function startStaticServer(directory: string) {
  const server = createServer(
    (request, response) => void serveHandler(request, response, { public: directory }),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
