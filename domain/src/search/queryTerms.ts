import { MAX_QUERY_LENGTH } from './limits';
import { normalizeText } from './normalizeText';
import { DIMENSION_SIGN, scanTokens, type Token } from './scanTokens';
import { formatDimensionTerm, formatUnitTerm, parseSizes, type Size } from './sizes';
import { getQueryUnit, listUnitCompletions } from './sizeUnits';
import { getRatingUnit } from './tradeSizes';

interface ParsedQuery {
  /** The words that are not part of a size. */
  words: Token[];
  sizes: Size[];
}

/** Ends a query term that must equal an item's term. Any other query term is a prefix. */
export const WHOLE_TERM_MARKER = ' ';

export function matchesTerm(documentTerm: string, queryTerm: string): boolean {
  return (documentTerm + WHOLE_TERM_MARKER).startsWith(queryTerm);
}

export function scanQuery(query: string): Token[] {
  return scanTokens(normalizeText(query).trim().slice(0, MAX_QUERY_LENGTH));
}

function getAttachedSuffix(size: Size | undefined): Token | undefined {
  return size?.suffix?.separator === '' ? size.suffix : undefined;
}

export function parseQuery(tokens: Token[]): ParsedQuery {
  // Letters before a space may be an unfinished word, and the `k` of `5k-50` belongs to the 5.
  const sizes = parseSizes(tokens).map((size, index, allSizes) =>
    size.number.separator.includes(' ') ||
    (size.label && size.label === getAttachedSuffix(allSizes[index - 1]))
      ? { ...size, label: undefined }
      : size,
  );
  const firstSizeStart = sizes[0]?.number.start ?? Infinity;
  const words = tokens.filter(
    token =>
      token.kind === 'word' &&
      !(token.text === DIMENSION_SIGN && token.start > firstSizeStart) &&
      !sizes.some(size => size.label === token || (size.unit && size.suffix === token)),
  );
  return { words, sizes };
}

function getSizeTerms(size: Size): string[] {
  const { number, label, suffix, unit, previousDimension } = size;
  const terms: string[] = [];
  const queryUnit = unit && suffix && getQueryUnit(suffix.text);
  if (label) terms.push(label.text + number.text);
  if (previousDimension) terms.push(formatDimensionTerm(previousDimension.number, number));
  if (queryUnit) terms.push(formatUnitTerm(number.text, queryUnit));
  if (terms.length > 0) return terms;
  // A rating's number is complete: `10k` does not start `100mm`.
  const isRating = getAttachedSuffix(size) && getRatingUnit(size);
  return [isRating ? number.text + WHOLE_TERM_MARKER : number.text];
}

function getTokenTerms(tokens: Token[]): string[] {
  const { words, sizes } = parseQuery(tokens);
  return [...new Set([...words.map(word => word.text), ...sizes.flatMap(getSizeTerms)])];
}

/**
 * Returns the readings of `query`. An item matches if each term of one reading is a prefix of one
 * of its own terms. There are several only while a unit is partly typed: `1/2 i` is also `1/2inch`.
 */
export function getQueryReadings(query: string): string[][] {
  const tokens = scanQuery(query);
  const lastToken = tokens[tokens.length - 1];
  if (!lastToken) return [];
  const lastSize = parseSizes(tokens).pop();
  const hasPartialUnit = lastSize?.suffix === lastToken && !lastSize.unit;
  const completedUnits = hasPartialUnit ? listUnitCompletions(lastToken.text) : [];
  return [
    getTokenTerms(tokens),
    ...completedUnits.map(text => getTokenTerms([...tokens.slice(0, -1), { ...lastToken, text }])),
  ];
}
