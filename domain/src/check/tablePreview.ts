import { formatColumnLetters, hasNumberCell, isExcludedRow, listColumnTexts } from '../table/sheet';
import { getFirstRowNumber, type Table } from '../table/table';
import {
  COLUMN_FIELDS,
  type ColumnChoice,
  type ReadOptions,
  type TablePreview,
} from './columnChoice';
import type { RequisitionDocument } from './requisitionDocument';
import { type ResolvedTable, resolveTables } from './requisitionTables';
import { getHeadingsKey, guessColumns } from './tableColumns';

const PREVIEW_ROW_COUNT = 5;
const PREVIEW_TEXT_LENGTH = 100;

function shortenText(text = ''): string {
  return text.slice(0, PREVIEW_TEXT_LENGTH).replace(/\s+/g, ' ');
}

function previewRows(table: Table): Pick<TablePreview, 'rowNumbers' | 'columns'> {
  const visibleRows = table.rows.filter(row => !isExcludedRow(row));
  // Titles would show nothing of the columns.
  const itemRows = visibleRows.filter(hasNumberCell);
  const rows = (itemRows.length > 0 ? itemRows : visibleRows).slice(0, PREVIEW_ROW_COUNT);

  const columnTexts = listColumnTexts(table.rows);
  const columns = [...Array(Math.max(columnTexts.length, table.headings.length)).keys()]
    .filter(index => table.headings[index] || columnTexts[index]?.length)
    .map(index => ({
      index,
      letters: formatColumnLetters(table.firstColumnIndex + index),
      heading: shortenText(table.headings[index]),
      texts: rows.map(row => shortenText(row.cells[index]?.text)),
    }));
  return { rowNumbers: rows.map(row => row.rowNumber), columns };
}

function getShownChoice(table: ResolvedTable): ColumnChoice {
  const choice = guessColumns(table);
  for (const field of COLUMN_FIELDS) {
    if (table.choice[field] === null) choice[field] = null;
  }
  return choice;
}

/** Returns what "Choose columns" shows for each table of the visible sheets, in file order. */
export function previewTables(
  document: RequisitionDocument,
  options: ReadOptions = {},
): TablePreview[] {
  return resolveTables(document.tables, options).map((table, tableIndex, tables) => {
    const sheetTitle = table.sheetName ?? 'List';
    const isPartOfSheet = [tables[tableIndex - 1], tables[tableIndex + 1]].some(
      neighbour => neighbour?.sheetName === table.sheetName,
    );
    return {
      tableIndex,
      sheetName: table.sheetName,
      title: isPartOfSheet ? `${sheetTitle}, from row ${getFirstRowNumber(table)}` : sheetTitle,
      isSelected: table.isSelected,
      ...previewRows(table),
      choice: getShownChoice(table),
      headingsKey: getHeadingsKey(table),
    };
  });
}
