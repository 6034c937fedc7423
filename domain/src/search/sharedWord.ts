import { normalizeText } from './normalizeText';
import { parseQuery } from './queryTerms';
import { scanTokens } from './scanTokens';
import { isStopWord, listInflections } from './words';

function listContentWords(text: string): string[] {
  return parseQuery(scanTokens(normalizeText(text)))
    .words.map(word => word.text)
    .filter(word => word.length > 1 && !isStopWord(word));
}

/** Returns whether the texts have a word in common, ignoring stop words, sizes and plurals. */
export function hasSharedWord(firstText: string, secondText: string): boolean {
  const firstWords = new Set(listContentWords(firstText));
  return listContentWords(secondText).some(word =>
    listInflections(word).some(form => firstWords.has(form)),
  );
}
