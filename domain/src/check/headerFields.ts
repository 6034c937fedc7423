import { parseImoNumber } from '../requisition/imoNumber';
import {
  type Department,
  DEPARTMENTS,
  PRIORITIES,
  type Priority,
  type RequisitionHeader,
} from '../requisition/schema';
import { getLabelKey } from '../table/headings';
import { listOwnTexts, type Row } from '../table/sheet';
import { listPossibleDates } from './dateText';
import type { SourceRequisition } from './types';

type HeaderField = keyof RequisitionHeader;

export interface HeaderEntry {
  field: HeaderField;
  label: string;
  text: string;
}

const LABEL_PATTERNS: [HeaderField, RegExp][] = [
  ['vesselName', /^(?:nameof)?(?:vessel|ship|vsl)s?(?:name)?$|^mv$/],
  [
    'reference',
    /^(?:our|ships?|vessel)?(?:ref|reference|reqn?|requisition|request)(?:no|nr|number|ref|reference)$|^(?:our)?ref(?:erence)?$/,
  ],
  ['department', /^(?:dept|department)$/],
  ['note', /^(?:notes?|remarks?|comments?)$/],
  ['imoNumber', /^imo(?:no|nr|number)?$/],
  ['deliveryPort', /^(?:delivery|supply)?port$|^portof(?:delivery|supply)$/],
  ['requiredByDate', /^(?:required|needed)by(?:date)?$|^daterequired$|^(?:required|delivery)date$/],
  ['priority', /^(?:priority|urgency)$/],
  ['requestedBy', /^(?:requested|prepared|raised)by$/],
  ['approvedBy', /^(?:approved|authori[sz]ed)by$/],
];
/** Labels of forms that no requisition field corresponds to. */
const OTHER_LABEL = /^(?:date|eta|etd|page|rank|signature|voyage(?:no)?)$/;
/** The line that a blank form has for writing on. */
const BLANK_LINE = /^[_.…\s]+$/;
/** A label's merged cell can span this many columns. Text further away is not its value. */
const MAX_VALUE_DISTANCE = 3;

const DEPARTMENT_PATTERNS: Record<Department, RegExp> = {
  deck: /^(?:deck|bridge)/,
  engine: /^eng|^er$/,
  galley: /^(?:galley|catering|provision)/,
  cabin: /^(?:cabin|steward|accommodation)/,
  other: /^other/,
};
const PRIORITY_PATTERNS: Record<Priority, RegExp> = {
  routine: /^(?:routine|normal)$/,
  urgent: /^(?:urgent|high)$/,
  critical: /^(?:critical|emergency)$/,
};

function findLabelField(label: string): HeaderField | undefined {
  const labelKey = getLabelKey(label.replace('#', 'no'));
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(labelKey))?.[0];
}

export function isFormLabel(text: string): boolean {
  const [label = ''] = text.split(':', 1);
  return findLabelField(label) !== undefined || OTHER_LABEL.test(getLabelKey(label));
}

function isFormValue(text: string): boolean {
  return !isFormLabel(text) && !text.endsWith(':') && !BLANK_LINE.test(text);
}

/** The export writes a label, its value and at most "Signature". That value may read like anything. */
function readExportedEntry(row: Row): HeaderEntry | null {
  const [label = '', text = '', ...otherTexts] = row.cells.map(cell => cell.text);
  const field = label.includes(':') ? undefined : findLabelField(label);
  const isPair = otherTexts.every(otherText => otherText === '' || otherText === 'Signature');
  return field && text !== '' && isPair ? { field, label, text } : null;
}

/** Finds a row's header values, written as `Vessel: Aurora` or in a cell after their label. */
export function listHeaderEntries(row: Row): HeaderEntry[] {
  const exportedEntry = readExportedEntry(row);
  if (exportedEntry) return [exportedEntry];

  const texts = listOwnTexts(row);
  return texts.flatMap((cellText, index) => {
    const [label = ''] = cellText.split(':', 1);
    const field = findLabelField(label);
    if (!field) return [];

    const nextTexts = texts.slice(index + 1, index + 1 + MAX_VALUE_DISTANCE);
    const text =
      cellText.slice(label.length + 1).trim() ||
      nextTexts.find(nextText => nextText !== '' && nextText !== ':');
    return text && isFormValue(text) ? { field, label, text } : [];
  });
}

function parseHeaderValue({ field, text }: HeaderEntry): string | null | undefined {
  switch (field) {
    case 'department':
      return DEPARTMENTS.find(name => DEPARTMENT_PATTERNS[name].test(getLabelKey(text)));
    case 'priority':
      return PRIORITIES.find(name => PRIORITY_PATTERNS[name].test(getLabelKey(text)));
    case 'imoNumber':
      return parseImoNumber(text);
    case 'requiredByDate': {
      const dates = listPossibleDates(text);
      return dates.length === 1 ? dates[0] : null;
    }
    default:
      return text;
  }
}

const REJECTION_CAUSES: Partial<Record<HeaderField, string>> = {
  department: `it is not one of ${DEPARTMENTS.join(', ')}`,
  priority: `it is not one of ${PRIORITIES.join(', ')}`,
  imoNumber: 'it is not a valid IMO number',
  requiredByDate: 'it does not name one date, as 3 Feb 2027 does',
};

/** The first valid entry of each field wins. */
export function parseHeaderEntries(
  entries: HeaderEntry[],
): Pick<SourceRequisition, 'header' | 'warnings'> {
  const header: Partial<RequisitionHeader> = {};
  const warnings = new Set<string>();
  for (const entry of entries) {
    const value = parseHeaderValue(entry);
    const earlierValue = header[entry.field];
    if (value && !earlierValue) {
      Object.assign(header, { [entry.field]: value });
    } else if (!value || value !== earlierValue) {
      const cause = value ? `"${earlierValue}" comes first` : REJECTION_CAUSES[entry.field];
      warnings.add(`"${entry.label}: ${entry.text}" was not read, because ${cause}.`);
    }
  }
  return { header, warnings: [...warnings] };
}
