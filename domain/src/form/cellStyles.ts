import type { Element } from 'domhandler';

import { parseXmlBoolean } from '../table/formats/scanXml';
import { createElement, findChild, findOrInsertChild, getAttribute, listChildren } from './xml';

export const GENERAL_FORMAT_ID = '0';
export const TEXT_FORMAT_ID = '49';

/** How a value that is wider than its cell stays readable. Each is an attribute of `alignment`. */
export type FitMode = 'wrapText' | 'shrinkToFit';

export interface CellStyle {
  /** `number` shows only the digits. `other` may scale the value, or add a unit or a currency. */
  formatKind: 'general' | 'number' | 'date' | 'text' | 'other';
  /** The decimals that the number format shows. */
  decimalCount: number;
  fontSize: number;
  /** True if text that is too long continues over the empty cells to its right. */
  canOverflow: boolean;
  /** Returns the index of a copy of this style. A null argument leaves that property as it is. */
  getVariantIndex(formatId: string | null, fitMode: FitMode | null): string;
}

const DEFAULT_FONT_SIZE = 11;
const BUILT_IN_DATE_FORMAT_ID = /^(?:1[4-7]|22|2[7-9]|3[016]|5[0-8])$/;
const BUILT_IN_FORMAT_CODES: Record<string, string> = {
  [GENERAL_FORMAT_ID]: 'General',
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  [TEXT_FORMAT_ID]: '@',
};
/** Quoted and escaped text, and colours, conditions and locales in brackets. */
const FORMAT_LITERAL = /"[^"]*"|\\.|\[[^\]]*\]/g;
const OVERFLOWING_ALIGNMENTS = ['general', 'left', 'centerContinuous'];
const ELEMENTS_BEFORE_CELL_FORMATS = ['numFmts', 'fonts', 'fills', 'borders', 'cellStyleXfs'];

/** The built-in date formats share one code here, and the rarely used ones have none. */
function getFormatCode(styleSheet: Element, formatId: string): string {
  const customFormat = listChildren(findChild(styleSheet, 'numFmts')).find(
    ({ attribs }) => attribs.numFmtId === formatId,
  );
  if (customFormat) return getAttribute(customFormat, 'formatCode');
  return BUILT_IN_DATE_FORMAT_ID.test(formatId) ? 'd/m/y' : (BUILT_IN_FORMAT_CODES[formatId] ?? '');
}

function getFormatKind(formatCode: string): CellStyle['formatKind'] {
  if (/^general$/i.test(formatCode)) return 'general';
  if (/^(?:#,##)?0+(?:\.[0#]+)?$/.test(formatCode)) return 'number';
  const symbols = formatCode.replace(FORMAT_LITERAL, '');
  if (/[dy]/i.test(symbols)) return 'date';
  return symbols.trim() === '@' ? 'text' : 'other';
}

function createVariant(format: Element, formatId: string | null, fitMode: FitMode | null): Element {
  const variant = format.cloneNode(true);
  if (formatId) Object.assign(variant.attribs, { numFmtId: formatId, applyNumberFormat: '1' });
  if (fitMode) {
    const alignment = findOrInsertChild(variant, 'alignment', []);
    const { wrapText, shrinkToFit, ...otherAttributes } = alignment.attribs;
    alignment.attribs = { ...otherAttributes, [fitMode]: '1' };
    variant.attribs.applyAlignment = '1';
  }
  return variant;
}

/** Variants are appended to `styleSheet`, so the form's own styles keep their indexes. */
export function readCellStyle(styleSheet: Element, styleIndex = '0'): CellStyle {
  const formatList = findOrInsertChild(styleSheet, 'cellXfs', ELEMENTS_BEFORE_CELL_FORMATS);
  const format = listChildren(formatList)[Number(styleIndex)] ?? createElement(formatList, 'xf');
  const { numFmtId = GENERAL_FORMAT_ID, fontId = '0' } = format.attribs;
  const { horizontal = 'general', wrapText } = findChild(format, 'alignment')?.attribs ?? {};
  const font = listChildren(findChild(styleSheet, 'fonts'))[Number(fontId)];
  const formatCode = getFormatCode(styleSheet, numFmtId);
  const variantIndexes = new Map<string, string>();

  return {
    formatKind: getFormatKind(formatCode),
    decimalCount: /\.([0#?]+)/.exec(formatCode)?.[1]?.length ?? 0,
    fontSize: Number(findChild(font, 'sz')?.attribs.val ?? DEFAULT_FONT_SIZE),
    canOverflow: !parseXmlBoolean(wrapText) && OVERFLOWING_ALIGNMENTS.includes(horizontal),
    getVariantIndex(formatId, fitMode) {
      if (!formatId && !fitMode) return styleIndex;
      const key = `${formatId} ${fitMode}`;
      let index = variantIndexes.get(key);
      if (!index) {
        const formatCount = listChildren(formatList).length;
        formatList.children.push(createVariant(format, formatId, fitMode));
        formatList.attribs.count = String(formatCount + 1);
        index = String(formatCount);
        variantIndexes.set(key, index);
      }
      return index;
    },
  };
}
