import type { Element } from 'domhandler';

import { countWrappedLines, escapeCellText } from '../export/cellText';
import { parseXmlBoolean } from '../table/formats/scanXml';
import type { CellArea } from './cellArea';
import { type CellStyle, GENERAL_FORMAT_ID, TEXT_FORMAT_ID } from './cellStyles';
import type { CellTemplate } from './cellTemplate';
import { formatValue, type FormValues } from './formValues';
import type { Form } from './readForm';
import { type CellContent, storeString } from './stringTable';
import { createElement, findChild } from './xml';

/** A cell with placeholders, and what is needed to fit values into it. */
export interface TemplateCell {
  element: Element;
  template: CellTemplate;
  style: CellStyle;
  area: CellArea;
}

export interface FilledCell extends CellContent {
  styleIndex: string;
  /** The points that wrapped text needs, or 0 for a value on one line. */
  wrappedHeight: number;
}

/** `countWrappedLines` measures text of this size. */
const MEASURED_FONT_SIZE = 10;
const LINE_HEIGHT_FACTOR = 1.35;
const ROW_PADDING_POINTS = 3;
const DAY_MS = 86_400_000;

function countLines(text: string, { area, style }: TemplateCell): number {
  return countWrappedLines(text, (area.width * MEASURED_FONT_SIZE) / style.fontSize);
}

function getDateSerial(isoDate: string, workbook: Element): number {
  const is1904System = parseXmlBoolean(findChild(workbook, 'workbookPr')?.attribs.date1904);
  return (Date.parse(isoDate) - Date.parse(is1904System ? '1904-01-01' : '1899-12-30')) / DAY_MS;
}

/** The format `0` would show a quantity of 2.5 as 3, and `0%` as 250%. */
function showsExactNumber({ formatKind, decimalCount }: CellStyle, value: number): boolean {
  if (formatKind === 'number') return Number(value.toFixed(decimalCount)) === value;
  return formatKind === 'general';
}

/** A number that is wider than its cell shrinks, because Excel would round it or show ####. */
function fillNumber(
  cell: TemplateCell,
  value: number,
  shownText: string,
  formatId: string | null,
): FilledCell {
  const fitMode = countLines(shownText, cell) > 1 ? 'shrinkToFit' : null;
  return {
    type: 'n',
    children: [createElement(cell.element, 'v', {}, String(value))],
    styleIndex: cell.style.getVariantIndex(formatId, fitMode),
    wrappedHeight: 0,
  };
}

function fillText({ stringTable }: Form, cell: TemplateCell, values: FormValues): FilledCell {
  const { element, template, style } = cell;
  const runs = template.runs
    .map(({ font, segments }) => {
      const texts = segments.map(segment =>
        typeof segment === 'string' ? segment : escapeCellText(formatValue(values[segment.field])),
      );
      return { font, text: texts.join('') };
    })
    .filter(run => run.text !== '');
  if (runs.length === 0) {
    return {
      type: 'n',
      children: [],
      styleIndex: style.getVariantIndex(null, null),
      wrappedHeight: 0,
    };
  }

  const owner = stringTable ?? element;
  const richText = runs.map(({ font, text }) => {
    const attributes = /^\s|\s$|\n/.test(text) ? { 'xml:space': 'preserve' } : undefined;
    const textElement = createElement(owner, 't', attributes, text);
    if (!font && runs.length === 1) return textElement;
    return createElement(owner, 'r', {}, font ? [font, textElement] : [textElement]);
  });
  const lineCount = countLines(runs.map(run => run.text).join(''), cell);
  // The text format keeps `=1+1` and `000101` as typed, even after someone edits the cell.
  const formatId = style.formatKind === 'text' ? null : TEXT_FORMAT_ID;
  return {
    ...storeString(stringTable, element, richText),
    styleIndex: style.getVariantIndex(formatId, lineCount > 1 ? 'wrapText' : null),
    wrappedHeight:
      lineCount > 1 ? lineCount * style.fontSize * LINE_HEIGHT_FACTOR + ROW_PADDING_POINTS : 0,
  };
}

/** A placeholder alone in its cell gives a number, or a date if the cell has a date format. */
export function fillCell(form: Form, cell: TemplateCell, values: FormValues): FilledCell {
  const { template, style } = cell;
  const value = template.soleField && values[template.soleField];
  if (typeof value === 'number') {
    const isExact = showsExactNumber(style, value);
    const text = isExact && style.decimalCount ? value.toFixed(style.decimalCount) : String(value);
    return fillNumber(cell, value, text, isExact ? null : GENERAL_FORMAT_ID);
  }
  if (typeof value === 'object' && style.formatKind === 'date') {
    return fillNumber(cell, getDateSerial(value.isoDate, form.workbook), formatValue(value), null);
  }
  return fillText(form, cell, values);
}
