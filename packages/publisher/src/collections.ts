/** Groups `values` by key. Keys and values keep their order. */
export function groupBy<Value, Key>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** Counts each distinct value, in order of first occurrence. */
export function countValues<Value>(values: Iterable<Value>): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

/** Splits `values` between each pair of neighbours for which `isSameRun` returns false. */
export function splitIntoRuns<Value>(
  values: Value[],
  isSameRun: (previous: Value, next: Value) => boolean,
): Value[][] {
  const runs: Value[][] = [];
  values.forEach((value, index) => {
    const previous = values[index - 1];
    if (previous !== undefined && isSameRun(previous, value)) runs.at(-1)?.push(value);
    else runs.push([value]);
  });
  return runs;
}
