import { isKnownUnit } from '../units';
import { joinTexts } from './joinTexts';

export interface TypedLine {
  codeText: string;
  /** Every part that could be the quantity. More than one is ambiguous. */
  quantityTexts: string[];
  /** A unit that stands apart from the quantity. */
  unit: string;
  description: string;
  remark: string;
  /** True if the line starts with a bullet or a number such as `1.`. */
  isListItem: boolean;
  /** NaN if the line does not start with a number. */
  leadingNumber: number;
}

const LIST_MARKER = /^(?:[-*•–]|\d{1,3}[.)])\s+/;
const CODE_LABEL = /\bimpa\b(?: ?(?:code|no)\b)?[ :#.-]*/i;
/** Matches where no label makes the next digits a date, a part number or an order number. */
const NO_OTHER_LABEL = String.raw`(?<!\b(?:et[abd]|on|by|before|until|dated?|p/?n|s/n|p\.?o|issa|(?:part|order|serial|drawing) ?(?:no|nr|number|#))[ .:#]{1,4})`;
const CODE_END = String.raw`(?![\d/]|[.-]\d|[a-wyz])`;
const SIX_DIGIT_CODE = String.raw`(?:(?<![\w./-])|(?<=^\d{1,3}x))${NO_OTHER_LABEL}\d{6}${CODE_END}`;
/** In order of preference. The last is a mistyped code, or one that lost its zeros. */
const CODE_PATTERNS = [
  new RegExp(SIX_DIGIT_CODE, 'i'),
  new RegExp(
    String.raw`(?<![\w./-])${NO_OTHER_LABEL}\d\d[ .-]?\d\d[ .-]?\d\d${CODE_END}(?!:\d\d)`,
    'i',
  ),
  /^(?:\d{5,7}\b|\d{3,4}(?=(?:\t.*)?\t\d))/,
];
/** In `230410 x 100000` the second number is the quantity. */
const EVERY_SIX_DIGIT_CODE = new RegExp(String.raw`(?<!\d{6} ?[x×] ?)${SIX_DIGIT_CODE}`, 'gi');

/** A number that is too short for a code, and the word after it. */
const AMOUNT = String.raw`\d{1,5}(?:[.,]\d{1,3})?(?!\d)(?: ?[a-z]+\b\.?)?`;
const STOCK_WORDS = '(?:on ?board|in stock|remaining|left(?![ -][a-z]))';
/** Stock, approved quantities and prices. They become the remark, so that none is the quantity. */
const OTHER_AMOUNT_PATTERNS = [
  String.raw`\b(?:r\.?o\.?b|approved|received|supplied|last order|(?<=[,;(] ?)(?:(?:we )?have|stock))[ .:=-]{0,4}(?:nil|${AMOUNT})`,
  String.raw`\b${AMOUNT} ${STOCK_WORDS}(?:[ :=-]{1,4}${AMOUNT})?`,
  String.raw`\b${STOCK_WORDS}[ :=-]{1,4}${AMOUNT}`,
  String.raw`\b${AMOUNT} (?:rob|approved|received|supplied)(?=[,;)]|$)`,
  String.raw`(?:(?:@ ?)?(?:\b(?:usd|eur|sgd)|[$€£])|@) ?${AMOUNT}`,
];
const OTHER_AMOUNT = new RegExp(String.raw`\(?(${OTHER_AMOUNT_PATTERNS.join('|')})\)?`, 'gi');
/** A comma between digits is part of a number. */
const PART_SEPARATOR = /[\t;|=]|,(?!\d)|(?<!\d),|(?<=\s)[-–](?=\s)|:\s| {2}/;
const QUANTITY_PART =
  /^(?:(?:qty|quantity|req|required|need|order)[ :.]*|[x×*] ?)?(-?\d+(?:[.,]\d+)*)(?: ?[x×])? ?(.*)$/i;
/** In `232908, 5, sacks` the last word may be a unit, so the catalogue's must not be assumed. */
const WORD_AFTER_QUANTITY = /^\t[\s,;|]*\d+(?:[.,]\d+)?[\t,;|] ?([a-z.]+)$/i;
/** Each captures a number and the word after it. `M12 x 50` is a size, and matches none. */
const EMBEDDED_QUANTITIES = [
  /(?<!\d|\d ?mm|") (?:[x×]|qty) ?(\d+(?:[.,]\d+)*) ?(\S*)$/i,
  /^(\d+(?:[.,]\d+)*) ?[x×] ()(?!\d)/i,
  /^(?:[x×] ?)?(\d+(?:[.,]\d+)*) ?([^\s\d]+) (?:of )?/i,
  /^[x×] ?(\d+(?:[.,]\d+)*) ()/i,
];
/** `Paint 5 ltr` names a quantity only if the line has no other; otherwise it is a size. */
const TRAILING_AMOUNT = /(?<![\d ][x×]) (\d+(?:[.,]\d+)*) ?([^\s\d]+)$/i;

/** Splits `3 pcs padlock 40 mm` or `Padlock 40 mm x 3` into its quantity and the other words. */
function extractEmbeddedQuantity(
  text: string,
  separateQuantityTexts: string[],
): Pick<TypedLine, 'quantityTexts' | 'description'> {
  const patterns =
    separateQuantityTexts.length > 0
      ? EMBEDDED_QUANTITIES
      : [...EMBEDDED_QUANTITIES, TRAILING_AMOUNT];
  for (const pattern of patterns) {
    const [, numberText, unit = ''] = pattern.exec(text) ?? [];
    if (numberText !== undefined && (unit === '' || isKnownUnit(unit))) {
      return {
        quantityTexts: [...separateQuantityTexts, `${numberText} ${unit}`.trim()],
        description: text.replace(pattern, '').trim(),
      };
    }
  }
  return { quantityTexts: separateQuantityTexts, description: text };
}

function getQuantityText(part: string): string | null {
  const [, numberText, unit = ''] = QUANTITY_PART.exec(part) ?? [];
  if (numberText === undefined || (unit !== '' && !isKnownUnit(unit))) return null;
  return `${numberText} ${unit}`.trim();
}

/** Returns the index in `text` of each code that is written as six digits. */
export function listCodeIndexes(text: string): number[] {
  return Array.from(text.matchAll(EVERY_SIX_DIGIT_CODE), match => match.index);
}

/** Splits a line such as `232946 x 6` or `Rags, 23 29 08, 250 kg`, which has no column headings. */
export function splitTypedLine(lineText: string): TypedLine {
  const text = lineText
    .replace(/[^\S\t]/g, ' ')
    .replace(LIST_MARKER, '')
    .replace(CODE_LABEL, '');
  const codePattern = CODE_PATTERNS.find(pattern => pattern.test(text));
  const uncodedText = codePattern ? text.replace(codePattern, '\t').replace('(\t)', '\t') : text;
  const otherText = uncodedText.replace(OTHER_AMOUNT, '\t');
  const parts = otherText
    .split(PART_SEPARATOR)
    .map(part => part.trim())
    .filter(part => !/^(?:|[x×]|qty|quantity)$/i.test(part));

  const quantityTexts = parts.flatMap(part => getQuantityText(part) ?? []);
  const unit = parts.find(isKnownUnit) ?? WORD_AFTER_QUANTITY.exec(otherText)?.[1] ?? '';
  const description = parts
    .filter(part => part !== unit && getQuantityText(part) === null)
    .join(', ');

  return {
    codeText: codePattern?.exec(text)?.[0] ?? '',
    unit,
    remark: joinTexts(Array.from(uncodedText.matchAll(OTHER_AMOUNT), ([, phrase = '']) => phrase)),
    isListItem: LIST_MARKER.test(lineText),
    leadingNumber: parseInt(text, 10),
    ...extractEmbeddedQuantity(description, quantityTexts),
  };
}
