/** Longer text is prose or data of another kind, not an item. */
export const MAX_LINE_LENGTH = 1000;

/** Returns the lines that are not blank. Unlike `split`, it takes no memory for the blank ones. */
export function listFilledLines(text: string): { rowNumber: number; lineText: string }[] {
  const lines = [];
  let rowNumber = 1;
  for (const [part] of text.replace(/\r\n?/g, '\n').matchAll(/\n+|[^\n]+/g)) {
    if (part.startsWith('\n')) rowNumber += part.length;
    else if (part.trim() !== '') lines.push({ rowNumber, lineText: part.trim() });
  }
  return lines;
}
