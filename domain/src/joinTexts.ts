/** Joins the distinct texts that are not empty. */
export function joinTexts(texts: string[]): string {
  return [...new Set(texts)].filter(text => text !== '').join('; ');
}
