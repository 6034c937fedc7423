import { hasKind, type Token, type TokenKind } from './tokens';

export type PhraseKind =
  | 'code'
  /** A number that says how many: `x 4`, `qty 4`, `4 pcs`. */
  | 'count'
  /** A quantity or a size: `25 kg`. */
  | 'measure'
  /** A number without a unit or an `x`. */
  | 'number'
  /** A size, unless the line has no other quantity: `12 x 50`, `25 kg bag`. */
  | 'dimension'
  /** Part of the description that names no product: `16 mm`, `size L`, `white`. */
  | 'detail'
  | 'word'
  | 'remark'
  | 'doubt'
  | 'separator'
  | 'comma'
  | 'conjunction'
  | 'symbol';

export interface Phrase {
  kind: PhraseKind;
  tokens: Token[];
  start: number;
  end: number;
}

const UNIT = 'countUnit|measureUnit';
const SIZE_UNIT = 'sizeUnit|propertyUnit';

/**
 * Each rule is a sequence of token kinds, in which `|` separates alternatives, `?` marks an optional
 * step and `*` a repeated one. The first rule that matches wins, and any other token is a word.
 */
const GRAMMAR: [PhraseKind, string][] = [
  ['code', 'codeLabel|sizeLabel? code'], // IMPA 230410
  ['code', 'codeLabel? spacedCode'],

  ['doubt', `number ${UNIT}? stockWord separator? number ${UNIT}?`], // 6 prs on board 24
  ['remark', `stockLabel|stockWord separator? number ${UNIT}?`], // ROB 6
  ['remark', `number ${UNIT}? stockWord stockWord*`], // 6 prs left on board
  ['remark', `currency currency* number per|slash ${UNIT}?`], // @ USD 1.20 per pair
  ['remark', 'currency currency* number'],
  ['doubt', `number currency currency* number ${UNIT}?`], // 24 USD 1.20
  ['remark', 'number currency'],
  ['remark', 'note'],

  ['dimension', 'sizeLabel number countUnit'], // size 10 prs
  ['detail', `sizeLabel number|size|spacedCode ${SIZE_UNIT}|measureUnit?`], // size 42
  ['dimension', `number? by|timesPrefix number|size ${SIZE_UNIT}`], // 12 x 50 mm
  ['count', 'by number countUnit'], // 40 mm x 6 pcs
  ['dimension', `number? by number|size ${UNIT}?`], // 4 x 25 kg
  ['count', `quantityLabel|timesPrefix number ${UNIT}?`], // x 4
  ['detail', `number|size ${SIZE_UNIT}`], // 16 mm
  ['count', `number ${UNIT}? timesSuffix`], // 4 x
  ['dimension', `number ${UNIT} per|slash countUnit`], // 100 pcs/box
  ['dimension', 'number measureUnit countUnit'], // 25 kg bag
  ['dimension', `of number ${UNIT}|${SIZE_UNIT}?`], // boxes of 100
  ['count', 'number countUnit'],
  ['measure', 'number measureUnit'],
  ['number', 'number'],

  ['detail', `size ${UNIT}?`],
  ['detail', 'for word word*'], // for the crane
  ['detail', 'detail|date'],
  ['doubt', 'doubt|per'],
  ['separator', 'separator|filler|quantityLabel|codeLabel'],
  ['comma', 'comma'],
  ['conjunction', 'conjunction'],
  ['symbol', 'symbol|slash|of|timesPrefix|timesSuffix'],
];

interface Step {
  kinds: TokenKind[];
  minCount: number;
  maxCount: number;
}

function parseStep(text: string): Step {
  return {
    kinds: text.replace(/[?*]$/, '').split('|') as TokenKind[],
    minCount: /[?*]$/.test(text) ? 0 : 1,
    maxCount: text.endsWith('*') ? Infinity : 1,
  };
}

const RULES = GRAMMAR.map(([kind, pattern]) => ({
  kind,
  steps: pattern.split(' ').map(parseStep),
}));

/** Returns how many tokens from `startIndex` match `steps`, or 0 if they do not. */
function countMatchingTokens(steps: Step[], tokens: Token[], startIndex: number): number {
  let index = startIndex;
  for (const { kinds, minCount, maxCount } of steps) {
    let count = 0;
    for (let token = tokens[index]; token && count < maxCount && kinds.includes(token.kind);) {
      count += 1;
      token = tokens[index + count];
    }
    if (count < minCount) return 0;
    index += count;
  }
  return index - startIndex;
}

function findRule(tokens: Token[], index: number): { kind: PhraseKind; tokenCount: number } {
  // No rule starts with a word, and most tokens are words.
  for (const { kind, steps } of hasKind(tokens[index], 'word') ? [] : RULES) {
    const tokenCount = countMatchingTokens(steps, tokens, index);
    if (tokenCount > 0) return { kind, tokenCount };
  }
  return { kind: 'word', tokenCount: 1 };
}

/** Groups every token into a phrase. */
export function parsePhrases(tokens: Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (let index = 0; index < tokens.length;) {
    const { kind, tokenCount } = findRule(tokens, index);
    const start = tokens[index]?.start ?? 0;
    const end = tokens[index + tokenCount - 1]?.end ?? start;
    // `filter for pump` is a description, and in `x 2 for the crane` the purpose is a remark.
    const isPurpose =
      kind === 'detail' && hasKind(tokens[index], 'for') && !hasKind(tokens[index - 1], 'word');
    phrases.push({
      kind: isPurpose ? 'remark' : kind,
      tokens: tokens.slice(index, index + tokenCount),
      start,
      end,
    });
    index += tokenCount;
  }
  return phrases;
}

export function isPunctuation(phrase: Phrase | undefined): boolean {
  return hasKind(phrase, 'separator', 'comma', 'conjunction', 'symbol');
}

/** Returns whether the phrase has a number that may be the quantity. */
export function isNumeric(phrase: Phrase | undefined): boolean {
  return hasKind(phrase, 'count', 'measure', 'number', 'dimension');
}

/** Returns whether `phrase`, or the line's start or end if it is undefined, delimits a field. */
export function isFieldBoundary(phrase: Phrase | undefined): boolean {
  return !phrase || hasKind(phrase, 'separator', 'comma', 'conjunction', 'code', 'remark');
}

export function isWholeField(phrases: Phrase[], index: number): boolean {
  return isFieldBoundary(phrases[index - 1]) && isFieldBoundary(phrases[index + 1]);
}
