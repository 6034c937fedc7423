import type { CellObject } from '@e965/xlsx';

import { parseColumnLetters } from '../sheet';
import { type Attributes, parseXmlBoolean, scanXml } from './scanXml';
import { createSheetStyles, getCellKey, hideColumns, type SheetStyles } from './sheetStyles';

interface TextRun {
  text: string;
  /** Undefined if the run has the font of its cell. */
  isStruck?: boolean;
}

export interface WorksheetScan extends SheetStyles {
  filledCellCount: number;
  /** The rich text that the worksheet holds itself, and not as a shared string, by cell key. */
  inlineRuns: Map<number, TextRun[]>;
}

/** `<strike/>` is struck through, and `<strike val="0"/>` is not. */
function parseStrike({ val = '1' }: Attributes): boolean {
  return parseXmlBoolean(val);
}

/** Returns the indexes of the cell formats whose font is struck through. */
export function findStruckFormats(stylesXml: string): Set<number> {
  const struckFormatIndexes = new Set<number>();
  const struckFontIndexes = new Set<number>();
  let listName = '';
  let index = -1;
  scanXml(stylesXml, {
    onElement(name, getAttributes) {
      if (['fonts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(name)) {
        listName = name;
        index = -1;
      }
      if (name === 'font' || name === 'xf') index += 1;
      if (listName === 'fonts' && name === 'strike' && parseStrike(getAttributes())) {
        struckFontIndexes.add(index);
      }
      if (listName === 'cellXfs' && name === 'xf') {
        if (struckFontIndexes.has(Number(getAttributes().fontId))) struckFormatIndexes.add(index);
      }
    },
  });
  return struckFormatIndexes;
}

/** Returns the runs of each `is` element. A string without formatting has none. */
function listStringRuns(xml: string): TextRun[][] {
  const strings: TextRun[][] = [];
  let run: TextRun | undefined;
  scanXml(xml, {
    onElement(name, getAttributes) {
      if (name === 'is') strings.push([]);
      // `rPh` holds a pronunciation guide.
      if (name === 'is' || name === 'rPh') run = undefined;
      if (name === 'r') {
        run = { text: '' };
        strings[strings.length - 1]?.push(run);
      }
      if (run && name === 'rPr') run.isStruck = false;
      if (run && name === 'strike') run.isStruck = parseStrike(getAttributes());
    },
    onText(text, elementName) {
      if (run && elementName === 't') run.text += text;
    },
  });
  return strings;
}

export function scanWorksheet(xml: string, struckFormatIndexes: Set<number>): WorksheetScan {
  const scan: WorksheetScan = { ...createSheetStyles(), filledCellCount: 0, inlineRuns: new Map() };
  const inlineStrings = xml.includes('rPr') ? listStringRuns(xml) : [];
  // Most of the time goes into the attributes of cells, and most workbooks strike nothing through.
  const needsCells = struckFormatIndexes.size > 0 || inlineStrings.length > 0;
  let rowIndex = -1;
  let columnIndex = -1;
  scanXml(xml, {
    onElement(name, getAttributes) {
      if (name === 'c' && needsCells) {
        const { r: address, s: formatIndex = 0 } = getAttributes();
        columnIndex = parseColumnLetters(address?.replace(/\d+/, '') ?? '') ?? columnIndex + 1;
        if (struckFormatIndexes.has(Number(formatIndex))) {
          scan.struckCellKeys.add(getCellKey(rowIndex, columnIndex));
        }
      } else if (name === 'is' && needsCells) {
        const runs = inlineStrings[scan.inlineRuns.size] ?? [];
        scan.inlineRuns.set(getCellKey(rowIndex, columnIndex), runs);
      } else if (name === 'row') {
        const { r: rowNumber, hidden } = getAttributes();
        rowIndex = rowNumber ? Number(rowNumber) - 1 : rowIndex + 1;
        columnIndex = -1;
        if (parseXmlBoolean(hidden)) scan.hiddenRowIndexes.add(rowIndex);
      } else if (name === 'col') {
        const { min, max, hidden } = getAttributes();
        if (parseXmlBoolean(hidden)) hideColumns(scan, Number(min) - 1, Number(max) - 1);
      }
    },
    onText(_text, elementName) {
      if (elementName === 'v' || elementName === 't') scan.filledCellCount += 1;
    },
  });
  return scan;
}

/** Removes the struck runs from partly struck cells, and records which cells are wholly struck. */
export function removeStruckRuns(cellMatrix: CellObject[][], scan: WorksheetScan): void {
  cellMatrix.forEach((cells, rowIndex) =>
    cells.forEach((cell, columnIndex) => {
      const cellKey = getCellKey(rowIndex, columnIndex);
      const runs = cell.r?.includes('rPr')
        ? listStringRuns(`<is>${cell.r}</is>`)[0]
        : scan.inlineRuns.get(cellKey);
      if (!runs?.length) return;

      const unstruckRuns = runs.filter(run => !(run.isStruck ?? scan.struckCellKeys.has(cellKey)));
      const unstruckText = unstruckRuns.map(run => run.text).join('');
      if (unstruckText.trim() === '') {
        scan.struckCellKeys.add(cellKey);
        return;
      }
      scan.struckCellKeys.delete(cellKey);
      if (unstruckRuns.length < runs.length) cell.v = unstruckText;
    }),
  );
}
