const MAX_ENTRY_COUNT = 4;

/** Two lines of a list row on a small phone. */
export const MAX_NAME_LENGTH = 52;

export interface ListEntry {
  text: string;
  itemCount: number;
}

export function countItems(entries: ListEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.itemCount, 0);
}

/** Describes the first of `groups`, and as many of the next ones as fit in `maxLength`. */
export function listEntries<Group extends unknown[]>(
  groups: Group[],
  describeGroup: (group: Group) => string,
  maxLength: number,
): ListEntry[] {
  const entries: ListEntry[] = [];
  for (const group of groups.slice(0, MAX_ENTRY_COUNT)) {
    const text = describeGroup(group);
    const listText = [...entries.map(entry => entry.text), text].join(', ');
    if (entries.length > 0 && listText.length > maxLength) break;
    entries.push({ text, itemCount: group.length });
  }
  return entries;
}

/** Returns "a, b and c", or "a, b, c and more" for an incomplete list. */
export function formatList(entries: ListEntry[], isComplete: boolean): string {
  const texts = [...entries.map(entry => entry.text), ...(isComplete ? [] : ['more'])];
  return [texts.slice(0, -1).join(', '), texts.at(-1)].filter(Boolean).join(' and ');
}
