import { takeWhile } from '@forepeak/domain/collections';

import { isWord, type Token } from './nameTokens';
import { DOMINANT_NOUNS, PRODUCT_NOUNS, SECONDARY_NOUNS } from './vocabulary';

export interface ParsedName {
  tokens: Token[];
  /** The distinct keys of `tokens`. */
  keys: string[];
  /** The nouns and attributes among `tokens`. */
  words: Token[];
  /** The word that says what the item is. Undefined if the name has no word. */
  headWord: Token | undefined;
}

const HEAD_WORD_SEARCH_LENGTH = 7;

/** Returns the first of `nouns` in `tokens`, or the last of a compound such as "HAMMER HANDLE". */
function findNoun(tokens: Token[], nouns: ReadonlySet<string>): Token | undefined {
  return tokens.find(
    (token, index) => nouns.has(token.key) && !nouns.has(tokens[index + 1]?.key ?? ''),
  );
}

function findHeadWord(tokens: Token[]): Token | undefined {
  const subject = takeWhile(
    tokens.slice(0, HEAD_WORD_SEARCH_LENGTH),
    token => token.kind !== 'preposition',
  );
  const dominantNoun = subject.find(
    (token, index) =>
      DOMINANT_NOUNS.has(token.key) && !PRODUCT_NOUNS.has(subject[index + 1]?.key ?? ''),
  );
  if (dominantNoun) return dominantNoun;

  const firstClause = takeWhile(subject, token => !',;:('.includes(token.key));
  for (const candidates of [firstClause, subject]) {
    const headWord =
      findNoun(candidates, PRODUCT_NOUNS) ??
      findNoun(candidates, SECONDARY_NOUNS) ??
      candidates.find(token => token.kind === 'noun');
    if (headWord) return headWord;
  }
  return tokens.find(token => token.kind === 'material') ?? tokens.find(isWord);
}

export function parseName(tokens: Token[]): ParsedName {
  const keys = [...new Set(tokens.map(token => token.key))];
  return { tokens, keys, words: tokens.filter(isWord), headWord: findHeadWord(tokens) };
}
