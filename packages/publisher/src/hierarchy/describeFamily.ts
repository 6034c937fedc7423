import { groupBy, sortBySize, takeWhile } from '@forepeak/domain/collections';

import { countItems, formatList, listEntries, type ListEntry, MAX_NAME_LENGTH } from './nameLists';
import { isAttribute, isWord, type Token } from './nameTokens';
import type { ParsedName } from './parseName';
import { findSharedWords, joinTokens, selectSharedTokens, SHARED_FRACTION } from './sharedWords';
import { PRODUCT_NOUNS } from './vocabulary';

const MAX_VARIANT_WORD_COUNT = 3;
const MIN_VARIANT_FRACTION = 0.06;
const COLLECTIVE_NOUNS = ['assembly', 'kit', 'set', 'unit'];

/** A comma precedes attributes ("bolt with nut, steel") and marks an inversion ("shackle, bow"). */
function isPhraseBoundary(token: Token, nextToken: Token, index: number): boolean {
  const isInversion =
    index === 0 &&
    PRODUCT_NOUNS.has(token.key) &&
    nextToken.kind === 'noun' &&
    !COLLECTIVE_NOUNS.includes(nextToken.key);
  return isInversion || (token.kind === 'noun' && isAttribute(nextToken));
}

function formatSharedTokens(tokens: Token[], headWord: Token | undefined): string {
  const headIndex = tokens.findIndex(token => token.key === headWord?.key);
  const lastFittingIndex = tokens.findLastIndex(
    (token, index) =>
      isWord(token) && joinTokens(tokens.slice(0, index + 1)).length <= MAX_NAME_LENGTH,
  );
  const keptTokens = tokens.slice(0, Math.max(0, headIndex, lastFittingIndex) + 1);
  return joinTokens(
    keptTokens.map((token, index) => {
      const nextToken = keptTokens[index + 1];
      const hasComma = index >= headIndex && nextToken && isPhraseBoundary(token, nextToken, index);
      return hasComma ? { ...token, text: `${token.text},` } : token;
    }),
  );
}

/** Returns the first adjacent words that are not shared: "gate" in "BRONZE GATE VALVE". */
function findVariantWords({ tokens }: ParsedName, sharedKeys: Set<string>): Token[] {
  const isVariantWord = (token: Token): boolean => isWord(token) && !sharedKeys.has(token.key);
  const startIndex = tokens.findIndex(isVariantWord);
  if (startIndex === -1) return [];

  const words = takeWhile(tokens.slice(startIndex), isVariantWord);
  const otherWords = words.filter(word => word.kind !== 'material');
  const precedesProduct = !tokens.slice(0, startIndex).some(isWord);
  return (precedesProduct && otherWords.length > 0 ? otherWords : words).slice(
    0,
    MAX_VARIANT_WORD_COUNT,
  );
}

function describeVariant(variants: [Token[], ...Token[][]]): string {
  const isShared = (word: Token, index: number): boolean =>
    variants.filter(words => words[index]?.key === word.key).length >=
    variants.length * SHARED_FRACTION;
  return joinTokens(takeWhile(variants[0], isShared));
}

function listVariants(
  names: ParsedName[],
  sharedKeys: Set<string>,
  maxLength: number,
  minFraction: number,
): ListEntry[] {
  const variants = names
    .map(name => findVariantWords(name, sharedKeys))
    .filter(words => words.length > 0);
  const groups = sortBySize(groupBy(variants, words => words[0]?.key).values());
  const frequentGroups = groups.filter(group => group.length >= names.length * minFraction);
  return listEntries(frequentGroups, describeVariant, maxLength);
}

/**
 * Names items that have one head word by their shared words and their main variants:
 * "globe and angle valve, bronze", "plain washer: steel and brass".
 */
export function describeFamily(names: ParsedName[]): string {
  const { sharedKeys, typicalName } = findSharedWords(names);
  if (!typicalName) return '';
  const familyName = formatSharedTokens(
    selectSharedTokens(typicalName, sharedKeys),
    typicalName.headWord,
  );

  // Every sign has its own text, so a few examples say more than "sign" alone.
  const needsExamples = /^signs?$/.test(familyName);
  const minFraction = needsExamples ? 0 : MIN_VARIANT_FRACTION;
  const variants = listVariants(
    names,
    sharedKeys,
    MAX_NAME_LENGTH - familyName.length,
    minFraction,
  );
  const areVariantsRare = countItems(variants) < names.length / 3;
  if (variants.length < 2 || (areVariantsRare && !needsExamples)) return familyName;

  const isComplete = countItems(variants) >= names.length * SHARED_FRACTION;
  const areVariantsFirst = names.every(name => !sharedKeys.has(name.words[0]?.key ?? ''));
  const variantList = formatList(variants, isComplete);
  return areVariantsFirst && isComplete
    ? `${variantList} ${familyName}`
    : `${familyName}: ${variantList}`;
}
