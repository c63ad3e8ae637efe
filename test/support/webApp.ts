import { spawn } from "node:child_process";
import { once } from "node:events";
import { appendFileSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer, request } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import sirv from "sirv";
import { createEmptyDatabase } from "./database";
import { MAX_WORKERS_FLAG, PROJECT_ROOT, runExpo } from "./expo";

const BUILD_DIRECTORY = join(PROJECT_ROOT, ".cache/web");

/** The build calls its own origin here, so that one build serves any port. */
const API_PATH = "/api";

/** A release web export of the dev entry. */
export async function exportWebApp() {
  await runExpo(
    [
      "export",
      MAX_WORKERS_FLAG,
      "--platform",
      "web",
      "--output-dir",
      BUILD_DIRECTORY,
    ],
    {
      projectDirectory: "dev",
      env: { EXPO_PUBLIC_API_URL: API_PATH },
    },
  );
}

async function startDevServer(env: Record<string, string>, logFile: string) {
  const child = spawn(
    process.execPath,
    ["--import", "tsx", "dev/server/main.ts"],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, ...env, HOST: "127.0.0.1", PORT: "0" },
      stdio: ["ignore", "pipe", "inherit"],
    },
  );
  const exited = once(child, "exit");
  const url = await new Promise<string>((resolve, reject) => {
    void exited.then(() => reject(new Error("The dev server did not start.")));
    child.stdout.on("data", (chunk) => {
      appendFileSync(logFile, chunk);
      const address = /server is at (http\S+)/.exec(String(chunk))?.[1];
      if (address) resolve(address);
    });
  });
  return { url, stop: () => (child.kill(), exited) };
}

/** Serves the export on a free port, in front of the real server with a database of its own. */
export async function serveWebApp() {
  const database = await createEmptyDatabase();
  const scratch = await mkdtemp(join(tmpdir(), "rafta-web-"));
  const serverLog = join(scratch, "server.log");
  const api = await startDevServer(
    { DATABASE_URL: database.url, MEDIA_DIR: join(scratch, "media") },
    serverLog,
  );

  const files = sirv(BUILD_DIRECTORY, {
    single: true,
    dotfiles: true,
    maxAge: 3600,
  });
  const site = createServer((incoming, reply) => {
    const { url = "", method, headers } = incoming;
    if (url === "/blank")
      return reply
        .setHeader("content-type", "text/html")
        .end("<!doctype html>");
    if (!url.startsWith(`${API_PATH}/`)) return files(incoming, reply);
    const onward = request(
      api.url + url.slice(API_PATH.length),
      { method, headers },
      (answer) =>
        answer.pipe(reply.writeHead(answer.statusCode ?? 502, answer.headers)),
    );
    incoming.pipe(onward.on("error", () => reply.destroy()));
  });
  await once(site.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(site.address() as AddressInfo).port}`,
    apiUrl: api.url,
    databaseUrl: database.url,
    serverLog,
    async close() {
      site.close().closeAllConnections();
      await api.stop();
      await database.drop();
      await rm(scratch, { recursive: true, force: true });
    },
  };
}
