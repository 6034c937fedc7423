/** Formats `count` with `noun`, whose plural must end in "s": "1 row", "1,200 rows". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
