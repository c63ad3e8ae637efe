const TIME_SLICE_MS = 24;

/** Returns a function for a long task to await between steps. It yields to the event loop once per time slice. */
export function createYielder(onYield?: () => void): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart < TIME_SLICE_MS) return;
    onYield?.();
    await new Promise((resolve) => setTimeout(resolve));
    sliceStart = Date.now();
  };
}

const BATCH_SIZE = 100;

/** `Array.prototype.flatMap` that yields to the event loop once per time slice. */
export async function flatMapInSlices<Input, Output>(
  inputs: readonly Input[],
  transform: (input: Input) => Output | Output[],
  onYield?: () => void,
): Promise<Output[]> {
  const yieldIfDue = createYielder(onYield);
  const outputs: Output[] = [];
  function appendOutput(input: Input) {
    const output = transform(input);
    if (Array.isArray(output)) outputs.push(...output);
    else outputs.push(output);
  }
  for (let start = 0; start < inputs.length; start += BATCH_SIZE) {
    if (start > 0) await yieldIfDue();
    inputs.slice(start, start + BATCH_SIZE).forEach(appendOutput);
  }
  return outputs;
}
