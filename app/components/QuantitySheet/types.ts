import type { QuantityFieldKind } from '@forepeak/domain/requisition/quantityEntry';

import type { BadgeProps } from '@app/components/Badge/Badge';

export interface SheetField {
  /** Starts the field's accessibility label. */
  label: string;
  /** Shown below the number in place of the unit. */
  caption?: string;
  kind: QuantityFieldKind;
  /** The saved value. */
  value: number | null;
}

export interface SheetRowContent {
  title: string;
  /** Shown in place of `title`, which stays in the accessibility labels. */
  shortTitle?: string;
  detail: string;
  badge?: BadgeProps;
  unit: string;
  fields: SheetField[];
  /** Adds a checkbox that enters `quantity` in the first field, or empties that field. */
  checkbox?: { label: string; quantity: number };
}

export interface FieldAddress {
  rowKey: string;
  fieldIndex: number;
}
