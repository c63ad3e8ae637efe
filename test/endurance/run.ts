import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";

const SCENARIOS: Record<string, { url: URL; timeoutMinutes: number }> = {
  failover: {
    url: new URL("failover.ts", import.meta.url),
    timeoutMinutes: 10,
  },
  fullDevice: {
    url: new URL("fullDevice.ts", import.meta.url),
    timeoutMinutes: 5,
  },
  fullMediaDisk: {
    url: new URL("fullMediaDisk.ts", import.meta.url),
    timeoutMinutes: 5,
  },
  parserInputs: {
    url: new URL("parserInputs.ts", import.meta.url),
    timeoutMinutes: 30,
  },
  routeInputs: {
    url: new URL("routeInputs.ts", import.meta.url),
    timeoutMinutes: 90,
  },
};

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    inputs: { type: "string", default: "100000" },
    seed: { type: "string", default: "1" },
  },
});
const allNames = Object.keys(SCENARIOS);
const names = positionals.length > 0 ? positionals : allNames;
const hasValidNumbers = [values.inputs, values.seed].every((text) =>
  /^[1-9]\d*$/.test(text),
);
if (!hasValidNumbers || names.some((name) => !allNames.includes(name))) {
  console.error(
    `Usage: npm run endurance -- [--inputs N] [--seed N] [${allNames.join(" | ")}]...`,
  );
  process.exit(2);
}

/** Uses a child process, so that the timeout also ends a synchronous hang. */
function runScenario(name: string): boolean {
  console.log(`\n${name}`);
  const { url, timeoutMinutes } = SCENARIOS[name]!;
  const { status, error } = spawnSync(
    process.execPath,
    ["--import", "tsx", fileURLToPath(url), values.inputs, values.seed],
    { stdio: "inherit", timeout: timeoutMinutes * 60_000 },
  );
  console.log(status === 0 ? "  passed" : `  FAILED ${error?.message ?? ""}`);
  return status === 0;
}

const passedCount = names.filter(runScenario).length;
console.log(`\n${passedCount} of ${names.length} scenarios passed`);
process.exitCode = passedCount === names.length ? 0 : 1;
