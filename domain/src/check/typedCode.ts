import { CODE_LABEL } from '../codes';

const NO_NUMBER_LABEL = String.raw`(?<!\b(?:p/?n|s/n|p\.?o|issa|(?:part|order|serial|drawing) ?(?:no|nr|number|#))[ .:#]{1,4})`;
const NO_DATE_LABEL = String.raw`(?<!\b(?:et[abd]|on|by|before|until|dated?)[ :]{1,3})`;
const CODE_START = String.raw`(?:(?<![\w./-])|(?<=^\d{1,3}x))(?=\d\d)${NO_NUMBER_LABEL}`;
const CODE_END = String.raw`(?![\d/]|[.-]\d|[a-wyz])`;

/** In order of preference. The last is a mistyped code, or one that lost its zeros. */
const CODE_PATTERNS = [
  new RegExp(String.raw`${CODE_START}\d{6}${CODE_END}`, 'i'),
  new RegExp(
    String.raw`${CODE_START}${NO_DATE_LABEL}\d\d[ .-]?\d\d[ .-]?\d\d${CODE_END}(?!:\d\d)`,
    'i',
  ),
  /^(?:\d{5,7}\b|\d{3,4}(?=(?:\t.*)?\t\d))/,
];
/** In `230410 x 100000` the second number is the quantity. */
const SIX_DIGIT_CODE = new RegExp(
  String.raw`${CODE_START}(?<!\d{6} ?[x×] ?)\d{6}${CODE_END}`,
  'gi',
);

/** Returns the index in `text` of each code that is written as six digits. */
export function listCodeIndexes(text: string): number[] {
  return Array.from(text.matchAll(SIX_DIGIT_CODE), match => match.index);
}

/** Returns the code of a typed line, and the line with a tab in its place. */
export function extractCode(lineText: string): { codeText: string; otherText: string } {
  const text = lineText.replace(CODE_LABEL, '');
  for (const pattern of CODE_PATTERNS) {
    const codeText = pattern.exec(text)?.[0];
    if (codeText) return { codeText, otherText: text.replace(pattern, '\t').replace('(\t)', '\t') };
  }
  return { codeText: '', otherText: text };
}
