// Exports the production iOS and Android bundles, and fails if either includes dev or test code.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { MAX_WORKERS_FLAG, PROJECT_ROOT, runExpo } from "../support/expo";

const OUTPUT_DIRECTORY = join(PROJECT_ROOT, ".cache/release");
const NON_SHIPPING_PATH = /^\/(dev|test|bench|server)\/|\/__tests__\//;

function listBundledSources(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) =>
        JSON.parse(readFileSync(join(directory, fileName), "utf8")).sources,
    );
}

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler =
  process.platform !== "linux" || process.arch === "x64";
await runExpo(
  [
    "export",
    MAX_WORKERS_FLAG,
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
    ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
  ],
  { env: { EXPO_PUBLIC_API_URL: "https://rafta.example" } },
);

for (const platform of ["ios", "android"]) {
  const sources = listBundledSources(platform);
  assert(
    sources.includes("/src/startApp.tsx"),
    `The ${platform} source map does not list /src/startApp.tsx.`,
  );
  const nonShippingSources = sources.filter((path) =>
    NON_SHIPPING_PATH.test(path),
  );
  assert.deepEqual(nonShippingSources, []);
  console.log(
    `The ${platform} bundle has ${sources.length} modules, none from dev/ or test/.`,
  );
}
