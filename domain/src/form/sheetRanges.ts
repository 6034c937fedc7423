import type { Element } from 'domhandler';

import { assertNoPlaceholder } from './cellTemplate';
import { formatCellLocation, FormError } from './formError';
import type { FormSheet } from './formSheet';
import { type CellRange, formatRange, offsetRows, parseRange } from './references';
import {
  type FormulaContext,
  moveFirstRow,
  moveFormula,
  moveLastRow,
  moveRanges,
  repeatFormula,
  spansLineRow,
} from './rowExpansion';
import {
  createElement,
  findChild,
  findElements,
  findOrInsertChild,
  getAttribute,
  getLocalName,
  getText,
  listChildren,
  updateAttribute,
  updateText,
} from './xml';

const ELEMENTS_BEFORE_MERGES = [
  'sheetData',
  'sheetCalcPr',
  'sheetProtection',
  'protectedRanges',
  'scenarios',
  'autoFilter',
  'sortState',
  'dataConsolidate',
  'customSheetViews',
];
/** Their attribute `ref` or `sqref` lists cells of their own sheet. */
const RANGE_ELEMENTS = [
  'dimension',
  'protectedRange',
  'autoFilter',
  'sortState',
  'sortCondition',
  'hyperlink',
  'ignoredError',
  'table',
];
const RULE_LABELS: Record<string, string> = {
  conditionalFormatting: 'conditional format',
  dataValidation: 'data validation',
};
const UNSUPPORTED_FEATURES: Record<string, string> = {
  sparklineGroups: 'sparklines',
  scenarios: 'scenarios',
  dataRefs: 'consolidated ranges',
};

function moveMerge(merge: CellRange, context: FormulaContext): CellRange[] {
  const { sheetName, lineSheetName, lineRowNumber, lineCount } = context;
  if (sheetName !== lineSheetName) return [merge];
  if (spansLineRow(merge, context)) {
    throw new FormError(
      `${formatCellLocation(sheetName, formatRange(merge))}: the line row is merged with another row, so it cannot be repeated. Unmerge these cells.`,
    );
  }
  return merge.firstRow === lineRowNumber
    ? Array.from({ length: lineCount }, (_, lineIndex) => offsetRows(merge, lineIndex))
    : [offsetRows(merge, moveFirstRow(merge.firstRow, context) - merge.firstRow)];
}

export function writeMerges(root: Element, merges: CellRange[], context: FormulaContext): void {
  if (merges.length === 0) return;
  const mergeList = findOrInsertChild(root, 'mergeCells', ELEMENTS_BEFORE_MERGES);
  mergeList.children = merges
    .flatMap(merge => moveMerge(merge, context))
    .map(merge => createElement(mergeList, 'mergeCell', { ref: formatRange(merge) }));
  mergeList.attribs.count = String(mergeList.children.length);
}

/** A rule's formulas are written for its first row, and apply to its other rows as copies. */
function moveRule(rule: Element, sheetContext: FormulaContext): void {
  // The extensions of Excel 2010 have the ranges and formulas in elements of their own.
  const rangesElement = findChild(rule, 'sqref');
  const rangesText = getAttribute(rule, 'sqref') || getText(rangesElement);
  const { sheetName, lineSheetName, lineRowNumber } = sheetContext;
  const location = `${formatCellLocation(sheetName, rangesText)}, ${RULE_LABELS[getLocalName(rule)]}`;
  const context = { ...sheetContext, location };

  const ranges = rangesText.trim().split(/\s+/).map(parseRange);
  const firstRow = Math.min(...ranges.map(range => range.firstRow));
  const reachesLines =
    sheetName === lineSheetName &&
    firstRow <= lineRowNumber &&
    ranges.some(range => range.lastRow >= lineRowNumber);
  const moveRuleFormula = (formula: string): string =>
    reachesLines ? repeatFormula(formula, firstRow, 0, context) : moveFormula(formula, context);

  for (const formula of findElements([rule], ['formula', 'formula1', 'formula2', 'f'])) {
    if (!findChild(formula, 'f')) updateText(formula, moveRuleFormula);
  }
  for (const threshold of findElements([rule], ['cfvo'])) {
    updateAttribute(threshold, 'val', moveRuleFormula);
  }
  updateAttribute(rule, 'sqref', text => moveRanges(text, context));
  if (rangesElement) updateText(rangesElement, text => moveRanges(text, context));
}

function moveRangeAttributes(elements: Element[], context: FormulaContext): void {
  for (const element of findElements(elements, RANGE_ELEMENTS)) {
    // With a relationship id, a link's `location` is in another document.
    const isExternal = Object.keys(element.attribs).some(name => name.endsWith(':id'));
    for (const name of isExternal ? ['ref'] : ['ref', 'sqref', 'location']) {
      updateAttribute(element, name, text => moveRanges(text, context));
    }
  }
}

/** Moves whatever refers to rows in a worksheet, apart from its cells and merges. */
export function moveSheetRanges({ root }: FormSheet, context: FormulaContext): void {
  const elements = listChildren(root).filter(child => getLocalName(child) !== 'sheetData');
  const [unsupportedElement] = findElements(elements, Object.keys(UNSUPPORTED_FEATURES));
  if (unsupportedElement) {
    const feature = UNSUPPORTED_FEATURES[getLocalName(unsupportedElement)];
    throw new FormError(`${context.location}: ${feature} cannot be moved. Delete them.`);
  }
  const marginText = getText(findChild(root, 'headerFooter'));
  assertNoPlaceholder(marginText, context.location, 'the page header or footer');

  moveRangeAttributes(elements, context);
  for (const rule of findElements(elements, Object.keys(RULE_LABELS))) moveRule(rule, context);
  if (context.sheetName !== context.lineSheetName) return;
  for (const pageBreak of findElements(findElements(elements, ['rowBreaks']), ['brk'])) {
    // `id` is the number of the row above the break.
    updateAttribute(pageBreak, 'id', id => String(moveLastRow(Number(id), context)));
  }
}

/** Moves a range that was made with Excel's "Format as Table". */
export function moveTable(table: Element, context: FormulaContext): void {
  const { firstRow, lastRow } = parseRange(getAttribute(table, 'ref'));
  const { sheetName, lineSheetName, lineRowNumber, location } = context;
  const hasLines =
    sheetName === lineSheetName && firstRow <= lineRowNumber && lineRowNumber <= lastRow;
  for (const column of findElements([table], ['tableColumn'])) {
    assertNoPlaceholder(getAttribute(column, 'name'), location, 'the heading of a table');
  }
  for (const formula of findElements([table], ['calculatedColumnFormula', 'totalsRowFormula'])) {
    const isRepeated = hasLines && getLocalName(formula) === 'calculatedColumnFormula';
    updateText(formula, text =>
      isRepeated ? repeatFormula(text, lineRowNumber, 0, context) : moveFormula(text, context),
    );
  }
  moveRangeAttributes([table], context);
}
