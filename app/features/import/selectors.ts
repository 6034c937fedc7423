import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { TableChoice } from '@forepeak/domain/check/columnChoice';
import { createImportDraft } from '@forepeak/domain/check/importDraft';
import type { CheckedLine, CheckReport } from '@forepeak/domain/check/types';
import { formatRowLocation } from '@forepeak/domain/table/sheet';

import { createEmptyRequisition } from '@app/data/requisitions/requisitionThunks';
import { selectCart } from '@app/data/requisitions/selectors';
import type { RootState } from '@app/store/types';

import type { OpenedSource } from './readSource';

const FIXABLE_FIELDS = ['codeText', 'description', 'unit', 'quantity', 'mismatch'] as const;

export const selectSource = (state: RootState): OpenedSource | null => state.import.source;
export const selectTableChoices = (state: RootState): TableChoice[] | undefined =>
  state.import.tableChoices;
export const selectReport = (state: RootState): CheckReport => state.import.report;
export const selectOriginalReport = (state: RootState): CheckReport => state.import.originalReport;
export const selectHasChanges = (state: RootState): boolean =>
  selectReport(state) !== selectOriginalReport(state);
export const selectDraft = createSelector([selectReport], createImportDraft);

const selectOriginalLinesById = createSelector(
  [selectOriginalReport],
  ({ lines, possibleLines }) => new Map([...lines, ...possibleLines].map(line => [line.id, line])),
);

export function selectOriginalLine(state: RootState, line: CheckedLine): CheckedLine {
  return selectOriginalLinesById(state).get(line.id) ?? line;
}

export function selectIsLineChanged(state: RootState, line: CheckedLine): boolean {
  const originalLine = selectOriginalLine(state, line);
  return FIXABLE_FIELDS.some(field => line[field] !== originalLine[field]);
}

const selectHasSeveralSheets = createSelector(
  [selectOriginalLinesById],
  linesById => new Set([...linesById.values()].map(line => line.sheetName)).size > 1,
);

/** Names the sheet only if the lines come from more than one. */
export function selectLineLocation(state: RootState, line: CheckedLine): string {
  const sheetName = selectHasSeveralSheets(state) ? line.sheetName : null;
  return formatRowLocation({ sheetName, rowNumber: line.rowNumber });
}

export function selectIsCartUnused(state: RootState): boolean {
  const { header, lines } = selectCart(state);
  return lines.length === 0 && shallowEqual(header, createEmptyRequisition(state).header);
}
