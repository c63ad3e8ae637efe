import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";

const TIMEOUT_MINUTES_BY_SCENARIO: Record<string, number> = {
  failover: 10,
  fullDevice: 5,
  fullMediaDisk: 5,
  parserInputs: 30,
  routeInputs: 60,
};

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    inputs: { type: "string", default: "100000" },
    seed: { type: "string", default: "1" },
  },
});
const allNames = Object.keys(TIMEOUT_MINUTES_BY_SCENARIO);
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
  const path = fileURLToPath(new URL(`${name}.ts`, import.meta.url));
  const { status, error } = spawnSync(
    process.execPath,
    ["--import", "tsx", path, values.inputs, values.seed],
    { stdio: "inherit", timeout: TIMEOUT_MINUTES_BY_SCENARIO[name]! * 60_000 },
  );
  console.log(status === 0 ? "  passed" : `  FAILED ${error?.message ?? ""}`);
  return status === 0;
}

const passedCount = names.filter(runScenario).length;
console.log(`\n${passedCount} of ${names.length} scenarios passed`);
process.exitCode = passedCount === names.length ? 0 : 1;
