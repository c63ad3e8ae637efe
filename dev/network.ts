import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";

/** macOS lets a specific and a wildcard address share a port, so each is tried. */
const BIND_ADDRESSES = ["127.0.0.1", "::1", "0.0.0.0"];

export async function isPortInUse(port: number): Promise<boolean> {
  for (const host of BIND_ADDRESSES) {
    const server = createServer();
    try {
      await once(server.listen(port, host), "listening");
      await once(server.close(), "close");
    } catch (error) {
      // Any other error means that this machine lacks the address family.
      if ((error as NodeJS.ErrnoException).code === "EADDRINUSE") return true;
    }
  }
  return false;
}

/** The first IPv4 address that is not loopback. */
export function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
}
