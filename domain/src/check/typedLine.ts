import { isKnownUnit } from '../units';

export interface TypedLine {
  codeText: string;
  /** Every part that could be the quantity. More than one is ambiguous. */
  quantityTexts: string[];
  /** A unit that stands apart from the quantity. */
  unit: string;
  description: string;
  /** True if the line starts with a bullet or a number such as `1.`. */
  isListItem: boolean;
  /** NaN if the line does not start with a number. */
  leadingNumber: number;
}

const LIST_MARKER = /^(?:[-*•–]|\d{1,3}[.)])\s+/;
const CODE_LABEL = /\bimpa\b(?: ?(?:code|no)\b)?[ :#.-]*/i;
/** In order of preference. The last is a mistyped code, or one that lost its zeros. */
const CODE_PATTERNS = [
  /(?:(?<![\w./-])|(?<=^\d{1,3}x))\d{6}(?![\d/]|[.-]\d|[a-wyz])/i,
  /(?<![\w./-])\d\d[ .-]?\d\d[ .-]?\d\d(?![\d/]|[.-]\d|[a-wyz])/i,
  /^(?:\d{5,7}\b|\d{3,4}(?=(?:\t.*)?\t\d))/,
];
/** A comma between digits is part of a number. */
const PART_SEPARATOR = /[\t;|=]|,(?!\d)|(?<!\d),|(?<=\s)[-–](?=\s)|:\s| {2}/;
const QUANTITY_PART = /^(?:(?:qty|quantity)[ :.]*|[x×*] ?)?(-?\d+(?:[.,]\d+)*)(?: ?[x×])? ?(.*)$/i;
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

/** Splits a line such as `232946 x 6` or `Rags, 23 29 08, 250 kg`, which has no column headings. */
export function splitTypedLine(lineText: string): TypedLine {
  const text = lineText
    .replace(/[^\S\t]/g, ' ')
    .replace(LIST_MARKER, '')
    .replace(CODE_LABEL, '');
  const codePattern = CODE_PATTERNS.find(pattern => pattern.test(text));
  const otherText = codePattern ? text.replace(codePattern, '\t').replace('(\t)', '\t') : text;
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
    isListItem: LIST_MARKER.test(lineText),
    leadingNumber: parseInt(text, 10),
    ...extractEmbeddedQuantity(description, quantityTexts),
  };
}
