import { inspect } from "node:util";
import fc from "fast-check";

const [inputCount, seed] = process.argv.slice(2).map(Number) as [
  number,
  number,
];
const BATCH_SIZE = 1000;
const MAX_REPORTED_FAILURES = 3;
const INPUT_TIMEOUT_MS = 5000;

const FRAGMENTS = [
  ...`0123456789.,;:-–/\\"'#%&=+@{}[]()<>$₺€¥Xxeİıß½１٣進 \t\r\n\0\u00a0\u200b\ufeff`,
  ...["\ud800", "😀", "..", "00", "9".repeat(20), "TL", "USD", "ISBN", "May"],
  ...["Şubat", "NaN", "null", "constructor", "__proto__", "toString"],
];

const fragmentArbitrary = fc.oneof(
  { weight: 30, arbitrary: fc.constantFrom("", ...FRAGMENTS) },
  { weight: 4, arbitrary: fc.string({ unit: "binary", maxLength: 3 }) },
  {
    weight: 1,
    arbitrary: fc.constantFrom(...FRAGMENTS).map((text) => text.repeat(3000)),
  },
);

/** Generates `examples` with up to four random splices, and sometimes unrelated text. */
export function mutateText(examples: string[]): fc.Arbitrary<string> {
  const spliceArbitrary = fc.tuple(fc.nat(), fc.nat(3), fragmentArbitrary);
  return fc
    .tuple(
      fc.oneof(
        { weight: 9, arbitrary: fc.constantFrom(...examples) },
        { weight: 1, arbitrary: fc.constant("") },
      ),
      fc.array(spliceArbitrary, { minLength: 1, maxLength: 4 }),
    )
    .map(([example, splices]) =>
      splices.reduce((text, [position, deleteCount, fragment]) => {
        const index = position % (text.length + 1);
        return (
          text.slice(0, index) + fragment + text.slice(index + deleteCount)
        );
      }, example),
    );
}

const wrongValueArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, true, "", [], {}),
  fc.constantFrom(0, -1, 0.5, 2 ** 31, 2 ** 47, 2 ** 53 - 1, 1e308),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Generates `example` with one value, at any depth, mutated or replaced. */
export function mutateValue(example: unknown): fc.Arbitrary<unknown> {
  if (typeof example === "string") {
    return fc.oneof(mutateText([example]), wrongValueArbitrary);
  }
  const mutations = Object.entries(example ?? {}).map(([key, value]) => ({
    weight: 5,
    arbitrary: mutateValue(value).map((mutatedValue) =>
      Object.assign(structuredClone(example!), { [key]: mutatedValue }),
    ),
  }));
  return fc.oneof({ weight: 1, arbitrary: wrongValueArbitrary }, ...mutations);
}

/** `checkInput` returns the name of the outcome, and throws if it is neither a value nor a clear refusal. */
export async function fuzzTarget<Input>(
  name: string,
  arbitrary: fc.Arbitrary<Input>,
  checkInput: (input: Input) => string | Promise<string>,
) {
  const countsByOutcome: Record<string, number> = {};
  let failureCount = 0;
  let slowestMs = 0;

  async function runInput(input: Input) {
    const startTime = performance.now();
    try {
      const outcome = await checkInput(input);
      const elapsedMs = performance.now() - startTime;
      slowestMs = Math.max(slowestMs, elapsedMs);
      if (elapsedMs > INPUT_TIMEOUT_MS)
        throw new Error(`Took ${elapsedMs} ms.`);
      countsByOutcome[outcome] = (countsByOutcome[outcome] ?? 0) + 1;
    } catch (error) {
      process.exitCode = 1;
      failureCount += 1;
      if (failureCount > MAX_REPORTED_FAILURES) return;
      console.error(inspect({ name, input, error }, { maxStringLength: 1500 }));
    }
  }

  for (let offset = 0; offset < inputCount; offset += BATCH_SIZE) {
    const inputs = fc.sample(arbitrary, {
      seed: seed + offset,
      numRuns: Math.min(BATCH_SIZE, inputCount - offset),
      unbiased: true,
    });
    for (const input of inputs) await runInput(input);
  }
  console.log(
    `  ${name}: ${failureCount} failures in ${inputCount} inputs, slowest ${Math.ceil(slowestMs)} ms, ${JSON.stringify(countsByOutcome)}`,
  );
}
