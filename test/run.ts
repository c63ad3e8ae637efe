// Runs the unit, phone and browser tests in sequence and prints their combined counts.
import { spawnSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";
import { launchOptions } from "./support/chromium";
import { createEmptyDatabase } from "./support/database";

const REPORT_PATH = "test-results/report.json";

function countJestResults(report) {
  return { passed: report.numPassedTests, failed: report.numFailedTests };
}

function countPlaywrightResults({ stats }) {
  return { passed: stats.expected, failed: stats.unexpected };
}

const RUNNERS = [
  {
    command: [
      "vitest",
      "run",
      "--reporter=default",
      "--reporter=json",
      `--outputFile=${REPORT_PATH}`,
    ],
    countResults: countJestResults,
  },
  {
    command: ["jest", "--json", `--outputFile=${REPORT_PATH}`],
    countResults: countJestResults,
  },
  {
    command: ["playwright", "test", "--reporter=list,json"],
    countResults: countPlaywrightResults,
  },
];

/** Throws if Chromium is missing or PostgreSQL is unreachable. */
async function checkPrerequisites() {
  launchOptions();
  const database = await createEmptyDatabase();
  await database.drop();
}

function runTests({ command, countResults }) {
  rmSync(REPORT_PATH, { force: true });
  const { status } = spawnSync("npx", command, {
    stdio: "inherit",
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_PATH },
  });
  const { passed, failed } = existsSync(REPORT_PATH)
    ? countResults(JSON.parse(readFileSync(REPORT_PATH, "utf8")))
    : { passed: 0, failed: 0 };
  // A runner that fails outside a test counts as one failure.
  return { passed, failed: status === 0 ? failed : Math.max(failed, 1) };
}

await checkPrerequisites().catch((error) => {
  console.error(error.message);
  process.exit(1);
});

mkdirSync("test-results", { recursive: true });
let passedCount = 0;
let failedCount = 0;
for (const runner of RUNNERS) {
  const { passed, failed } = runTests(runner);
  passedCount += passed;
  failedCount += failed;
}
console.log(`\n${passedCount} passed, ${failedCount} failed`);
process.exitCode = failedCount > 0 ? 1 : 0;
