import { MAX_QUERY_LENGTH } from './limits';
import { normalizeText } from './normalizeText';
import { DIMENSION_SIGN, scanTokens, type Token } from './scanTokens';
import { formatDimensionTerm, formatUnitTerm, parseSizes, type Size } from './sizes';
import { getQueryUnit, listUnitCompletions } from './sizeUnits';

interface ParsedQuery {
  /** The words that are not part of a size. */
  words: Token[];
  sizes: Size[];
}

export function scanQuery(query: string): Token[] {
  return scanTokens(normalizeText(query).trim().slice(0, MAX_QUERY_LENGTH));
}

export function parseQuery(tokens: Token[]): ParsedQuery {
  // Letters before a space may be an unfinished word, so only attached letters are a label.
  const sizes = parseSizes(tokens).map(size =>
    size.number.separator.includes(' ') ? { ...size, label: undefined } : size,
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

function getSizeTerms({ number, label, suffix, unit, previousDimension }: Size): string[] {
  const terms: string[] = [];
  const queryUnit = unit && suffix && getQueryUnit(suffix.text);
  if (label) terms.push(label.text + number.text);
  if (previousDimension) terms.push(formatDimensionTerm(previousDimension.number, number));
  if (queryUnit) terms.push(formatUnitTerm(number.text, queryUnit));
  return terms.length > 0 ? terms : [number.text];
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
