import { strToU8 } from 'fflate';

import { assertWithinLimit } from '../limits';
import { decodeXml, listElements } from './scanXml';
import { parseZipParts } from './sheetJs';
import type { WorkbookContent, WorkbookOptions } from './types';
import { convertWorkbook, getCellMatrix } from './worksheet';
import { findStruckFormats, removeStruckRuns, scanWorksheet } from './xlsxStyles';
import { normalizePartPath, type ZipArchive } from './zipParts';

/** The parts that SheetJS needs besides worksheets. Pictures, drawings and comments are not inflated. */
const SHARED_PART_PATH =
  /^(?:\[content_types\]\.xml|xl\/(?!calcchain|comments)(?:persons\/)?[^/]+\.xml|xl\/_rels\/workbook\.xml\.rels)$/;
const HYPERLINKS_TAG = /<(?:\w+:)?hyperlinks>/;

/** Returns the path of each sheet in tab order, or null for a chart or an excluded hidden sheet. */
function listSheetPaths(
  parts: Map<string, Uint8Array>,
  options: WorkbookOptions,
): (string | null)[] {
  const relationships = listElements(
    decodeXml(parts.get('xl/_rels/workbook.xml.rels')),
    'Relationship',
  );
  const relationshipsById = new Map(relationships.map(element => [element.Id, element]));
  return listElements(decodeXml(parts.get('xl/workbook.xml')), 'sheet').map(sheet => {
    const id = Object.entries(sheet).find(([name]) => name.endsWith(':id'))?.[1];
    const { Type: type, Target: target = '' } = relationshipsById.get(id) ?? {};
    const isHidden = (sheet.state ?? 'visible') !== 'visible';
    if (!type?.endsWith('/worksheet') || (isHidden && !options.includesHiddenSheets)) return null;
    return normalizePartPath(target.startsWith('/') ? target : `xl/${target}`);
  });
}

/** SheetJS allocates a cell for every address that a link covers, which can be the whole sheet. */
function truncateAtHyperlinks(bytes: Uint8Array, xml: string): Uint8Array {
  const index = xml.search(HYPERLINKS_TAG);
  return index === -1 ? bytes : bytes.subarray(0, -strToU8(xml.slice(index)).length);
}

/** Reads an .xlsx or .xlsm file. */
export function readXlsx(archive: ZipArchive, options: WorkbookOptions): WorkbookContent {
  const parts = archive.inflateParts(archive.paths.filter(path => SHARED_PART_PATH.test(path)));
  const struckFormatIndexes = findStruckFormats(decodeXml(parts.get('xl/styles.xml')));
  const sheetPaths = listSheetPaths(parts, options);
  const sheetParts = archive.inflateParts(sheetPaths.filter(path => path !== null));

  let filledCellCount = 0;
  const scans = sheetPaths.map(path => {
    const bytes = path && sheetParts.get(path);
    if (!bytes) return undefined;
    const xml = decodeXml(bytes);
    const scan = scanWorksheet(xml, struckFormatIndexes);
    filledCellCount += scan.filledCellCount;
    assertWithinLimit(options.limits, 'cellCount', filledCellCount);
    parts.set(path, truncateAtHyperlinks(bytes, xml));
    return scan;
  });

  const workbook = parseZipParts(
    parts,
    [...scans.keys()].filter(index => scans[index]),
  );
  workbook.SheetNames.forEach((name, index) => {
    const scan = scans[index];
    if (!scan) return;
    // SheetJS omits a sheet that it cannot parse, without an error.
    if (!workbook.Sheets[name]) throw new Error(`worksheet ${sheetPaths[index]} cannot be parsed`);
    removeStruckRuns(getCellMatrix(workbook.Sheets[name]), scan);
  });
  return convertWorkbook(workbook, scans, options);
}
