import type * as SheetJs from '@e965/xlsx';

/** The package exports `parse_zip`, but does not declare its type. */
type SheetJsModule = typeof SheetJs & {
  parse_zip(container: unknown, options: SheetJs.ParsingOptions): SheetJs.WorkBook;
};

/** Values and number formats only. `cellStyles` would allocate every formatted empty cell. */
export const PARSING_OPTIONS: SheetJs.ParsingOptions = {
  dense: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

/** Evaluates SheetJS on first use, because it is large. This build has the code pages of Excel 95. */
export function loadSheetJs(): SheetJsModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@e965/xlsx');
}

/** Parses inflated parts. `read` would inflate the whole archive, with its pictures and no limit. */
export function parseZipParts(
  parts: Iterable<[string, Uint8Array]>,
  sheetIndexes?: number[],
): SheetJs.WorkBook {
  const sheetJs = loadSheetJs();
  const container = sheetJs.CFB.utils.cfb_new();
  // `unsafe` skips a search for an existing entry with the same path.
  for (const [path, bytes] of parts) {
    sheetJs.CFB.utils.cfb_add(container, path, bytes, { unsafe: true });
  }
  return sheetJs.parse_zip(container, { ...PARSING_OPTIONS, sheets: sheetIndexes });
}
