import { CODE_LABEL } from '../../codes';
import { getSizeUnit } from '../../search/sizeUnits';
import { COLOURS } from '../../search/words';
import { isKnownUnit, isWholeCountUnit } from '../../units';
import { DAY_AND_MONTH, KEYWORDS, NUMBER_WORDS } from './vocabulary';

export type TokenKind =
  | keyof typeof KEYWORDS
  | 'space'
  | 'codeLabel'
  | 'code'
  /** `23 04 10` or `23.04.10`, which may also be a date. */
  | 'spacedCode'
  | 'date'
  | 'number'
  /** A number that is never a quantity: `1/2`, `13-20`, `M12`. */
  | 'size'
  | 'countUnit'
  | 'measureUnit'
  | 'sizeUnit'
  /** The `x` of `x 4`, of `4 x`, and of `12 x 50`. */
  | 'timesPrefix'
  | 'timesSuffix'
  | 'by'
  /** Separates two fields of an item. */
  | 'separator'
  /** Separates two fields, or two items. */
  | 'comma'
  /** The `/` of `kg/bag`. */
  | 'slash'
  | 'word'
  | 'symbol';

export interface Token {
  kind: TokenKind;
  text: string;
  /** Offsets in the tokenized text. */
  start: number;
  end: number;
}

type TokenPattern = [TokenKind, RegExp];

