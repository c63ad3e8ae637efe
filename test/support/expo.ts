import { execFile } from "node:child_process";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

export const PROJECT_ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** By default, Metro uses one worker on a two-core machine. */
export const MAX_WORKERS_FLAG = `--max-workers=${availableParallelism()}`;

/** Runs the Expo CLI offline in `projectDirectory`. Rejects on a non-zero exit code. */
export function runExpo(
  args: string[],
  { projectDirectory = ".", env = {} } = {},
) {
  return promisify(execFile)("npx", ["expo", ...args], {
    cwd: join(PROJECT_ROOT, projectDirectory),
    env: {
      ...process.env,
      NODE_ENV: "production",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_DOTENV: "1",
      ...env,
    },
  });
}
