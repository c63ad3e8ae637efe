import { once } from "node:events";
import { createServer } from "node:net";
import { expect, it } from "vitest";
import { isPortInUse } from "../network";

it("reports a port as in use until its listener closes", async () => {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();

  expect(await isPortInUse(port)).toBe(true);
  await once(server.close(), "close");
  expect(await isPortInUse(port)).toBe(false);
});
