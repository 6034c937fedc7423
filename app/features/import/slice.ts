import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { assignOutcomes } from '@forepeak/domain/check/lineOutcomes';
import { fixLine, type LineFix, removeLine } from '@forepeak/domain/check/report';
import type { CheckedLine, CheckReport } from '@forepeak/domain/check/types';

/** The list under review. It is never stored. */
interface ImportState {
  /** Null for a pasted list. */
  fileName: string | null;
  /** The lines before any fix. */
  originalLines: CheckedLine[];
  report: CheckReport;
  /** The lines that the user has left out. `report` does not contain them. */
  omittedLines: CheckedLine[];
}

const initialState: ImportState = {
  fileName: null,
  originalLines: [],
  report: { header: {}, lines: [], skippedRows: [], warnings: [] },
  omittedLines: [],
};

/** Replaces the line that has the same id, or inserts `line` in source order. */
function upsertLine(lines: CheckedLine[], line: CheckedLine): CheckedLine[] {
  return [...lines.filter(({ id }) => id !== line.id), line].sort(
    (first, second) => first.id - second.id,
  );
}

// The reducers read `current(state)`, because a draft would create a proxy for every line.
export const importSlice = createSlice({
  name: 'import',
  initialState,
  reducers: {
    startReview: (
      _state,
      { payload }: PayloadAction<Pick<ImportState, 'fileName' | 'report'>>,
    ) => ({ ...payload, originalLines: payload.report.lines, omittedLines: [] }),
    fixReportLine(state, { payload }: PayloadAction<{ lineId: number; fix: LineFix }>) {
      state.report = fixLine(current(state).report, payload.lineId, payload.fix);
    },
    omitReportLine(state, { payload: line }: PayloadAction<CheckedLine>) {
      const { report, omittedLines } = current(state);
      state.report = removeLine(report, line.id);
      state.omittedLines = upsertLine(omittedLines, line);
    },
    /** Reverts a fixed or omitted line to the earlier version in the payload. */
    restoreReportLine(state, { payload: line }: PayloadAction<CheckedLine>) {
      const { report, omittedLines } = current(state);
      state.report.lines = assignOutcomes(upsertLine(report.lines, line));
      state.omittedLines = omittedLines.filter(({ id }) => id !== line.id);
    },
  },
});

export const { fixReportLine, omitReportLine, restoreReportLine, startReview } =
  importSlice.actions;
