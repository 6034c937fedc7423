import { getSizeUnit, INCH_MARK } from './sizeUnits';

export interface Token {
  kind: 'word' | 'number' | 'inchMark';
  /** Numbers have one spelling: `1,5` is `1.5`, and `1 1/2` is `1-1/2`. */
  text: string;
  /** Other readings of an ambiguous token, such as `110` and `220` for `110/220`. */
  variants: string[];
  /** The text between the previous token and this one, with each run of white space as one space. */
  separator: string;
  start: number;
  end: number;
}

export const DIMENSION_SIGN = 'x';

/** The denominators include 1, 3 and 6, which are partly typed forms of 16, 32 and 64. */
const INCH_FRACTION = String.raw`\d?[13579]/(?:16?|2|32?|4|64?|8)(?!\d)`;
/** Before a space, a large or labelled number is a rating (`SCH 40 1/2"`, `PN16 1/2"`). */
const WHOLE_PART = String.raw`[1-9]\d?(?:- ?|\.)|[1-9]\s+|(?<![a-wyz])[12]\d\s+`;
const NUMBER = String.raw`(?:(?<!\S)\.)?\d+(?:[.,/]\d+)*`;
const INCH_SIGN = String.raw`(?<=\d)(?:"|'')|(?<=\d )(?:"|'')(?!\w)`;
/** Letters of every script, without the punctuation and symbol blocks between them. */
const WORD = String.raw`[a-z\u0100-\u02af\u0370-\u1fff\u3040-\u30fa\u30fc-\ud7ff]+`;
const TOKEN_PATTERN = new RegExp(
  `(${WORD})|(${WHOLE_PART})(${INCH_FRACTION})|(${NUMBER})|${INCH_SIGN}`,
  'g',
);

const FRACTION = /^(?:[1-9]\/[2-9]|\d?[13579]\/(?:16|32|64))$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/;
const DECIMAL_NUMBER = /^\d*[.,]?\d+$/;
const CLOTHING_SIZE = /^x+[ls]$/;

function listNumberVariants(numberText: string): string[] {
  if (GROUPED_THOUSANDS.test(numberText)) return [numberText.replace(/,/g, '')];
  if (DECIMAL_NUMBER.test(numberText) || FRACTION.test(numberText)) return [];
  const parts = numberText.split(numberText.includes(',') ? ',' : '/');
  return parts.length > 1 ? parts : [];
}

function createToken(match: RegExpExecArray, separator: string): Token {
  const start = match.index;
  const end = start + match[0].length;
  const word = match[1];
  if (word) return { kind: 'word', text: word, variants: [], separator, start, end };

  const numberText = match[4];
  if (numberText) {
    const text = numberText.replace(/,/g, '.').replace(/^\./, '0.');
    const variants = listNumberVariants(numberText);
    return { kind: 'number', text, variants, separator, start, end };
  }

  const [, , wholePart, fraction] = match;
  if (wholePart && fraction) {
    const wholeNumber = parseInt(wholePart, 10);
    // `NO.2 1/2"` and `CLASS 10 1/2"` can also be two numbers.
    const isLabelled = /[a-wyz#.-]/.test(match.input.charAt(start - 1));
    const isAmbiguous = /\d\s/.test(wholePart) && (isLabelled || wholeNumber >= 10);
    const variants = isAmbiguous ? [fraction] : [];
    return { kind: 'number', text: `${wholeNumber}-${fraction}`, variants, separator, start, end };
  }
  return { kind: 'inchMark', text: INCH_MARK, variants: [], separator, start, end };
}

/** Splits the word after a number around its dimension sign: `mmxpt` in `6MMXPT3/8`. */
function splitAtDimensionSign(word: Token): Token[] {
  const signIndex = word.text.indexOf(DIMENSION_SIGN);
  if (signIndex < 0 || word.text === DIMENSION_SIGN || CLOTHING_SIZE.test(word.text)) return [word];
  const unit = word.text.slice(0, signIndex);
  const remainder = word.text.slice(signIndex + 1);
  if ((unit && !getSizeUnit(unit)) || (remainder && word.separator)) return [word];

  let end = word.start;
  return [unit, DIMENSION_SIGN, remainder].filter(Boolean).map((text, index) => {
    const start = end;
    end += text.length;
    return index === 0
      ? { ...word, text, variants: [word.text], end }
      : { ...word, text, separator: '', start, end };
  });
}

/** Splits the output of `normalizeText` into words, numbers and inch marks. */
export function scanTokens(normalizedText: string): Token[] {
  const tokens: Token[] = [];
  // `matchAll` copies the pattern on each call, which costs more than scanning a name.
  for (let match; (match = TOKEN_PATTERN.exec(normalizedText));) {
    const previousToken = tokens[tokens.length - 1];
    const separator = normalizedText.slice(previousToken?.end ?? 0, match.index);
    const token = createToken(match, separator.replace(/\s+/g, ' '));
    if (token.kind === 'word' && previousToken && previousToken.kind !== 'word') {
      tokens.push(...splitAtDimensionSign(token));
    } else {
      tokens.push(token);
    }
  }
  return tokens;
}
