import { getEditDistance } from '@forepeak/domain/search/editDistance';

import { isWord, type Token } from './nameTokens';

const MIN_WORD_LENGTH = 5;
const MIN_FREQUENCY_RATIO = 4;

interface WordUsage {
  count: number;
  nextKeys: Set<string>;
}

function collectUsages(names: Token[][]): Map<Token, WordUsage> {
  const usages = new Map<Token, WordUsage>();
  for (const tokens of names) {
    tokens.filter(isWord).forEach((word, index, words) => {
      if (word.key.length < MIN_WORD_LENGTH) return;
      const usage = usages.get(word) ?? { count: 0, nextKeys: new Set() };
      const nextWord = words[index + 1];
      usage.count += 1;
      if (nextWord) usage.nextKeys.add(nextWord.key);
      usages.set(word, usage);
    });
  }
  return usages;
}

/**
 * Maps a noun to a much more frequent word that is one edit away and precedes the same words, so
 * that "SHAKLE BOW" is grouped and named as "SHACKLE BOW". The items keep their own spelling.
 */
export function findCorrections(names: Token[][]): Map<Token, Token> {
  const usages = [...collectUsages(names)].sort(
    ([, first], [, second]) => second.count - first.count,
  );
  const frequentUsages = usages.filter(([, usage]) => usage.count >= MIN_FREQUENCY_RATIO);
  const corrections = new Map<Token, Token>();

  for (const [word, { count, nextKeys }] of usages) {
    if (word.kind !== 'noun' || nextKeys.size === 0) continue;
    const correction = frequentUsages.find(
      ([candidate, usage]) =>
        usage.count >= count * MIN_FREQUENCY_RATIO &&
        candidate.key[0] === word.key[0] &&
        getEditDistance(candidate.key, word.key, 1) === 1 &&
        [...nextKeys].every(key => usage.nextKeys.has(key)),
    );
    if (correction) corrections.set(word, correction[0]);
  }
  return corrections;
}
