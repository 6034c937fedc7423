import { joinTexts } from '../joinTexts';
import { addQuantities } from '../quantities';
import type { RequisitionDraft } from '../requisition/requisition';
import { type LineContent, MAX_LINE_COUNT, MAX_TEXT_LENGTHS } from '../requisition/schema';
import { getQueryTerms } from '../search/highlight';
import { formatRowLocation } from '../table/sheet';
import type { CheckedLine, CheckReport } from './types';

/** Show `excludedLines` and `warnings` to the user before saving `header` and `lines`. */
export interface ImportDraft extends RequisitionDraft {
  /** The report's lines that are not in `lines`: unfixed ones, and those past the line limit. */
  excludedLines: CheckedLine[];
  /** Sentences for users about shortened text and the line limit. */
  warnings: string[];
}

type TextField = keyof typeof MAX_TEXT_LENGTHS;
type LineGroup = [CheckedLine, ...CheckedLine[]];

const HEADER_TEXT_FIELDS = [
  'vesselName',
  'reference',
  'note',
  'deliveryPort',
  'requestedBy',
  'approvedBy',
] as const;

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
function createTextLimiter(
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

/** Returns whether `description` has a word or size that `name` lacks. */
function hasExtraWords(description: string, name: string): boolean {
  if (description === name) return false;
  const nameTerms = getQueryTerms(name);
  return getQueryTerms(description).some(
    term => !nameTerms.some(nameTerm => nameTerm.startsWith(term) || `${nameTerm}s` === term),
  );
}

/** The item's name replaces the description, so a colour or size written there joins the remark. */
function listDescriptionRemarks(lines: LineGroup): string[] {
  return lines
    .filter(({ description, item }) => item && hasExtraWords(description, item.name))
    .map(
      ({ description, quantity }) =>
        `${lines.length > 1 ? `${quantity} listed` : 'Listed'} as ${description}`,
    );
}

function mergeGroup(lines: LineGroup, warnings: string[]): LineContent {
  const [{ item, description, unit }] = lines;
  const limitText = createTextLimiter(formatRowLocation(lines[0]), warnings);
  const mergeText = (field: 'maker' | 'partNumber'): string =>
    limitText(field, joinTexts(lines.map(line => line[field])));
  return {
    itemCode: item?.code ?? null,
    nameSnapshot: limitText('description', item?.name ?? description),
    unitSnapshot: limitText('unit', item?.unit ?? unit),
    quantity: lines.reduce((sum, line) => addQuantities(sum, line.quantity ?? 0), 0),
    remark: limitText(
      'remark',
      joinTexts([...lines.map(line => line.remark), ...listDescriptionRemarks(lines)]),
    ),
    remainingOnBoard: lines.find(line => line.remainingOnBoard !== null)?.remainingOnBoard ?? null,
    maker: mergeText('maker'),
    partNumber: mergeText('partNumber'),
  };
}

function groupDuplicates(lines: CheckedLine[]): LineGroup[] {
  const groups = new Map<string | number, LineGroup>();
  for (const line of lines) {
    const groupKey = line.item?.code ?? line.id;
    const group = groups.get(groupKey);
    if (group) group.push(line);
    else groups.set(groupKey, [line]);
  }
  return [...groups.values()];
}

/** Converts the importable lines and the header to values that satisfy the requisition schema. */
export function createImportDraft(report: CheckReport): ImportDraft {
  const warnings: string[] = [];
  const header = { ...report.header };
  const limitHeaderText = createTextLimiter('Header', warnings);
  for (const field of HEADER_TEXT_FIELDS) {
    if (header[field] !== undefined) header[field] = limitHeaderText(field, header[field]);
  }

  const groups = groupDuplicates(report.lines.filter(line => line.isImportable));
  const surplusLines = groups.slice(MAX_LINE_COUNT).flat();
  if (surplusLines[0]) {
    warnings.push(
      `A requisition holds at most ${MAX_LINE_COUNT} lines. ${formatRowLocation(surplusLines[0])} and the new items after it are left out.`,
    );
  }
  return {
    header,
    lines: groups.slice(0, MAX_LINE_COUNT).map(group => mergeGroup(group, warnings)),
    excludedLines: [...report.lines.filter(line => !line.isImportable), ...surplusLines],
    warnings,
  };
}
