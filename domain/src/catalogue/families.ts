import { type NonEmptyArray, splitIntoRuns } from '../collections';
import { isClothingSize } from '../search/clothingSizes';
import { getSizeUnit } from '../search/sizeUnits';
import type { ItemSummary, SearchMatch } from './types';

export type Run<Value> = NonEmptyArray<Value>;

export interface FamilyNames {
  /** The words that every name starts or ends with. May be empty. */
  sharedText: string;
  /** The remainder of each name, in the order of the names. Never empty. */
  differingTexts: string[];
  /** True if the names differ only in sizes or model numbers. */
  isOneProduct: boolean;
}

const MIN_GROUPED_SIZE_COUNT = 4;
const SIZE_WORD = /^(?:size|small|medium|large|dia|diam|no|[sml])$/;

/** The index keeps `t` as a word, since it also occurs in model names. */
function isUnitWord(word: string): boolean {
  const spelling = word.toLowerCase().replace(/[,.;)]+$/, '');
  return spelling === 't' || getSizeUnit(spelling) !== undefined;
}

/** Returns whether `word` continues the size in `part`: `size 9`, `10 mm`, `M8 x 40`, `1 1/2`. */
function continuesSize(part: string, word: string): boolean {
  if (part.toLowerCase() === 'size') return true;
  if (!/\d/.test(part)) return false;
  if (/^[x×](?:\d|$)/i.test(word) || / [x×]$/i.test(part)) return true;
  return /\d$/.test(part) && (isUnitWord(word) || /^\d+\/\d/.test(word));
}

/** Splits `name` at white space, except inside a size. */
function splitIntoParts(name: string): string[] {
  const parts: string[] = [];
  for (const word of name.trim().split(/\s+/)) {
    const lastPart = parts[parts.length - 1];
    parts.push(lastPart && continuesSize(lastPart, word) ? `${parts.pop()} ${word}` : word);
  }
  return parts;
}

/** Returns the letters of `name` outside its sizes. Sizes of one product have the same key. */
function getProductKey(name: string): string {
  return splitIntoParts(name.toLowerCase())
    .flatMap(part => part.split(/[,;:(]/))
    .filter(part => !/\d/.test(part))
    .flatMap(part => part.split(/[ -@]/))
    .filter(word => !SIZE_WORD.test(word) && !isClothingSize(word))
    .join('');
}

/** Counts the leading parts that all lists share, leaving at least one part in each list. */
function countSharedParts(partLists: string[][]): number {
  const getKey = (part = ''): string => part.toLowerCase().replace(/,$/, '');
  return (partLists[0] ?? []).findIndex((part, index) =>
    partLists.some(parts => index === parts.length - 1 || getKey(parts[index]) !== getKey(part)),
  );
}

function joinParts(parts: string[]): string {
  return parts.join(' ').replace(/(?<=.)[,;]$/, '');
}

/** Splits the names of a subsection or of a folded row into their shared words and the rest. */
export function splitFamilyNames(names: string[]): FamilyNames {
  const isOneProduct = new Set(names.map(getProductKey)).size === 1;
  if (new Set(names).size < 2) return { sharedText: '', differingTexts: names, isOneProduct };

  const partLists = names.map(splitIntoParts);
  const prefixLength = countSharedParts(partLists);
  const suffixLength = countSharedParts(
    partLists.map(parts => parts.slice(prefixLength).reverse()),
  );
  const sharedParts = (partLists[0] ?? []).filter(
    (_, index, parts) => index < prefixLength || index >= parts.length - suffixLength,
  );
  return {
    sharedText: joinParts(sharedParts),
    differingTexts: partLists.map(parts =>
      joinParts(parts.slice(prefixLength, parts.length - suffixLength)),
    ),
    isOneProduct,
  };
}

function groupConsecutive<Value>(values: Value[], getKey: (value: Value) => unknown): Run<Value>[] {
  const entries = values.map(value => ({ value, key: getKey(value) }));
  return splitIntoRuns(entries, (previous, next) => previous.key === next.key).map(
    ([first, ...others]) => [first.value, ...others.map(({ value }) => value)],
  );
}

/** Groups consecutive sizes of one product. The groups, concatenated, are `matches`. */
export function foldMatches(matches: SearchMatch[]): Run<SearchMatch>[] {
  return groupConsecutive(
    matches,
    ({ kind, familyId, name }) => `${kind} ${familyId} ${getProductKey(name)}`,
  );
}

/** Gives each product with several sizes a group, and keeps the items between those together. */
export function groupByProduct(items: ItemSummary[]): ItemSummary[][] {
  const products = groupConsecutive(items, ({ name }) => getProductKey(name));
  return groupConsecutive(products, sizes =>
    sizes.length >= MIN_GROUPED_SIZE_COUNT ? sizes[0].code : null,
  ).map(group => group.flat());
}

/** Makes each size's spaces and hyphens non-breaking, so that `1-1/2"` never wraps to `1/2"`. */
export function preventSizeBreaks(name: string): string {
  return splitIntoParts(name)
    .map(part => part.replace(/ /g, '\u00a0').replace(/-(?=\d)/g, '\u2011'))
    .join(' ');
}
