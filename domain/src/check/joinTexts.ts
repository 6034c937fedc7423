/** Joins the distinct texts that are not empty. */
export function joinTexts(texts: string[]): string {
  return texts.filter((text, index) => text !== '' && texts.indexOf(text) === index).join('; ');
}
