import dayjs from 'dayjs';

import { normalizeCellText } from '../export/cellText';
import type { WorkbookContent } from '../export/workbook';
import { EMPTY_HEADER } from '../requisition/requisition';
import {
  DEPARTMENT_LABELS,
  type LineContent,
  PRIORITY_LABELS,
  type RequisitionHeader,
} from '../requisition/schema';
import { appendDetails } from './appendedDetails';
import {
  type DocumentField,
  type FormField,
  HEADER_FIELD_LABELS,
  HEADER_FIELDS,
  type LineField,
} from './fields';

export type FormValue = string | number | { isoDate: string };
export type FormValues = Partial<Record<FormField, FormValue>>;

export function formatValue(value: FormValue = ''): string {
  if (typeof value === 'object') return dayjs(value.isoDate).format('DD MMM YYYY');
  return typeof value === 'string' ? normalizeCellText(value) : String(value);
}

/** Returns the header fields that the user has filled or changed, and that have no placeholder. */
function listUnplacedFields(
  header: RequisitionHeader,
  placedFields: Set<FormField>,
): (keyof RequisitionHeader)[] {
  return HEADER_FIELDS.filter(
    field => !placedFields.has(field) && header[field] !== EMPTY_HEADER[field],
  );
}

/** Returns the labels of the values that the filled form lacks. With a note, it lacks none. */
export function listOmittedLabels(
  header: RequisitionHeader,
  placedFields: Set<FormField>,
): string[] {
  if (placedFields.has('note')) return [];
  return listUnplacedFields(header, placedFields).map(field => HEADER_FIELD_LABELS[field]);
}

/** The header values that are not in `placedFields` are appended to the note. */
export function getDocumentValues(
  { header, lines, exportedAt, notice }: WorkbookContent,
  placedFields: Set<FormField>,
): Record<DocumentField, FormValue> {
  const values = {
    ...header,
    department: DEPARTMENT_LABELS[header.department],
    requiredByDate: header.requiredByDate ? { isoDate: header.requiredByDate } : '',
    priority: header.priority ? PRIORITY_LABELS[header.priority] : '',
    date: { isoDate: dayjs(exportedAt).format('YYYY-MM-DD') },
    lineCount: lines.length,
    notice: notice ?? '',
  };
  const unplacedTexts = listUnplacedFields(header, placedFields).map(
    field => `${HEADER_FIELD_LABELS[field]}: ${formatValue(values[field])}`,
  );
  return { ...values, note: `${header.note}\n${unplacedTexts.join('; ')}` };
}

export function getLineValues(
  line: LineContent,
  lineIndex: number,
  placedFields: Set<FormField>,
): Record<LineField, FormValue> {
  return {
    'line.number': lineIndex + 1,
    'line.code': line.itemCode ?? '',
    'line.description': appendDetails(line, placedFields),
    'line.unit': line.unitSnapshot,
    'line.quantity': line.quantity,
    'line.remark': line.remark,
    'line.remainingOnBoard': line.remainingOnBoard ?? '',
    'line.maker': line.maker,
    'line.partNumber': line.partNumber,
  };
}
