import { type ReactNode, useState } from 'react';

import {
  assignColumn,
  COLUMN_FIELDS,
  type ColumnField,
  type ColumnPreview,
  type TablePreview,
} from '@forepeak/domain/check/columnChoice';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { FieldError } from '@app/components/FieldError/FieldError';
import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { Icon } from '@app/components/Icon/Icon';
import { ListRow } from '@app/components/ListRow/ListRow';
import { Screen } from '@app/components/Screen/Screen';
import { selectColumnChoices } from '@app/data/preferences/columnChoices';
import type { RootScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/store/hooks';
import { joinDetails } from '@app/text/format';

import { TableGrid } from '../components/TableGrid';
import { useSourceCheck } from '../hooks/useSourceCheck';
import { COLUMN_FIELD_LABELS, shortenText } from '../messages';
import { selectHasChanges, selectSource, selectTableChoices } from '../selectors';

interface TableRow {
  kind: 'checkbox' | 'grid' | ColumnField;
  table: TablePreview;
}

/** A sheet can have 16,384 columns, which neither the grid nor a menu can hold. */
const MAX_SHOWN_COLUMN_COUNT = 60;
const MAX_EXAMPLE_LENGTH = 36;

function omitSurplusColumns(table: TablePreview): TablePreview {
  const chosenIndexes = Object.values(table.choice);
  const columns = table.columns.filter(
    (column, position) => position < MAX_SHOWN_COLUMN_COUNT || chosenIndexes.includes(column.index),
  );
  return { ...table, columns };
}

/** Returns `Qty: 24, 50, 6`. */
function describeColumn({ heading, texts }: ColumnPreview): string {
  const valuesText = texts.filter(Boolean).join(', ');
  return shortenText([heading, valuesText].filter(Boolean).join(': '), MAX_EXAMPLE_LENGTH);
}

/** Asks which sheets to read, and which of their columns hold the code, description, unit and quantity. */
export function ImportColumnsScreen({ route }: RootScreenProps<'ImportColumns'>): ReactNode {
  const { showMenu } = useActionSheets();
  const { isChecking, errorMessage, checkSource } = useSourceCheck();
  const source = useAppSelector(selectSource);
  const tableChoices = useAppSelector(selectTableChoices);
  const savedChoices = useAppSelector(selectColumnChoices);
  const hasFixes = useAppSelector(selectHasChanges);
  const [tables, setTables] = useState(
    () =>
      source?.previewTables({ tables: tableChoices, savedChoices }).map(omitSurplusColumns) ?? [],
  );
  const selectedTables = tables.filter(table => table.isSelected);

  function toggleTable(toggledTable: TablePreview): void {
    setTables(
      tables.map(table =>
        table === toggledTable ? { ...table, isSelected: !table.isSelected } : table,
      ),
    );
  }

  /** Tables with the same headings share their columns. */
  function setColumn(
    changedTable: TablePreview,
    field: ColumnField,
    columnIndex: number | null,
  ): void {
    const choice = assignColumn(changedTable.choice, field, columnIndex);
    const hasSameHeadings = ({ headingsKey }: TablePreview): boolean =>
      headingsKey !== null && headingsKey === changedTable.headingsKey;
    setTables(
      tables.map(table =>
        table === changedTable || hasSameHeadings(table) ? { ...table, choice } : table,
      ),
    );
  }

  function showColumnMenu(table: TablePreview, field: ColumnField): void {
    const columnOptions = table.columns.map(column => ({
      label: joinDetails([column.letters, describeColumn(column)]),
      onSelect: () => setColumn(table, field, column.index),
    }));
    showMenu({
      title: COLUMN_FIELD_LABELS[field],
      options: [...columnOptions, { label: 'None', onSelect: () => setColumn(table, field, null) }],
    });
  }

  function listRows(table: TablePreview): TableRow[] {
    const kinds: TableRow['kind'][] = tables.length > 1 ? ['checkbox'] : [];
    if (table.isSelected) kinds.push('grid', ...COLUMN_FIELDS);
    return kinds.map(kind => ({ kind, table }));
  }

  function renderRow({ kind, table }: TableRow): ReactNode {
    if (kind === 'grid') return <TableGrid key={table.tableIndex} {...table} />;
    if (kind === 'checkbox') {
      return (
        <ListRow
          role="checkbox"
          aria-checked={table.isSelected}
          title={`Read “${table.title}”`}
          leading={
            <Icon
              name={table.isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color="primary"
            />
          }
          onPress={() => toggleTable(table)}
        />
      );
    }
    const column = table.columns.find(({ index }) => index === table.choice[kind]);
    return (
      <ListRow
        title={COLUMN_FIELD_LABELS[kind]}
        subtitle={column && describeColumn(column)}
        detail={column?.letters ?? 'None'}
        trailing={<Icon name="unfold-more-horizontal" size={20} />}
        onPress={() => showColumnMenu(table, kind)}
      />
    );
  }

  const header = (
    <>
      {route.params && (
        <Banner tone="primary" title="Are these the right columns?" message={route.params.reason} />
      )}
      {hasFixes && <Banner tone="warning" title="Reading the list again discards your fixes" />}
    </>
  );
  const footer = (
    <>
      <FieldError message={errorMessage} />
      <Button
        label="Check list"
        isDisabled={selectedTables.length === 0}
        isLoading={isChecking}
        onPress={() => checkSource(async () => source, selectedTables)}
      />
    </>
  );

  return (
    <Screen title="Choose columns" footer={footer}>
      <GroupedList
        header={header}
        groups={tables.map(table => ({
          key: String(table.tableIndex),
          rows: listRows(table),
          footer:
            table.isSelected && table.headingsKey
              ? 'Your choice is remembered for lists with these headings.'
              : undefined,
        }))}
        getRowKey={row => row.kind}
        renderRow={renderRow}
      />
    </Screen>
  );
}
