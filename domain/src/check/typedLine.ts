import { isKnownUnit, isWholeCountUnit } from '../units';
import { extractCode } from './typedCode';
import { extractRemark } from './typedRemark';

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
  /** A first number without a unit or an `x`, which may be a line number. NaN if there is none. */
  leadingNumber: number;
}

const LIST_MARKER = /^(?:(?:[-*•–]|\d{1,3}[.)])\s+|\d{1,3}[.)](?=\d{6}|[a-z]))/i;
const BARE_LEADING_NUMBER = /^\d{1,3}(?=[\s,;|])(?!\s*[x×]|,\d)/i;
/** `Size: 10` stays together, whereas `Gloves: 10` is a description and a quantity. */
const ATTRIBUTE_LABEL =
  /\b(size|price|cost|grit|grade|dia|diameter|length|width|height|weight|type|model|no\.?): +/gi;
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
const TRAILING_AMOUNT = /(?<![\d ][x×]) (\d+(?:[.,]\d+)*) ?([^\s\d]+)$/i;

interface EmbeddedQuantity {
  quantityText: string;
  unit: string;
  otherText: string;
}

/** Splits `3 pcs padlock 40 mm` or `Brass padlock x 3` into its quantity and the other words. */
function extractQuantity(text: string, patterns: RegExp[]): EmbeddedQuantity | null {
  for (const pattern of patterns) {
    const [, numberText, unit = ''] = pattern.exec(text) ?? [];
    if (numberText === undefined || (unit !== '' && !isKnownUnit(unit))) continue;
    return {
      quantityText: `${numberText} ${unit}`.trim(),
      unit,
      otherText: text.replace(pattern, '').trim(),
    };
  }
  return null;
}

function addQuantity(line: TypedLine, quantity: EmbeddedQuantity | null): TypedLine {
  if (!quantity) return line;
  return {
    ...line,
    quantityTexts: [...line.quantityTexts, quantity.quantityText],
    description: quantity.otherText,
  };
}

/** The amount in `paint 5 ltr` is a size if the line counts something else, as in `4 x paint 5 ltr`. */
function findTrailingQuantity(line: TypedLine, lastPart: string): EmbeddedQuantity | null {
  const amount = extractQuantity(line.description, [TRAILING_AMOUNT]);
  if (!amount || line.quantityTexts.every(text => text === String(line.leadingNumber)))
    return amount;
  const endsLine =
    extractQuantity(lastPart, [TRAILING_AMOUNT])?.quantityText === amount.quantityText;
  return endsLine && isWholeCountUnit(amount.unit) ? amount : null;
}

function getQuantityText(part: string): string | null {
  const [, numberText, unit = ''] = QUANTITY_PART.exec(part) ?? [];
  if (numberText === undefined || (unit !== '' && !isKnownUnit(unit))) return null;
  return `${numberText} ${unit}`.trim();
}

/** Splits a line such as `232946 x 6` or `Rags, 23 29 08, 250 kg`, which has no column headings. */
export function splitTypedLine(lineText: string): TypedLine {
  const text = lineText.replace(/[^\S\t]/g, ' ').replace(LIST_MARKER, '');
  const { codeText, otherText: uncodedText } = extractCode(text);
  const { remark, otherText } = extractRemark(uncodedText.replace(ATTRIBUTE_LABEL, '$1 '));
  const parts = otherText
    .split(PART_SEPARATOR)
    .map(part => part.trim())
    .filter(part => !/^(?:|[x×]|qty|quantity)$/i.test(part));

  const unit = parts.find(isKnownUnit) ?? WORD_AFTER_QUANTITY.exec(otherText)?.[1] ?? '';
  const description = parts
    .filter(part => part !== unit && getQuantityText(part) === null)
    .join(', ');
  const separatedLine = {
    codeText,
    quantityTexts: parts.flatMap(part => getQuantityText(part) ?? []),
    unit,
    description,
    remark,
    isListItem: LIST_MARKER.test(lineText),
    leadingNumber: Number(BARE_LEADING_NUMBER.exec(text)?.[0]),
  };
  const line = addQuantity(separatedLine, extractQuantity(description, EMBEDDED_QUANTITIES));
  return addQuantity(line, findTrailingQuantity(line, parts[parts.length - 1] ?? ''));
}
