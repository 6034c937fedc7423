import dayjs from 'dayjs';

import {
  DEPARTMENT_LABELS,
  type ItemText,
  type LineContent,
  PRIORITY_LABELS,
  type RequisitionHeader,
} from '../requisition/schema';

export type SheetValue = string | number | Date | null;

export interface LabelledValue {
  label: string;
  value: SheetValue;
}

export interface LineColumn<Line = LineContent> {
  heading: string;
  /** In Excel's unit, the width of one digit. */
  width: number;
  alignment: 'left' | 'center' | 'right';
  getValue: (line: Line, index: number) => SheetValue;
}

export const ITEM_COLUMNS: LineColumn<ItemText>[] = [
  // The first column also holds the labels of the header rows.
  { heading: 'No', width: 14, alignment: 'center', getValue: (_, index) => index + 1 },
  { heading: 'IMPA Code', width: 12, alignment: 'center', getValue: line => line.itemCode ?? '' },
  { heading: 'Description', width: 52, alignment: 'left', getValue: line => line.nameSnapshot },
  { heading: 'Unit', width: 8, alignment: 'center', getValue: line => line.unitSnapshot },
];

const STANDARD_COLUMNS: LineColumn[] = [
  ...ITEM_COLUMNS,
  { heading: 'Quantity', width: 12, alignment: 'right', getValue: line => line.quantity },
  { heading: 'Remark', width: 27, alignment: 'left', getValue: line => line.remark },
];

const OPTIONAL_COLUMNS: LineColumn[] = [
  {
    heading: 'Remaining on board',
    width: 12,
    alignment: 'right',
    getValue: line => line.remainingOnBoard,
  },
  { heading: 'Maker', width: 20, alignment: 'left', getValue: line => line.maker },
  { heading: 'Part number', width: 20, alignment: 'left', getValue: line => line.partNumber },
];

function isFilled(value: SheetValue): boolean {
  return typeof value === 'string' ? value.trim() !== '' : value !== null;
}

/** A workbook's dates have no time zone, and exceljs writes a `Date` by its UTC fields. */
function createDateValue(isoDate: string): Date {
  return new Date(`${isoDate}T00:00:00Z`);
}

export function listLineColumns(lines: LineContent[]): LineColumn[] {
  const filledColumns = OPTIONAL_COLUMNS.filter(column =>
    lines.some((line, index) => isFilled(column.getValue(line, index))),
  );
  return [...STANDARD_COLUMNS, ...filledColumns];
}

export function listHeaderValues(header: RequisitionHeader, exportedAt: Date): LabelledValue[] {
  const optionalValues: LabelledValue[] = [
    { label: 'IMO number', value: header.imoNumber },
    { label: 'Delivery port', value: header.deliveryPort },
    {
      label: 'Required by',
      value: header.requiredByDate && createDateValue(header.requiredByDate),
    },
    { label: 'Priority', value: header.priority && PRIORITY_LABELS[header.priority] },
  ];
  return [
    { label: 'Vessel name', value: header.vesselName },
    { label: 'Reference', value: header.reference },
    { label: 'Department', value: DEPARTMENT_LABELS[header.department] },
    { label: 'Date', value: createDateValue(dayjs(exportedAt).format('YYYY-MM-DD')) },
    { label: 'Note', value: header.note },
    ...optionalValues.filter(({ value }) => isFilled(value)),
  ];
}

export function listSignatories(header: RequisitionHeader): LabelledValue[] {
  return [
    { label: 'Requested by', value: header.requestedBy },
    { label: 'Approved by', value: header.approvedBy },
  ].filter(({ value }) => isFilled(value));
}
