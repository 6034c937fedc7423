import { createSelector } from '@reduxjs/toolkit';

import { createImportDraft } from '@forepeak/domain/check/importDraft';
import type { CheckedLine, CheckReport } from '@forepeak/domain/check/types';
import { formatRowLocation } from '@forepeak/domain/table/sheet';

import type { RootState } from '@app/store/types';

import { createReportGroups } from './reportGroups';

const FIXABLE_FIELDS = ['codeText', 'description', 'unit', 'quantity'] as const;

export const selectFileName = (state: RootState): string | null => state.import.fileName;
export const selectReport = (state: RootState): CheckReport => state.import.report;
const selectOriginalLines = (state: RootState): CheckedLine[] => state.import.originalLines;
const selectOmittedLines = createSelector([selectReport], report => [
  ...report.omittedLines,
  ...report.possibleLines,
]);

export const selectDraft = createSelector([selectReport], createImportDraft);
export const selectReportGroups = createSelector(
  [selectReport, selectDraft, selectOmittedLines],
  createReportGroups,
);

function indexLinesById(...lineLists: CheckedLine[][]): Map<number, CheckedLine> {
  return new Map(lineLists.flat().map(line => [line.id, line]));
}

function getLine(linesById: Map<number, CheckedLine>, lineId: number): CheckedLine {
  const line = linesById.get(lineId);
  if (!line) throw new Error(`the report has no line with lineId ${lineId}`);
  return line;
}

const selectLinesById = createSelector(
  [(state: RootState) => selectReport(state).lines, selectOmittedLines],
  indexLinesById,
);
const selectOriginalLinesById = createSelector([selectOriginalLines], indexLinesById);

/** Also finds an omitted line, which stays on screen while its modal closes. */
export function selectReportLine(state: RootState, lineId: number): CheckedLine {
  return getLine(selectLinesById(state), lineId);
}

export function selectOriginalLine(state: RootState, lineId: number): CheckedLine {
  return getLine(selectOriginalLinesById(state), lineId);
}

export function selectIsLineChanged(state: RootState, line: CheckedLine): boolean {
  const originalLine = selectOriginalLine(state, line.id);
  return FIXABLE_FIELDS.some(field => line[field] !== originalLine[field]);
}

export function selectHasChanges(state: RootState): boolean {
  return (
    selectOmittedLines(state).length > 0 ||
    selectReport(state).lines.some(line => selectIsLineChanged(state, line))
  );
}

const selectHasSeveralSheets = createSelector(
  [selectOriginalLines],
  lines => new Set(lines.map(line => line.sheetName)).size > 1,
);

/** Names the sheet only if the lines come from more than one. */
export function selectLineLocation(state: RootState, line: CheckedLine): string {
  const sheetName = selectHasSeveralSheets(state) ? line.sheetName : null;
  return formatRowLocation({ sheetName, rowNumber: line.rowNumber });
}
