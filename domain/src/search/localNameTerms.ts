import { getDocumentTerms } from './documentTerms';

/** Thai, Lao, Burmese, Khmer, kana, Han and Hangul, in which no space marks where a word starts. */
const UNSPACED_RUN =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30fa\u30fc-\u30ff\u3400-\u9fff\uac00-\ud7a3\uf900-\ufaff\uff66-\uff9f]+/g;

/** Returns each character with the next. The last stands alone, so that every character starts one. */
function listBigrams(run: string): string[] {
  // Joins half-width kana with their voicing marks.
  const text = run.normalize('NFKC');
  return Array.from(text, (_, index) => text.slice(index, index + 2));
}

export function hasUnspacedText(text: string): boolean {
  return text.search(UNSPACED_RUN) >= 0;
}

/** `紗手套` becomes `紗手 手套 套`. The lone character marks the end, where a name has its main noun. */
export function splitUnspacedName(name: string): string {
  return name.replace(UNSPACED_RUN, run => ` ${listBigrams(run).join(' ')} `);
}

export function getLocalNameTerms(localName: string): string[] {
  return getDocumentTerms(splitUnspacedName(localName));
}

/** Spells `query` in the terms of local names. Text in other scripts is unchanged. */
export function splitUnspacedText(query: string): string {
  return query.replace(UNSPACED_RUN, run => {
    const bigrams = listBigrams(run);
    return ` ${bigrams.slice(0, Math.max(1, bigrams.length - 1)).join(' ')} `;
  });
}
