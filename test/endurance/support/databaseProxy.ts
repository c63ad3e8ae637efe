import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { pipeline } from "node:stream";
import { Client } from "pg";

/** A loopback TCP proxy in front of the database at `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user, password, database } = new Client(databaseUrl);
  const target = host.startsWith("/")
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets = new Set<Socket>();
  let isAccepting = true;

  const server = createServer({ noDelay: true }, (socket) => {
    if (!isAccepting) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const proxyPort = (server.address() as AddressInfo).port;
  const url = new URL(`postgres://127.0.0.1:${proxyPort}/${database}`);
  url.username = encodeURIComponent(user ?? "");
  url.password = encodeURIComponent(password ?? "");

  return {
    url: url.href,
    /** Resets every connection and refuses new ones. Returns how many were open. */
    cutConnections(): number {
      isAccepting = false;
      for (const socket of sockets) socket.resetAndDestroy();
      return sockets.size;
    },
    acceptConnections() {
      isAccepting = true;
    },
    stopProxy: () => server.close(),
  };
}
