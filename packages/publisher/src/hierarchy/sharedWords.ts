import { countValues } from '@forepeak/domain/collections';

import { isWord, type Token } from './nameTokens';
import type { ParsedName } from './parseName';

/** The share of a group's items that must have a word before the group is named with it. */
export const SHARED_FRACTION = 0.85;

interface SharedWords {
  /** The keys of the shared tokens, of every kind. */
  sharedKeys: Set<string>;
  /** The names that have the most of those tokens. */
  typicalNames: ParsedName[];
  /** One of `typicalNames`, which gives the word order. */
  typicalName: ParsedName | undefined;
}

export function findSharedWords(names: ParsedName[]): SharedWords {
  const keyCounts = new Map<string, number>();
  for (const name of names) countValues(name.keys, keyCounts);
  const sharedKeys = new Set(
    [...keyCounts]
      .filter(([, count]) => count >= names.length * SHARED_FRACTION)
      .map(([key]) => key),
  );
  const sharedCounts = names.map(name => name.keys.filter(key => sharedKeys.has(key)).length);
  const maxSharedCount = sharedCounts.reduce((maximum, count) => Math.max(maximum, count), 0);
  const typicalNames = names.filter((_, index) => sharedCounts[index] === maxSharedCount);
  return { sharedKeys, typicalNames, typicalName: typicalNames[0] };
}

export function joinTokens(tokens: Token[]): string {
  return tokens
    .map(token => token.text)
    .join(' ')
    .replaceAll(' / ', '/');
}

/** Returns the shared words of a name, with the prepositions and conjunctions that link them. */
export function selectSharedTokens({ tokens }: ParsedName, sharedKeys: Set<string>): Token[] {
  const isSharedWord = (token: Token | undefined): boolean =>
    token !== undefined && isWord(token) && sharedKeys.has(token.key);
  const selectedTokens: Token[] = [];
  let link: Token | undefined;

  tokens.forEach((token, index) => {
    const joinsSharedWords = isSharedWord(tokens[index - 1]) && isSharedWord(tokens[index + 1]);
    if (token.kind === 'preposition' || (token.kind === 'conjunction' && joinsSharedWords))
      link = token;
    if (!isSharedWord(token) || selectedTokens.some(({ key }) => key === token.key)) return;

    if (link && selectedTokens.length > 0) {
      // "With nut" and "without nut" share the noun, but it describes neither.
      if (link.kind === 'preposition' && !sharedKeys.has(link.key)) return;
      selectedTokens.push(link);
    }
    selectedTokens.push(token);
    link = undefined;
  });
  return selectedTokens;
}
