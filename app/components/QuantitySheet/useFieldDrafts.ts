import { useState } from 'react';

import { type QuantityEntry, readQuantityEntry } from '@forepeak/domain/requisition/quantityEntry';

import { useServices } from '@app/services/ServicesContext';

import type { FieldAddress, SheetField } from './types';

/** Typed text. The sheet holds it, because a row is recycled when it scrolls away. */
export interface FieldDraft extends FieldAddress {
  text: string;
  entry: QuantityEntry;
  /** The value before this edit, which stays saved unless `entry` is valid. */
  initialValue: number | null;
  /** The draft is stale once the field has another value. */
  savedValue: number | null;
}

interface TextChange {
  address: FieldAddress;
  field: SheetField;
  unit: string;
  text: string;
  /** Returns the message of a rule that rejected the value, if any. */
  saveValue: (value: number | null) => string | null;
}

interface FieldDrafts {
  /** The drafts whose text is not what is saved. */
  unsavedDrafts: FieldDraft[];
  findDraft: (address: FieldAddress, field: SheetField) => FieldDraft | undefined;
  changeText: (change: TextChange) => void;
  /** Makes the saved values the ones that later invalid text falls back to. */
  endEdit: () => void;
}

function isSameField(first: FieldAddress, second: FieldAddress): boolean {
  return first.rowKey === second.rowKey && first.fieldIndex === second.fieldIndex;
}

export function useFieldDrafts(): FieldDrafts {
  const { decimalSeparator } = useServices().config;
  const [drafts, setDrafts] = useState<FieldDraft[]>([]);
  const isUnsaved = (draft: FieldDraft): boolean => draft.entry.status !== 'valid';

  function findDraft(address: FieldAddress, field: SheetField): FieldDraft | undefined {
    return drafts.find(draft => isSameField(draft, address) && draft.savedValue === field.value);
  }

  function changeText({ address, field, unit, text, saveValue }: TextChange): void {
    const { initialValue } = findDraft(address, field) ?? { initialValue: field.value };
    let entry = readQuantityEntry(text, field.kind, unit, decimalSeparator);
    const message =
      entry.status === 'valid' && entry.value !== field.value && saveValue(entry.value);
    if (message) entry = { status: 'invalid', message };

    // "1" was saved on the way to "1.5", and must not stay as the order.
    const savedValue = entry.status === 'valid' ? entry.value : initialValue;
    if (entry.status !== 'valid' && savedValue !== field.value) saveValue(savedValue);

    const draft = { ...address, text, entry, initialValue, savedValue };
    setDrafts(latest => [
      ...latest.filter(other => isUnsaved(other) && !isSameField(other, address)),
      draft,
    ]);
  }

  return {
    unsavedDrafts: drafts.filter(isUnsaved),
    findDraft,
    changeText,
    endEdit: () => setDrafts(latest => latest.filter(isUnsaved)),
  };
}
