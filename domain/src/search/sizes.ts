import { DIMENSION_SIGN, type Token } from './scanTokens';
import { getSizeUnit } from './sizeUnits';

/** A number with the tokens around it. `M10 x 50 mm` holds two sizes. */
export interface Size {
  number: Token;
  /** One or two letters before the number: `M10`, `A-4`, `No. 2`. */
  label: Token | undefined;
  /** The word or inch mark directly after the number. */
  suffix: Token | undefined;
  /** The index spelling of `suffix`, if that is a unit. */
  unit: string | undefined;
  /** The size before the dimension sign that precedes this number. */
  previousDimension: Size | undefined;
}

const MAX_LABEL_LENGTH = 2;
const LABEL_SEPARATORS = ['', '-', '.', ' ', '. '];
const SUFFIX_SEPARATORS = ['', ' ', '-', ')', ') '];
const ABBREVIATION_SEPARATORS = ['', '-', '/', '.'];

function getLabel(number: Token, previousToken: Token | undefined): Token | undefined {
  const isLabel =
    previousToken?.kind === 'word' &&
    previousToken.text.length <= MAX_LABEL_LENGTH &&
    previousToken.text !== DIMENSION_SIGN &&
    LABEL_SEPARATORS.includes(number.separator);
  return isLabel ? previousToken : undefined;
}

function getSuffix(nextToken: Token | undefined): Token | undefined {
  const isSuffix =
    nextToken && nextToken.kind !== 'number' && SUFFIX_SEPARATORS.includes(nextToken.separator);
  return isSuffix ? nextToken : undefined;
}

function getUnit(suffix: Token, nextToken: Token | undefined): string | undefined {
  // The letter belongs to the next token in `10 A4`, `10 V-BELT` and `10 W/NUT`.
  const startsAbbreviation =
    suffix.kind === 'word' &&
    suffix.text.length === 1 &&
    suffix.separator !== '' &&
    nextToken !== undefined &&
    nextToken.text !== DIMENSION_SIGN &&
    ABBREVIATION_SEPARATORS.includes(nextToken.separator) &&
    !(nextToken.kind === 'number' && nextToken.separator === '/');
  return startsAbbreviation ? undefined : getSizeUnit(suffix.text);
}

/** Returns the token before the `x` or `*` that precedes `tokens[index]`. */
function getTokenBeforeDimensionSign(tokens: Token[], index: number): Token | undefined {
  if (tokens[index]?.separator.trim() === '*') return tokens[index - 1];
  return tokens[index - 1]?.text === DIMENSION_SIGN ? tokens[index - 2] : undefined;
}

function getLastToken(size: Size): Token {
  return size.unit && size.suffix ? size.suffix : size.number;
}

/** Returns one size for each number in `tokens`. */
export function parseSizes(tokens: Token[]): Size[] {
  const sizes: Size[] = [];
  tokens.forEach((number, index) => {
    if (number.kind !== 'number') return;
    const previousSize = sizes[sizes.length - 1];
    const previousSizeEnd = previousSize && getLastToken(previousSize);
    const previousToken = tokens[index - 1];
    const suffix = getSuffix(tokens[index + 1]);
    sizes.push({
      number,
      label: previousToken === previousSizeEnd ? undefined : getLabel(number, previousToken),
      suffix,
      unit: suffix && getUnit(suffix, tokens[index + 2]),
      previousDimension:
        getTokenBeforeDimensionSign(tokens, index) === previousSizeEnd ? previousSize : undefined,
    });
  });
  return sizes;
}

/** Returns whether `numberText` ends in a fraction that is usual for inches. */
export function isInchFraction(numberText: string): boolean {
  return /(?:^|-)\d?[13579]\/(?:2|4|8|16|32|64)$/.test(numberText);
}

/** `4.0` is `4`, and `0.60` is `0.6`. Three decimals stay, because `1.000` may be a thousand. */
function trimDecimalZeros(numberText: string): string {
  return /^\d+\.\d?0$/.test(numberText) ? String(Number(numberText)) : numberText;
}

export function formatUnitTerm(numberText: string, unit: string): string {
  return trimDecimalZeros(numberText) + unit;
}

export function formatDimensionTerm(firstNumber: Token, secondNumber: Token): string {
  return trimDecimalZeros(firstNumber.text) + DIMENSION_SIGN + secondNumber.text;
}
