import type { Element } from 'domhandler';

import { createElement, getText, listChildren } from './xml';

/** The `t` attribute and the children of a `c` element. */
export interface CellContent {
  type: 'n' | 's' | 'inlineStr';
  children: Element[];
}

/** Empties the strings that have placeholders, which no cell uses after filling. */
export function removeTemplateStrings(stringTable: Element): void {
  const emptyString = createElement(stringTable, 'si', {}, [createElement(stringTable, 't')]);
  stringTable.children = listChildren(stringTable, 'si').map(richText =>
    getText(richText).includes('{{') ? emptyString : richText,
  );
  // Both counts are optional, and would be stale.
  delete stringTable.attribs.count;
  delete stringTable.attribs.uniqueCount;
}

/** Stores `richText` as the workbook stores its own strings: in `stringTable`, or else inline. */
export function storeString(
  stringTable: Element | undefined,
  cell: Element,
  richText: Element[],
): CellContent {
  if (!stringTable) {
    return { type: 'inlineStr', children: [createElement(cell, 'is', {}, richText)] };
  }
  const index = stringTable.children.length;
  stringTable.children.push(createElement(stringTable, 'si', {}, richText));
  return { type: 's', children: [createElement(cell, 'v', {}, String(index))] };
}
