import { groupBy, sortBySize, takeWhile } from '@forepeak/domain/collections';

import { describeFamily } from './describeFamily';
import { countItems, formatList, listEntries, MAX_NAME_LENGTH } from './nameLists';
import { isMetal, isWord, type Token } from './nameTokens';
import type { ParsedName } from './parseName';
import { findSharedWords, joinTokens, SHARED_FRACTION } from './sharedWords';
import { BAR_SHAPES, GROUP_MODIFIERS, METAL_STOCK_NOUNS, PRODUCT_NOUNS } from './vocabulary';

const MAX_PRODUCT_WORD_COUNT = 3;
const MIN_ATTRIBUTE_FRACTION = 0.7;
const MIN_ALPHABETICAL_WORD_COUNT = 8;
const MIN_ALPHABETICAL_FRACTION = 0.7;
const MAX_SECTION_SIZE = 100;
const FALLBACK_NAME = 'other items';

/** Returns "brass" for "BRASS SHEET", which is another product than "COPPER SHEET". */
function findStockMetal({ words, headWord }: ParsedName): Token | undefined {
  const isMetalStock =
    METAL_STOCK_NOUNS.has(headWord?.key ?? '') &&
    takeWhile(words, word => word !== headWord).every(word => word.kind !== 'noun') &&
    words[words.findIndex(word => word === headWord) + 1]?.kind !== 'noun';
  return isMetalStock ? words.find(isMetal) : undefined;
}

function getProductKey(name: ParsedName): string {
  return [findStockMetal(name)?.key, name.headWord?.key].join(' ');
}

/** Names items by their common head word and the shared words beside it: "life jacket". */
function describeProduct(names: ParsedName[]): string {
  const { sharedKeys, typicalName } = findSharedWords(names);
  const { tokens = [], headWord } = typicalName ?? {};
  const metal = typicalName && findStockMetal(typicalName);
  if (metal && headWord) {
    const shapes = tokens.filter(token => BAR_SHAPES.has(token.key) && sharedKeys.has(token.key));
    return joinTokens([metal, ...shapes, headWord]);
  }

  const headIndex = tokens.findIndex(token => token === headWord);
  const isShared = (token: Token): boolean =>
    isWord(token) && token.kind !== 'material' && sharedKeys.has(token.key);

  const countBefore = takeWhile(tokens.slice(0, headIndex).reverse(), isShared).length;
  // What follows a product noun is the rest of an inverted name, as in "KNIFE PUTTY".
  if (countBefore > 0 || PRODUCT_NOUNS.has(headWord?.key ?? '')) {
    const words = tokens.slice(headIndex - countBefore, headIndex + 1);
    return joinTokens(words.slice(-MAX_PRODUCT_WORD_COUNT));
  }

  const candidates = tokens.slice(headIndex, headIndex + MAX_PRODUCT_WORD_COUNT);
  return joinTokens(
    takeWhile(
      candidates,
      token => token === headWord || (token.kind === 'noun' && isShared(token)),
    ),
  );
}

/** Returns an attribute that most of `names` have, such as "frozen". */
function findCommonAttribute(names: ParsedName[]): Token | undefined {
  const attributes = names.flatMap(name =>
    [...new Set(name.words)].filter(
      word => word.kind === 'material' || GROUP_MODIFIERS.has(word.key),
    ),
  );
  const [mostFrequent = []] = sortBySize(groupBy(attributes, word => word.key).values());
  return mostFrequent.length >= names.length * MIN_ATTRIBUTE_FRACTION ? mostFrequent[0] : undefined;
}

function getFirstKey(name: ParsedName | undefined): string {
  return name?.words[0]?.key ?? '';
}

/** Names items that are mostly in alphabetical order, as medicines are: "aspirin to codeine". */
function describeAlphabeticalRange(names: ParsedName[]): string | undefined {
  // The search for the longest sorted sequence is quadratic, which is too slow for a category.
  if (names.length > MAX_SECTION_SIZE) return undefined;

  const groups = [...groupBy(names, getFirstKey).values()];
  const sortedSequences: ParsedName[][] = [];
  for (const [name] of groups) {
    const prefixes = sortedSequences.filter(
      sequence => getFirstKey(sequence.at(-1)) < getFirstKey(name),
    );
    sortedSequences.push([...(sortBySize(prefixes)[0] ?? []), name]);
  }

  const [longest = []] = sortBySize(sortedSequences);
  const minLength = Math.max(
    MIN_ALPHABETICAL_WORD_COUNT,
    groups.length * MIN_ALPHABETICAL_FRACTION,
  );
  if (longest.length < minLength) return undefined;
  return [longest[0], longest.at(-1)]
    .map(name =>
      joinTokens(name?.words.slice(0, 2).filter(word => !GROUP_MODIFIERS.has(word.key)) ?? []),
    )
    .join(' to ');
}

/** Names a group of items after what it mostly holds. The name starts in lower case. */
export function describeGroup(names: ParsedName[]): string {
  const namesWithWords = names.filter(name => name.headWord);
  const products = sortBySize(groupBy(namesWithWords, getProductKey).values());
  const [mainProduct] = products;
  if (!mainProduct) return FALLBACK_NAME;
  if (mainProduct.length >= names.length * SHARED_FRACTION) return describeFamily(mainProduct);

  const entries = listEntries(products, describeProduct, MAX_NAME_LENGTH);
  const isMostlyUnlisted = countItems(entries) < names.length / 2;
  const range = isMostlyUnlisted ? describeAlphabeticalRange(namesWithWords) : undefined;
  const text = range ?? formatList(entries, countItems(entries) === names.length);
  const attribute = findCommonAttribute(names);
  return attribute && !text.includes(attribute.text) ? `${text} (${attribute.text})` : text;
}
