const INTEGER_FORMAT = new Intl.NumberFormat('en');

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** Returns "line" or "lines". `noun` must have a regular plural. */
export function inflectNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** Formats "1 line" or "1,200 lines". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${inflectNoun(count, noun)}`;
}
