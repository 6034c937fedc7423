import { assertWithinLimit, type TableLimits } from '../limits';
import { type Attributes, decodeXml, scanXml } from './scanXml';
import { parseZipParts } from './sheetJs';
import { createSheetStyles, getCellKey, hideColumns, type SheetStyles } from './sheetStyles';
import type { WorkbookContent, WorkbookOptions } from './types';
import { convertWorkbook } from './worksheet';
import type { ZipArchive } from './zipParts';

/** Consecutive rows, columns or cells that one element describes. `end` is exclusive. */
interface Span {
  start: number;
  end: number;
  isHidden?: boolean;
  styleName?: string;
}

interface TableScan extends SheetStyles {
  isHidden: boolean;
}

export const ODS_CONTENT_PATH = 'content.xml';
const PART_PATHS = ['meta-inf/manifest.xml', 'styles.xml', ODS_CONTENT_PATH];
const EMPTY_SPAN: Span = { start: 0, end: 0 };

/** Adds the names of the styles that strike text through or hide a table to `styleNames`. */
function addExcludingStyles(xml: string, styleNames: Set<string | undefined>): void {
  let styleName = '';
  scanXml(xml, {
    onElement(name, getAttributes) {
      if (name === 'style') {
        styleName = getAttributes()['style:name'] ?? '';
        if (styleNames.has(getAttributes()['style:parent-style-name'])) styleNames.add(styleName);
      } else if (name === 'text-properties') {
        const { 'style:text-line-through-style': style, 'style:text-line-through-type': type } =
          getAttributes();
        if ((style ?? type) === 'none') styleNames.delete(styleName);
        else if (style ?? type) styleNames.add(styleName);
      } else if (name === 'table-properties' && getAttributes()['table:display'] === 'false') {
        styleNames.add(styleName);
      }
    },
  });
}

function readSpan(attributes: Attributes, previousSpan = EMPTY_SPAN): Span {
  const repeatCount =
    attributes['table:number-rows-repeated'] ?? attributes['table:number-columns-repeated'];
  return {
    start: previousSpan.end,
    end: previousSpan.end + Math.max(Number(repeatCount) || 1, 1),
    isHidden: (attributes['table:visibility'] ?? 'visible') !== 'visible',
    styleName: attributes['table:default-cell-style-name'],
  };
}

function listIndexes({ start, end }: Span): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

function scanTables(
  xml: string,
  styleNames: Set<string | undefined>,
  limits: TableLimits,
): TableScan[] {
  const tables: TableScan[] = [];
  let columns: Span[] = [];
  let rows = EMPTY_SPAN;
  let cells = EMPTY_SPAN;
  let cellKeys: number[] = [];
  let isCellStruck = false;
  let filledCellCount = 0;
  scanXml(xml, {
    onElement(name, getAttributes) {
      const table = tables[tables.length - 1];
      if (name === 'table') {
        const isHidden = styleNames.has(getAttributes()['table:style-name']);
        tables.push({ ...createSheetStyles(), isHidden });
        columns = [];
        rows = EMPTY_SPAN;
      } else if (table && name === 'table-column') {
        const column = readSpan(getAttributes(), columns[columns.length - 1]);
        columns.push(column);
        if (column.isHidden) hideColumns(table, column.start, column.end - 1);
      } else if (name === 'table-row') {
        rows = readSpan(getAttributes(), rows);
        cells = EMPTY_SPAN;
      } else if (table && (name === 'table-cell' || name === 'covered-table-cell')) {
        const attributes = getAttributes();
        cells = readSpan(attributes, cells);
        cellKeys = [];
        if (!attributes['office:value-type']) return;
        // One element can repeat its value over the whole sheet.
        filledCellCount += (rows.end - rows.start) * (cells.end - cells.start);
        assertWithinLimit(limits, 'cellCount', filledCellCount);
        const styleName =
          attributes['table:style-name'] ??
          rows.styleName ??
          columns.find(column => column.end > cells.start)?.styleName;
        isCellStruck = styleNames.has(styleName);
        cellKeys = listIndexes(rows).flatMap(rowIndex =>
          listIndexes(cells).map(index => getCellKey(rowIndex, index)),
        );
        if (isCellStruck) cellKeys.forEach(cellKey => table.struckCellKeys.add(cellKey));
        if (rows.isHidden) listIndexes(rows).forEach(index => table.hiddenRowIndexes.add(index));
      } else if (
        table &&
        name === 'span' &&
        (isCellStruck || styleNames.has(getAttributes()['text:style-name']))
      ) {
        cellKeys.forEach(cellKey => table.partlyStruckCellKeys.add(cellKey));
        cellKeys = [];
      }
    },
  });
  return tables;
}

/** Reads an OpenDocument spreadsheet. */
export function readOds(archive: ZipArchive, options: WorkbookOptions): WorkbookContent {
  const parts = archive.inflateParts(PART_PATHS.filter(path => archive.paths.includes(path)));
  const contentXml = decodeXml(parts.get(ODS_CONTENT_PATH));
  const styleNames = new Set<string | undefined>();
  addExcludingStyles(decodeXml(parts.get('styles.xml')), styleNames);
  addExcludingStyles(contentXml, styleNames);
  const tables = scanTables(contentXml, styleNames, options.limits);

  const workbook = parseZipParts(parts);
  workbook.Workbook = {
    ...workbook.Workbook,
    Sheets: tables.map(table => ({ Hidden: table.isHidden ? 1 : 0 })),
  };
  return convertWorkbook(workbook, tables, options);
}
