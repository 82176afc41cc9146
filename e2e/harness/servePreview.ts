import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";

import { PREVIEW_DIRECTORY } from "./buildPreview";

/** Serves the exported preview on a free loopback port. */
export async function servePreview() {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { dev: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