// In each list, the first pattern that matches wins.
const DIGIT_PATTERNS: TokenPattern[] = [
  ['code', /\d{6}(?![\da-wyz]|[./]\d|-\d{3})/iy],
  ['date', /\d{4}-\d\d-\d\d|\d\d?[.-]\d\d?[.-]\d{4}|\d\d?\/\d\d?\/\d+|\d\d?:\d\d\b/y],
  ['date', new RegExp(DAY_AND_MONTH, 'iy')],
  ['spacedCode', /\d\d(?:([ .-])\d\d\1|\.\d\d)\d\d(?![\da-wyz/]|[.-]\d| ?(?:mm|"))/iy],
  ['size', /\d+ ?[¼½¾]|(?:\d+[ -])?\d+\/[\d/]+|[\d.]+(?:[-~]| to )[\d.]{1,5}(?!\d)/iy],
  ['detail', /3M\b|\d+ ?'[sS]\b/y],
  ['number', /\d+(?:[.,']\d{1,4}(?!\d))*/y],
];
const LETTER_PATTERNS: TokenPattern[] = [
  ['timesPrefix', /x(?![a-z]|-[a-z])/iy],
  ['codeLabel', new RegExp(CODE_LABEL.source, 'iy')],
  ['size', /m\d{1,2}(?=\s?[x×*]\s?\d)/iy],
  ...Object.entries(KEYWORDS).map(([kind, patterns]): TokenPattern => [
    kind as TokenKind,
    new RegExp(`(?:${patterns.join('|')})(?![a-z]|-[a-z])`, 'iy'),
  ]),
  ['word', /(?:mm|cm|m|kgs?|ltr|l)(?=x\d)|[a-z]{1,3}-\d[\w/]*|[a-z]\/[a-z]\b/iy],
];
const OTHER_PATTERNS: TokenPattern[] = [
  // A dash or a minus sign.
  ['doubt', / -(?=[\d.]{1,5}$)/y],
  ['separator', / {2,}|[\t|=:–—-]>?/y],
  ['space', / /y],
  [
    'word',
    /[a-zÀ-ÖØ-\u1fff\u3040-\ud7ff](?:[a-z\dÀ-ÖØ-\u1fff\u3040-\ud7ff]|['.-](?=[a-z])|\/(?=\d\d?\b))*/iy,
  ],
  ['slash', /\/(?! )/y],
  ['comma', /[,;/]|[.!?]+(?!\d)/y],
  ['number', /\.\d+/y],
  ['conjunction', /[&+]/y],
  ['timesPrefix', /[×*]/y],
  ['sizeUnit', /["”″'%°]/y],
  ['sizeLabel', /[#⌀]/y],
  ['currency', /[@$€£]/y],
  ['size', /[¼½¾]/y],
  ['doubt', /[❌✖✗🚫]/uy],
  ['symbol', /[^]/uy],
];
const PATTERNS_FROM_LETTER = [...LETTER_PATTERNS, ...OTHER_PATTERNS];
const LENGTH_UNITS = ['mm', 'cm', 'mtr', 'inch', 'ft'];

function readToken(text: string, start: number): Token {
  const character = text.charAt(start);
  const nonDigitPatterns = /[a-z]/i.test(character) ? PATTERNS_FROM_LETTER : OTHER_PATTERNS;
  for (const [kind, pattern] of /\d/.test(character) ? DIGIT_PATTERNS : nonDigitPatterns) {
    pattern.lastIndex = start;
    if (pattern.test(text))
      return { kind, text: text.slice(start, pattern.lastIndex), start, end: pattern.lastIndex };
  }
  throw new Error(`no token pattern matches at offset ${start}`);
}

export function hasKind<Kind>(
  value: { kind: Kind } | undefined,
  ...kinds: NoInfer<Kind>[]
): boolean {
  return value !== undefined && kinds.includes(value.kind);
}

function getWordKind(word: Token, previous: Token | undefined): TokenKind {
  const text = word.text.toLowerCase();
  const followsNumber = hasKind(previous, 'number', 'size');
  // `twenty four` must not become 4.
  if (NUMBER_WORDS.has(text)) return followsNumber ? 'doubt' : 'number';
  // Nobody orders centimetres, and `10 bar` is a pressure.
  if (text !== 'cm' && text !== 'bar' && isKnownUnit(text)) {
    return isWholeCountUnit(text) ? 'countUnit' : 'measureUnit';
  }
  if (followsNumber && (getSizeUnit(text) || previous?.end === word.start)) return 'sizeUnit';
  return COLOURS.has(text) ? 'detail' : 'word';
}

function getTimesKind(previous: Token | undefined, next: Token | undefined): TokenKind {
  if (hasKind(previous, 'code')) return 'timesPrefix';
  if (!hasKind(next, 'number', 'size')) return 'timesSuffix';
  const previousUnit = getSizeUnit(previous?.text.toLowerCase() ?? '') ?? '';
  return hasKind(previous, 'number', 'size') || LENGTH_UNITS.includes(previousUnit)
    ? 'by'
    : 'timesPrefix';
}

/** Returns the kind that the token has between its neighbours. `previous` already has its own. */
function getKindInContext(
  token: Token,
  previous: Token | undefined,
  next: Token | undefined,
): TokenKind {
  switch (token.kind) {
    case 'word':
      return getWordKind(token, previous);
    case 'timesPrefix':
      return getTimesKind(previous, next);
    case 'requestVerb':
      // `power supply`
      return hasKind(previous, 'word') ? 'word' : 'filler';
    case 'stockLabel':
      // `chicken stock 5 kg`
      return hasKind(previous, 'word') && /^(?:stock|balance)/i.test(token.text)
        ? 'doubt'
        : 'stockLabel';
    case 'number': {
      // A full stop or a decimal point: `gloves.24`.
      if (token.text.startsWith('.') && previous?.end === token.start) return 'size';
      const isMistypedCode =
        hasKind(previous, 'codeLabel') || (!previous && /^\d{5,7}$/.test(token.text));
      return isMistypedCode ? 'code' : 'number';
    }
    default:
      return token.kind;
  }
}

/** Splits one line of a message into tokens. Only single spaces belong to none. */
export function tokenizeLine(text: string): Token[] {
  const tokens: Token[] = [];
  for (let offset = 0; offset < text.length;) {
    const token = readToken(text, offset);
    if (token.kind !== 'space') tokens.push(token);
    offset = token.end;
  }
  // A first cell of three or four digits, before a cell with the quantity, is a code without its zeros.
  if (tokens[0] && /^\d{3,4}(?:\t.*)?\t\d/.test(text) && !/\d{6}/.test(text))
    tokens[0].kind = 'code';

  tokens.forEach((token, index) => {
    const previous = tokens[index - 1];
    // `230410 x 100000`
    const isQuantity = token.kind === 'code' && hasKind(previous, 'timesPrefix');
    token.kind = isQuantity ? 'number' : getKindInContext(token, previous, tokens[index + 1]);
  });
  return tokens;
}
