export type NonEmptyArray<Value> = [Value, ...Value[]];

/** Groups `values` by key. Keys and values keep their order. */
export function groupBy<Value, Key>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, NonEmptyArray<Value>> {
  const groups = new Map<Key, NonEmptyArray<Value>>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export function listGroups<Value>(
  values: Value[],
  getKey: (value: Value) => unknown,
): NonEmptyArray<Value>[] {
  return [...groupBy(values, getKey).values()];
}

/** Returns the values before the first one for which `isIncluded` returns false. */
export function takeWhile<Value>(
  values: Value[],
  isIncluded: (value: Value, index: number) => boolean,
): Value[] {
  const endIndex = values.findIndex((value, index) => !isIncluded(value, index));
  return endIndex === -1 ? values : values.slice(0, endIndex);
}

/** Adds the number of occurrences of each value to `counts`, and returns it. */
export function countValues<Value>(
  values: Value[],
  counts = new Map<Value, number>(),
): Map<Value, number> {
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

/** Splits `values` between each adjacent pair for which `isSameRun` returns false. */
export function splitIntoRuns<Value>(
  values: Value[],
  isSameRun: (previous: Value, next: Value) => boolean,
): NonEmptyArray<Value>[] {
  const runs: NonEmptyArray<Value>[] = [];
  values.forEach((value, index) => {
    const previous = values[index - 1];
    if (previous !== undefined && isSameRun(previous, value)) runs.at(-1)?.push(value);
    else runs.push([value]);
  });
  return runs;
}

/** Returns `groups` from largest to smallest. Groups of equal size keep their order. */
export function sortBySize<Group extends unknown[]>(groups: Iterable<Group>): Group[] {
  return [...groups].sort((first, second) => second.length - first.length);
}
