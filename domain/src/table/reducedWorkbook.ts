import { strToU8, type Zippable, zipSync } from 'fflate';

import { assertWithinLimit, type TableLimits } from './limits';
import { TableError } from './tableError';
import { inflateValueParts } from './workbookParts';

/** The first column of a merged range that spans several rows. */
export interface VerticalMerge {
  columnLetters: string;
  firstRowNumber: number;
  lastRowNumber: number;
}

interface ReducedWorkbook {
  bytes: Uint8Array;
  mergesBySheetId: Map<number, VerticalMerge[]>;
}

const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const SHARED_PART_PATHS = ['xl/sharedStrings.xml', 'xl/styles.xml'];

const EMPTY_CELL_ELEMENT = /<c r="[^<>]*(?:\/>|><\/c>)/g;
const EMPTY_ROW_ELEMENT = /<row [^<>]*(?:\/>|>\s*<\/row>)/g;
const CELL_PAST_COLUMN_ZZ = /<c [^<>]*\br="([A-Z]{3}\d+)"/;
const MAX_COLUMN_COUNT = 702;
const HIDDEN_COLUMN_TAG = /<col [^<>]*hidden="(?:1|true)"[^<>]*/g;
const MERGED_RANGE = /<mergeCell ref="([A-Z]{1,2})(\d+):[A-Z]+(\d+)"/g;

/** Returns a part without the `x:` element prefix of .NET programs, which exceljs cannot read. */
function getPartXml(parts: Map<string, string>, path: string): string {
  const xml = parts.get(path);
  if (xml === undefined) throw new Error(`workbook part ${path} is missing`);
  return xml.replace(/(<\/?)x:/g, '$1');
}

function getAttribute(tag: string, name: string): string {
  return new RegExp(`\\s${name}=(["'])(.*?)\\1`).exec(tag)?.[2] ?? '';
}

function countMatches(text: string, globalPattern: RegExp): number {
  let matchCount = 0;
  while (globalPattern.test(text)) matchCount += 1;
  return matchCount;
}

/** Returns the worksheets in tab order, without chart sheets. `name` is still XML-escaped. */
function listWorksheets(
  parts: Map<string, string>,
): { name: string; state: string; path: string }[] {
  const relationshipTags = getPartXml(parts, RELATIONSHIPS_PATH).match(/<Relationship\s[^<]*/g);
  const targets = new Map(
    relationshipTags?.map(tag => [getAttribute(tag, 'Id'), getAttribute(tag, 'Target')]),
  );
  const sheetTags = getPartXml(parts, WORKBOOK_PATH).match(/<sheet\s[^<]*/g) ?? [];
  return sheetTags
    .map(tag => ({
      name: getAttribute(tag, 'name'),
      state: getAttribute(tag, 'state') || 'visible',
      path: `xl/${targets.get(getAttribute(tag, '\\w+:id'))?.replace(/^\/xl\//, '')}`,
    }))
    .filter(({ path }) => !/^xl\/(?:chart|dialog|macro)sheets\//.test(path));
}

function extractFilledRows(sheetXml: string): string {
  if (!sheetXml.includes('</worksheet>')) throw new Error('worksheet XML is truncated');
  const rowsXml = (sheetXml.split(/<\/?sheetData>/, 2)[1] ?? '')
    .replace(EMPTY_CELL_ELEMENT, '')
    .replace(EMPTY_ROW_ELEMENT, '');
  const distantAddress = CELL_PAST_COLUMN_ZZ.exec(rowsXml)?.[1];
  if (distantAddress) {
    throw new TableError(
      `Cell ${distantAddress} is past column ZZ, which is the limit. Delete the columns after ZZ.`,
    );
  }
  return rowsXml;
}

/** Returns the column definitions that hide columns, cut off at column ZZ. */
function extractHiddenColumns(sheetXml: string): string {
  const columnTags = (sheetXml.match(HIDDEN_COLUMN_TAG) ?? [])
    .slice(0, MAX_COLUMN_COUNT)
    .map(tag => {
      const getBound = (name: string): number =>
        Math.min(Number(getAttribute(tag, name)), MAX_COLUMN_COUNT);
      return `<col min="${getBound('min')}" max="${getBound('max')}" hidden="1"/>`;
    });
  return `<cols>${columnTags.join('')}</cols>`;
}

function listVerticalMerges(sheetXml: string): VerticalMerge[] {
  return Array.from(sheetXml.matchAll(MERGED_RANGE), ([, columnLetters = '', first, last]) => ({
    columnLetters,
    firstRowNumber: Number(first),
    lastRowNumber: Number(last),
  })).filter(merge => merge.lastRowNumber > merge.firstRowNumber);
}

/**
 * Copies the filled cells of a workbook into a new one, within `limits`. exceljs allocates an object
 * for every cell of a merged, named or validated range, so one range over whole columns would exhaust
 * memory. It also throws on the drawings and comments of some programs.
 */
export function reduceWorkbook(bytes: Uint8Array, limits: TableLimits): ReducedWorkbook {
  const parts = inflateValueParts(bytes, limits);
  const files: Zippable = {};
  const mergesBySheetId = new Map<number, VerticalMerge[]>();
  let sheetTags = '';
  let relationshipTags = '';
  let rowCount = 0;
  let cellCount = 0;

  listWorksheets(parts).forEach(({ name, state, path }, index) => {
    const sheetXml = getPartXml(parts, path);
    parts.delete(path);
    const rowsXml = extractFilledRows(sheetXml);
    rowCount += countMatches(rowsXml, /<row\b/g);
    cellCount += countMatches(rowsXml, /<c\b/g);
    assertWithinLimit(limits, 'rowCount', rowCount);
    assertWithinLimit(limits, 'workbookCellCount', cellCount);

    const id = index + 1;
    const target = `worksheets/sheet${id}.xml`;
    files[`xl/${target}`] = strToU8(
      `<worksheet>${extractHiddenColumns(sheetXml)}<sheetData>${rowsXml}</sheetData></worksheet>`,
    );
    sheetTags += `<sheet name="${name}" state="${state}" sheetId="${id}" r:id="rId${id}"/>`;
    relationshipTags += `<Relationship Id="rId${id}" Target="${target}"/>`;
    mergesBySheetId.set(id, listVerticalMerges(sheetXml));
  });

  files[WORKBOOK_PATH] = strToU8(
    `<workbook>${getDateSystemTag(parts)}<sheets>${sheetTags}</sheets></workbook>`,
  );
  files[RELATIONSHIPS_PATH] = strToU8(`<Relationships>${relationshipTags}</Relationships>`);
  for (const path of SHARED_PART_PATHS) {
    if (parts.has(path)) files[path] = strToU8(getPartXml(parts, path));
  }
  return { bytes: zipSync(files, { level: 0 }), mergesBySheetId };
}

function getDateSystemTag(parts: Map<string, string>): string {
  const isDate1904 = /\sdate1904="(?:1|true)"/.test(getPartXml(parts, WORKBOOK_PATH));
  return `<workbookPr date1904="${Number(isDate1904)}"/>`;
}
