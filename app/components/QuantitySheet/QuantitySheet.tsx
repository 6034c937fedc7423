import { type ReactElement, type ReactNode, useState } from 'react';

import { formatQuantity } from '@forepeak/domain/quantities';

import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/ButtonRow/ButtonRow';
import { GroupedList, type RowGroup } from '@app/components/GroupedList/GroupedList';
import { Screen } from '@app/components/Screen/Screen';
import { useCloseScreen } from '@app/components/Screen/useCloseScreen';
import { useStableCallback } from '@app/hooks/useStableCallback';
import { useTapGuard } from '@app/hooks/useTapGuard';
import { useServices } from '@app/services/ServicesContext';

import { type FieldState, QuantityRow, type RowEvent } from './QuantityRow';
import type { FieldAddress, SheetField, SheetRowContent } from './types';
import { useFieldDrafts } from './useFieldDrafts';
import { useUnsavedDraftGuard } from './useUnsavedDraftGuard';

interface QuantitySheetProps<Row> {
  title: string;
  groups: RowGroup<Row>[];
  getRowKey: (row: Row) => string;
  describeRow: (row: Row) => SheetRowContent;
  /** Saves a value. Returns the message of a rule that rejected it, if any. */
  onChange: (row: Row, value: number | null, fieldIndex: number) => string | null;
  /** Receives the rows whose `required` field is 0, once the user has confirmed. */
  onRemove?: (rows: Row[]) => void;
  rowAction?: { hint: string; onPress: (row: Row) => void };
  /** A command that uses the saved values should be disabled while `hasUnsavedText`. */
  renderHeader?: (hasUnsavedText: boolean) => ReactElement | null;
}

/** The field that Next moves on from. `shouldFocus` holds until it has taken the focus. */
type CurrentField = FieldAddress & { shouldFocus: boolean };

/** A screen of rows with number fields. Each valid value is saved as it is typed. */
export function QuantitySheet<Row>({
  title,
  groups,
  getRowKey,
  describeRow,
  onChange,
  onRemove,
  rowAction,
  renderHeader,
}: QuantitySheetProps<Row>): ReactNode {
  const { config, haptics } = useServices();
  const closeScreen = useCloseScreen();
  const { guardTap } = useTapGuard();
  const { unsavedDrafts, findDraft, changeText, endEdit } = useFieldDrafts();
  const [currentField, setCurrentField] = useState<CurrentField>();

  const listRows = (): Row[] => groups.flatMap(group => group.rows);
  const formatValue = (value: number | null): string =>
    value === null ? '' : formatQuantity(value, config.decimalSeparator);
  const focusField = ({ rowKey, fieldIndex }: FieldAddress): void =>
    setCurrentField({ rowKey, fieldIndex, shouldFocus: true });

  useUnsavedDraftGuard(unsavedDrafts, focusField, rowKeys =>
    onRemove?.(listRows().filter(row => rowKeys.includes(getRowKey(row)))),
  );

  function focusNextField({ rowKey, fieldIndex }: FieldAddress): void {
    const rowKeys = listRows().map(getRowKey);
    const nextKey = rowKeys[rowKeys.indexOf(rowKey) + 1];
    if (nextKey === undefined) closeScreen();
    else focusField({ rowKey: nextKey, fieldIndex });
  }

  function enterText(row: Row, address: FieldAddress, text: string): void {
    const { unit, fields } = describeRow(row);
    const field = fields[address.fieldIndex];
    if (!field) return;
    changeText({
      address,
      field,
      unit,
      text,
      saveValue: value => onChange(row, value, address.fieldIndex),
    });
  }

  const handleRowEvent = useStableCallback((address: FieldAddress, event: RowEvent): void => {
    const row = listRows().find(candidate => getRowKey(candidate) === address.rowKey);
    if (row === undefined) return;
    switch (event.type) {
      case 'change':
        return enterText(row, address, event.text);
      case 'check':
        return guardTap(() => {
          haptics.playTick();
          enterText(row, address, event.text);
          endEdit();
        }, address.rowKey);
      case 'focus':
        endEdit();
        return setCurrentField({ ...address, shouldFocus: false });
      case 'submit':
        return focusNextField(address);
      case 'press':
        return rowAction?.onPress(row);
    }
  });

  function getFieldState(address: FieldAddress, field: SheetField): FieldState {
    const draft = findDraft(address, field);
    const isCurrent =
      currentField?.rowKey === address.rowKey && currentField.fieldIndex === address.fieldIndex;
    return {
      text: draft?.text ?? formatValue(field.value),
      entry: draft?.entry.status === 'valid' ? undefined : draft?.entry,
      isCurrent,
      shouldFocus: isCurrent && currentField.shouldFocus,
    };
  }

  function renderRow(row: Row): ReactNode {
    const rowKey = getRowKey(row);
    const content = describeRow(row);
    return (
      <QuantityRow
        rowKey={rowKey}
        content={content}
        fieldStates={content.fields.map((field, fieldIndex) =>
          getFieldState({ rowKey, fieldIndex }, field),
        )}
        checkboxText={formatValue(content.checkbox?.quantity ?? null)}
        pressHint={rowAction?.hint}
        onEvent={handleRowEvent}
      />
    );
  }

  const footer = (
    <ButtonRow>
      <Button variant={currentField ? 'tonal' : 'filled'} label="Done" onPress={closeScreen} />
      {currentField && <Button label="Next" onPress={() => focusNextField(currentField)} />}
    </ButtonRow>
  );

  return (
    <Screen title={title} footer={footer}>
      <GroupedList
        header={renderHeader?.(unsavedDrafts.length > 0)}
        groups={groups}
        getRowKey={getRowKey}
        renderRow={renderRow}
        revealedRow={currentField}
      />
    </Screen>
  );
}
