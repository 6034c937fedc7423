import type { WorkbookContent } from '../export/workbook';
import { assertNoPlaceholder } from './cellTemplate';
import { assertLegacyDrawingUnaffected, moveDrawing } from './drawings';
import { fillRows, type LayoutChanges } from './fillRows';
import { FormError } from './formError';
import type { FormSheet } from './formSheet';
import { getDocumentValues, getLineValues, listOmittedLabels } from './formValues';
import { type Form, readForm } from './readForm';
import { moveRanges, type RowExpansion } from './rowExpansion';
import { moveSheetRanges, moveTable, writeMerges } from './sheetRanges';
import { removeTemplateStrings } from './stringTable';
import { findChild, findOrInsertChild, getAttribute, listChildren, updateText } from './xml';

export interface FilledForm {
  bytes: Uint8Array;
  /** The labels of the header values that the file lacks. The user must see them before sharing. */
  omittedLabels: string[];
}

const PRINT_TITLES_NAME = '_xlnm.Print_Titles';
const ELEMENTS_BEFORE_CALCULATION = [
  'sheets',
  'functionGroups',
  'externalReferences',
  'definedNames',
];

function moveSheetObjects(
  { parts }: Form,
  sheet: FormSheet,
  expansion: RowExpansion,
  { addedMerges, enlargedRowNumbers }: LayoutChanges,
): void {
  const context = { ...expansion, sheetName: sheet.name, location: `Sheet "${sheet.name}"` };
  assertNoPlaceholder(sheet.name, context.location, 'the name of the sheet');
  writeMerges(sheet.root, [...sheet.merges, ...addedMerges], context);
  moveSheetRanges(sheet, context);
  for (const { type, path } of parts.listRelationships(sheet.path)) {
    if (type === 'drawing') moveDrawing(parts.openPart(path), enlargedRowNumbers, context);
    if (type === 'table') moveTable(parts.openPart(path), context);
    if (type === 'vmlDrawing') assertLegacyDrawingUnaffected(parts.readText(path), context);
  }
}

/** The print area and the print titles are defined names too. */
function moveDefinedNames({ workbook }: Form, expansion: RowExpansion): void {
  for (const definedName of listChildren(findChild(workbook, 'definedNames'))) {
    const name = getAttribute(definedName, 'name');
    updateText(definedName, ranges => {
      const context = { ...expansion, sheetName: '', location: `The name "${name}"` };
      const movedRanges = moveRanges(ranges, context);
      if (name !== PRINT_TITLES_NAME || movedRanges === ranges) return movedRanges;
      throw new FormError(
        `Sheet "${expansion.lineSheetName}": the rows to repeat on each page (Print Titles) must end above the line row, row ${expansion.lineRowNumber}.`,
      );
    });
  }
}

/** Excel rebuilds a missing calculation chain, but reports a stale one as corruption. */
function requestRecalculation({ parts, workbook, workbookPath }: Form): void {
  findOrInsertChild(workbook, 'calcPr', ELEMENTS_BEFORE_CALCULATION).attribs.fullCalcOnLoad = '1';
  const chain = parts.listRelationships(workbookPath).find(({ type }) => type === 'calcChain');
  if (chain) parts.removePart(workbookPath, chain);
}

/**
 * Fills a company's .xlsx form. Throws `FormError` for whatever it cannot move correctly. A form
 * that it fills with two lines, it fills with any content.
 */
export function fillForm(formBytes: Uint8Array, content: WorkbookContent): FilledForm {
  const { header, lines } = content;
  if (lines.length === 0) throw new RangeError('content.lines must not be empty');

  const form = readForm(formBytes);
  const { fields, lineSheet, lineRowNumber } = form;
  const expansion = { lineSheetName: lineSheet.name, lineRowNumber, lineCount: lines.length };
  const documentValues = getDocumentValues(content, fields);
  const values = {
    document: documentValues,
    lines: lines.map((line, index) => ({
      ...documentValues,
      ...getLineValues(line, index, fields),
    })),
  };

  if (form.stringTable) removeTemplateStrings(form.stringTable);
  for (const sheet of form.sheets) {
    const layoutChanges = fillRows(form, sheet, expansion, values);
    moveSheetObjects(form, sheet, expansion, layoutChanges);
  }
  moveDefinedNames(form, expansion);
  requestRecalculation(form);
  return { bytes: form.parts.saveFile(), omittedLabels: listOmittedLabels(header, fields) };
}
