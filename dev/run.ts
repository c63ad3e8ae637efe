import "./loadEnv";
import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { findLanAddress, isPortInUse } from "./network";
import { buildLookupStandIn } from "./standIns/lookup";

const APP_PORT = 8081;
const SERVER_PORT = 4000;
const ROOT_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));

const runningChildren = new Set<ChildProcess>();
let isShuttingDown = false;

async function shutDown(exitCode: number) {
  if (isShuttingDown) return;
  isShuttingDown = true;
  const exits = [...runningChildren].map((child) => once(child, "exit"));
  for (const child of runningChildren) child.kill();
  await Promise.all(exits);
  process.exit(exitCode);
}

function trackChild<Child extends ChildProcess>(child: Child): Child {
  runningChildren.add(child);
  child.once("exit", () => runningChildren.delete(child));
  return child;
}

/** Resolves to false when the server exits before it listens. It prints the reason itself. */
function startServer(host: string): Promise<boolean> {
  const server = trackChild(
    spawn(process.execPath, ["--import", "tsx", "dev/server/main.ts"], {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, HOST: host, PORT: String(SERVER_PORT) },
      stdio: ["ignore", "pipe", "inherit"],
    }),
  );
  server.stdout.pipe(process.stdout);
  return new Promise((resolve) => {
    server.once("exit", () => resolve(false));
    server.stdout.on("data", (output: Buffer) => {
      if (!output.includes("server is at")) return;
      server.once("exit", (exitCode) => shutDown(exitCode ?? 1));
      resolve(true);
    });
  });
}

async function startLookupStandIn(host: string) {
  const standIn = await buildLookupStandIn();
  const url = await standIn.listen({ host, port: SERVER_PORT });
  console.log(`Sample lookups are at ${url}. Accounts, sync and news are off.`);
}

function startApp(lanAddress: string | undefined) {
  const hostname = lanAddress ?? "localhost";
  const args = [
    createRequire(import.meta.url).resolve("expo/bin/cli"),
    ...["start", "dev", "--dev-client", "--scheme", "rafta"],
    ...["--port", String(APP_PORT), lanAddress ? "--lan" : "--localhost"],
  ];
  const env = {
    ...process.env,
    // Metro does not watch files when CI is set.
    CI: undefined,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    // Prevents the download of React Native DevTools.
    EXPO_UNSTABLE_HEADLESS: "1",
    EXPO_PUBLIC_API_URL: `http://${hostname}:${SERVER_PORT}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
  };
  trackChild(
    spawn(process.execPath, args, {
      cwd: ROOT_DIRECTORY,
      env,
      stdio: "inherit",
    }),
  ).once("exit", (exitCode) => shutDown(exitCode ?? 0));
  console.log(
    `Rafta is starting at http://localhost:${APP_PORT} (the first page load builds it, which can take a minute)`,
  );
  if (lanAddress) {
    console.log(
      `A phone's development build opens http://${lanAddress}:${APP_PORT}`,
    );
  }
}

function requireLanAddress(): string {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress();
  if (!address) {
    throw new Error(
      "--lan needs a network. Connect to the phone's Wi-Fi first.",
    );
  }
  return address;
}

try {
  const { values } = parseArgs({ options: { lan: { type: "boolean" } } });
  const lanAddress = values.lan ? requireLanAddress() : undefined;
  for (const port of [APP_PORT, SERVER_PORT]) {
    if (await isPortInUse(port)) {
      throw new Error(
        `Port ${port} is in use. Stop the program that listens on it.`,
      );
    }
  }
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => shutDown(0));
  }

  const host = lanAddress ? "0.0.0.0" : "127.0.0.1";
  const isServerListening = await startServer(host);
  if (!isShuttingDown) {
    if (!isServerListening) await startLookupStandIn(host);
    startApp(lanAddress);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  await shutDown(1);
}
