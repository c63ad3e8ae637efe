import { fork } from "node:child_process";
import { once } from "node:events";
import type { Settings } from "../../server/settings";

/** Runs `entryUrl` in a child process, which must send its listening URL as its first message. */
export async function forkServer(
  entryUrl: URL,
  args: string[],
  wrapperCommand: string[] = [],
) {
  const [execPath, ...execArgv] = [
    ...wrapperCommand,
    process.execPath,
    "--import",
    "tsx",
  ];
  const child = fork(entryUrl, args, { execPath, execArgv });
  const exit = once(child, "exit");
  const [url] = await Promise.race([once(child, "message"), exit]);
  if (typeof url !== "string") {
    throw new Error(`${entryUrl} exited with code ${url}.`);
  }
  return {
    url,
    async killProcess() {
      child.kill("SIGKILL");
      await exit;
    },
  };
}

/** The real server in its own process, on a free loopback port. It sends no mail. */
export function startServerProcess(
  settings: Settings,
  wrapperCommand?: string[],
) {
  return forkServer(
    new URL("serverProcessEntry.ts", import.meta.url),
    [JSON.stringify({ ...settings, HOST: "127.0.0.1", PORT: 0 })],
    wrapperCommand,
  );
}
