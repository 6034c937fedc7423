import { LABELLED_CODE } from '../codes';
import { MAX_TEXT_LENGTHS } from '../requisition/schema';
import { CLOTHING_SIZES, createClothingClauses } from '../search/clothingSizes';
import { getEditDistance } from '../search/editDistance';
import { normalizeText } from '../search/normalizeText';
import { parseQuery } from '../search/queryTerms';
import { scanTokens, type Token } from '../search/scanTokens';
import type { Size } from '../search/sizes';
import { convertSize } from '../search/sizeValues';
import { findSynonyms } from '../search/synonymLookup';
import { isStopWord, listInflections } from '../search/words';

/** A word or size of a description. */
export interface Term {
  kind: 'word' | 'size';
  /** In lower case. */
  text: string;
  /** The units that a size is written in or converts to. */
  units: string[];
  /** A name has the term if it has every key of one spelling. See `getNameKeys`. */
  spellings: string[][];
}

/** Shorter words that differ in one letter are often other products: `gasket`, `basket`. */
const MIN_MISSPELLED_LENGTH = 7;

/** These name a property and not its value. */
export const LABELS = new Set('size type color colour model length width capacity'.split(' '));

/** `2XL` and `LLL` become `xxl`. */
function normalizeClothingSize(size: string): string {
  return createClothingClauses(size)[0]?.alternatives[0]?.terms.join('') ?? size;
}

export function isClothingTerm({ text }: Term): boolean {
  return /^(?:x*[sl]|m)$/.test(text);
}

export function scanDescription(text: string): Token[] {
  const normalizedText = normalizeText(
    text.slice(0, MAX_TEXT_LENGTHS.description).replace(LABELLED_CODE, ''),
  );
  return scanTokens(normalizedText.replace(CLOTHING_SIZES, normalizeClothingSize));
}

/** `4.0` is `4`, and `1.200` may be `1200`. */
function listNumberTexts({ text, variants }: Token): string[] {
  const groupedTexts = /^[1-9]\.\d{3}$/.test(text) ? [text.replace('.', '')] : [];
  return [text, ...variants, ...groupedTexts].map(numberText =>
    String(Number(numberText) || numberText),
  );
}

function createSizeTerm(size: Size, words: string[]): Term {
  const { number, label, unit, suffix } = size;
  const conversions = convertSize(size, words);
  const keys = [
    ...listNumberTexts(number).flatMap(text =>
      unit ? [`${text} ${unit}`, `${text} unitless`] : text,
    ),
    ...conversions.map(conversion => conversion.join(' ')),
  ];
  return {
    kind: 'size',
    text: `${label?.text ?? ''}${number.text}${unit ? suffix?.text : ''}`,
    units: unit ? [unit, ...conversions.map(([, convertedUnit]) => convertedUnit)] : [],
    spellings: keys.map(key => [key]),
  };
}

function createWordTerms(words: string[]): Term[] {
  const inflections = words.map(listInflections);
  const terms = inflections.map((forms, index): Term => ({
    kind: 'word',
    text: words[index] ?? '',
    units: [],
    spellings: forms.map(form => [form]),
  }));
  const addSpellings = (index: number, wordCount: number, spellings: string[][]): void =>
    terms.slice(index, index + wordCount).forEach(term => term.spellings.push(...spellings));

  words.forEach((word, index) => {
    for (const { phrase, synonyms } of findSynonyms(inflections.slice(index))) {
      addSpellings(index, phrase.length, synonyms);
    }
    // `saw dust` is also `sawdust`.
    addSpellings(index, 2, inflections[index + 1]?.map(form => [word + form]) ?? []);
  });
  return terms.filter(term => !isStopWord(term.text) && !LABELS.has(term.text));
}

export function parseTerms(description: string): Term[] {
  const { words, sizes } = parseQuery(scanDescription(description));
  const texts = words.map(word => word.text);
  return [...createWordTerms(texts), ...sizes.map(size => createSizeTerm(size, texts))];
}

/** Returns a name's words, each two adjacent words as one, and each number with and without its unit. */
function getNameKeys(name: string): Set<string> {
  const { words, sizes } = parseQuery(scanDescription(name));
  const keys = new Set<string>();
  words.forEach(({ text }, index) => keys.add(text).add(text + (words[index + 1]?.text ?? '')));
  for (const { number, label, unit } of sizes) {
    if (label) keys.add(label.text);
    for (const text of listNumberTexts(number)) keys.add(text).add(`${text} ${unit ?? 'unitless'}`);
  }
  return keys;
}

function hasTerm(keys: Set<string>, { kind, text, spellings }: Term): boolean {
  if (spellings.some(spelling => spelling.every(key => keys.has(key)))) return true;
  if (kind !== 'word' || text.length < MIN_MISSPELLED_LENGTH) return false;
  return [...keys].some(key => key[0] === text[0] && getEditDistance(key, text, 1) === 1);
}

/** Returns the terms that `name` lacks in every plural, synonym and unit. */
export function listMissingTerms(terms: Term[], name: string): Term[] {
  const keys = getNameKeys(name);
  return terms.filter(term => !hasTerm(keys, term));
}

/** Returns the terms of `name` that `description` lacks. */
export function listUnlistedTerms(name: string, description: string): Term[] {
  return listMissingTerms(parseTerms(name), description);
}

/** Returns whether `name` is an accessory of the described product: `HANDLE FOR MOP` of `mop`. */
export function isAccessoryName(name: string, description: string): boolean {
  const [, accessoryName, productName = ''] = /^(.+?) for (.+)/i.exec(name) ?? [];
  if (!accessoryName) return false;
  const accessoryTerms = parseTerms(accessoryName);
  return (
    listMissingTerms(accessoryTerms, description).length === accessoryTerms.length &&
    listUnlistedTerms(productName, description).every(term => term.kind === 'size')
  );
}

/** A name that has `term` contains one of these. Searching for them is much faster than parsing it. */
export function listSubstrings(term: Term): string[] {
  const substrings = term.spellings.map(spelling => {
    const longestKey = spelling.reduce((first, second) =>
      second.length > first.length ? second : first,
    );
    return longestKey.split(' ')[0] ?? '';
  });
  return [...new Set(substrings)].filter(
    text => !substrings.some(other => other !== text && text.includes(other)),
  );
}
