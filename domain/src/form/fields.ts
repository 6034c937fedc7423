import type { RequisitionHeader } from '../requisition/schema';

export const HEADER_FIELD_LABELS: Record<keyof RequisitionHeader, string> = {
  vesselName: 'Vessel name',
  reference: 'Reference',
  department: 'Department',
  note: 'Note',
  imoNumber: 'IMO number',
  deliveryPort: 'Delivery port',
  requiredByDate: 'Required by',
  priority: 'Priority',
  requestedBy: 'Requested by',
  approvedBy: 'Approved by',
};

export const HEADER_FIELDS = Object.keys(HEADER_FIELD_LABELS) as (keyof RequisitionHeader)[];

/** Values that no user enters, so a form without them loses nothing. */
const DERIVED_FIELDS = ['date', 'lineCount', 'notice'] as const;

export const LINE_FIELDS = [
  'line.number',
  'line.code',
  'line.description',
  'line.unit',
  'line.quantity',
  'line.remark',
  'line.remainingOnBoard',
  'line.maker',
  'line.partNumber',
] as const;

export type DocumentField = keyof RequisitionHeader | (typeof DERIVED_FIELDS)[number];
export type LineField = (typeof LINE_FIELDS)[number];
/** The name in a placeholder. */
export type FormField = DocumentField | LineField;

export const FORM_FIELDS: FormField[] = [...HEADER_FIELDS, ...DERIVED_FIELDS, ...LINE_FIELDS];

export function isLineField(field: FormField): field is LineField {
  return field.startsWith('line.');
}

export function formatPlaceholders(fields: readonly FormField[]): string {
  return fields.map(field => `{{${field}}}`).join(', ');
}
