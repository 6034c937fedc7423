import type * as ExcelJs from 'exceljs';

/**
 * Evaluates exceljs on first use, because it is large. This is the build without polyfills: the
 * default one replaces the global `Promise` on Hermes.
 */
export function loadExcelJs(): typeof ExcelJs {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('exceljs/dist/exceljs.bare.min.js');
}
