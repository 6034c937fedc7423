import type { MatchesByDescription } from '../check/itemMatches';
import { listCorrections } from '../check/lineAnswers';
import { formatOriginalText, getSkipReason } from '../check/report';
import type { CheckedLine, CheckReport } from '../check/types';
import { loadExcelJs } from '../table/loadExcelJs';
import { formatRowLocation } from '../table/sheet';
import { getPageSetup } from './printSetup';
import type { LineColumn } from './sheetContent';
import { addHeadingRow, addLineRows } from './workbook';

export interface FindingsContent {
  /** The result of `checkRequisition`. */
  originalReport: CheckReport;
  /** That report with the user's changes, which take the place of Forepeak's proposals. */
  report: CheckReport;
  matches: MatchesByDescription;
}

interface Finding {
  line: CheckedLine;
  text: string;
  corrections: string[];
}

/** The most that an Excel cell holds. */
const MAX_CELL_LENGTH = 32_767;

const COLUMNS: LineColumn<Finding>[] = [
  { heading: 'Row', width: 18, alignment: 'left', getValue: ({ line }) => formatRowLocation(line) },
  {
    heading: 'Original',
    width: 50,
    alignment: 'left',
    getValue: ({ line }) => formatOriginalText(line).slice(0, MAX_CELL_LENGTH),
  },
  {
    heading: 'Finding',
    width: 42,
    alignment: 'left',
    getValue: ({ text }) => text.slice(0, MAX_CELL_LENGTH),
  },
  {
    heading: 'Proposed correction',
    width: 60,
    alignment: 'left',
    getValue: ({ corrections }) => corrections.join('\n'),
  },
];

function describeOrder({ item, description, quantity, unit }: CheckedLine): string {
  const itemText = item ? `${item.code} ${item.name}` : `${description}, without a code`;
  return `Order ${quantity} ${item?.unit ?? unit} of ${itemText}`;
}

/** `line` is undefined if the user has left it out. */
function listUserChanges(originalLine: CheckedLine, line: CheckedLine | undefined): string[] {
  if (!line) return ['Leave out'];
  if (line.isImportable) {
    const isUnchanged =
      originalLine.isImportable && describeOrder(line) === describeOrder(originalLine);
    return isUnchanged ? [] : [describeOrder(line)];
  }
  return line.item && line.code !== originalLine.code
    ? [`Use ${line.item.code} (${line.item.name})`]
    : [];
}

function listFindings({ originalReport, report, matches }: FindingsContent): Finding[] {
  const linesById = new Map(
    [...report.lines, ...report.possibleLines].map(line => [line.id, line]),
  );
  const createFinding = (originalLine: CheckedLine, reason: string): Finding => {
    const line = linesById.get(originalLine.id);
    const corrections = [
      ...listUserChanges(originalLine, line),
      ...(line ? listCorrections(line, matches) : []),
    ];
    return {
      line: originalLine,
      text: reason || (corrections.length > 0 ? 'Changed on review.' : 'OK'),
      corrections,
    };
  };
  const findings = [
    ...originalReport.lines.map(line => createFinding(line, line.reason)),
    ...originalReport.possibleLines.map(line => createFinding(line, getSkipReason(line))),
  ];
  const sheetNames = [...new Set(findings.map(({ line }) => line.sheetName))];
  return findings.sort(
    ({ line: first }, { line: second }) =>
      sheetNames.indexOf(first.sheetName) - sheetNames.indexOf(second.sheetName) ||
      first.rowNumber - second.rowNumber ||
      first.id - second.id,
  );
}

/** Returns the bytes of the .xlsx file that goes back to the sender of a checked list. */
export async function buildFindingsWorkbook(content: FindingsContent): Promise<Uint8Array> {
  const { Workbook } = loadExcelJs();
  const workbook = new Workbook();
  workbook.creator = 'Forepeak';
  const sheet = workbook.addWorksheet('Findings');
  sheet.columns = COLUMNS.map(({ width }) => ({ width }));

  const headingRow = addHeadingRow(sheet, COLUMNS);
  addLineRows(sheet, COLUMNS, listFindings(content));
  sheet.views = [{ state: 'frozen', ySplit: headingRow.number, showGridLines: false }];
  sheet.autoFilter = { from: 'A1', to: { row: sheet.rowCount, column: COLUMNS.length } };
  sheet.pageSetup = getPageSetup(
    COLUMNS.reduce((sum, { width }) => sum + width, 0),
    headingRow.number,
  );
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}
