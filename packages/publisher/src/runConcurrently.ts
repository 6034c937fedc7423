/** Calls `processValue` for each of `values`, with at most `concurrency` calls pending. */
export async function runConcurrently<Value>(
  values: Value[],
  concurrency: number,
  processValue: (value: Value) => Promise<void>,
): Promise<void> {
  const sharedIterator = values.values();
  const workers = Array.from({ length: concurrency }, async () => {
    for (const value of sharedIterator) await processValue(value);
  });
  await Promise.all(workers);
}
