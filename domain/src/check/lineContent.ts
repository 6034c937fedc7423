import { joinTexts } from '../joinTexts';
import { type LineContent, MAX_TEXT_LENGTHS } from '../requisition/schema';
import { formatRowLocation } from '../table/sheet';
import { LABELS, listMissingTerms, parseTerms } from './descriptionTerms';
import type { MatchedLine } from './types';

type TextField = keyof typeof MAX_TEXT_LENGTHS;

const FIELD_NAMES: Record<TextField, string> = {
  vesselName: 'vessel name',
  reference: 'reference',
  note: 'note',
  deliveryPort: 'delivery port',
  requestedBy: '"Requested by" name',
  approvedBy: '"Approved by" name',
  remark: 'remark',
  description: 'description',
  unit: 'unit',
  maker: 'maker',
  partNumber: 'part number',
};

/** Returns a function that fits text to its field, and appends to `warnings` whenever it cuts. */
export function createTextLimiter(
  location: string,
  warnings: string[],
): (field: TextField, text: string) => string {
  return (field, text) => {
    const maxLength = MAX_TEXT_LENGTHS[field];
    if (text.length <= maxLength) return text;
    warnings.push(
      `${location}: the ${FIELD_NAMES[field]} is shortened to ${maxLength} characters.`,
    );
    return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
  };
}

function hasExtraTerms(text: string, name: string): boolean {
  return text !== '' && text !== name && listMissingTerms(parseTerms(text), name).length > 0;
}

/**
 * The item's name replaces the description, so a colour or size written there joins the remark.
 * Merged lines share one remark, so they omit the first words if the name has them.
 */
function getDescriptionRemark(line: MatchedLine, isMerged: boolean): string {
  const extraText = getExtraText(line);
  return extraText && !isMerged ? `Listed as ${line.description}` : extraText;
}

/** Returns the description from its first word that adds to the item's name. It may be empty. */
export function getExtraText({ description, item }: MatchedLine): string {
  if (!item || !hasExtraTerms(description, item.name)) return '';
  const words = description.split(' ');
  const firstExtraIndex = words.findIndex(
    word => /\d/.test(word) || LABELS.has(word.toLowerCase()) || hasExtraTerms(word, item.name),
  );
  return words.slice(Math.max(0, firstExtraIndex)).join(' ');
}

/** Converts a line that has a valid quantity, and appends to `warnings` if it shortens text. */
export function createLineContent(
  line: MatchedLine,
  isMerged: boolean,
  warnings: string[] = [],
): LineContent {
  const limitText = createTextLimiter(formatRowLocation(line), warnings);
  return {
    itemCode: line.item?.code ?? null,
    nameSnapshot: limitText('description', line.item?.name ?? line.description),
    unitSnapshot: limitText('unit', line.item?.unit ?? line.unit),
    quantity: line.quantity ?? 0,
    remark: limitText('remark', joinTexts([line.remark, getDescriptionRemark(line, isMerged)])),
    remainingOnBoard: line.remainingOnBoard,
    maker: limitText('maker', line.maker),
    partNumber: limitText('partNumber', line.partNumber),
  };
}
