import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import { fixLines, omitLines, restoreLines } from '@forepeak/domain/check/reportChanges';
import type { CheckedLine, CheckReport, LineChange } from '@forepeak/domain/check/types';

/** The list under review. It is never stored. */
interface ImportState {
  /** Null for a pasted list. */
  fileName: string | null;
  /** The lines before any fix. */
  originalLines: CheckedLine[];
  report: CheckReport;
}

const initialState: ImportState = {
  fileName: null,
  originalLines: [],
  report: {
    header: {},
    lines: [],
    possibleLines: [],
    omittedLines: [],
    skippedRows: [],
    warnings: [],
  },
};

// The reducers read `current(state)`, because a draft would create a proxy for every line.
export const importSlice = createSlice({
  name: 'import',
  initialState,
  reducers: {
    startReview: (
      _state,
      { payload }: PayloadAction<Pick<ImportState, 'fileName' | 'report'>>,
    ) => ({
      ...payload,
      originalLines: [...payload.report.lines, ...payload.report.possibleLines],
    }),
    fixReportLine(state, { payload }: PayloadAction<LineChange>) {
      state.report = fixLines(current(state).report, [payload]);
    },
    omitReportLine(state, { payload: line }: PayloadAction<CheckedLine>) {
      state.report = omitLines(current(state).report, [line]);
    },
    keepLinesWithoutCode(state, { payload: lines }: PayloadAction<CheckedLine[]>) {
      const changes = lines.map(line => ({ lineId: line.id, fix: { item: null } }));
      state.report = fixLines(current(state).report, changes);
    },
    /** Reverts fixed or omitted lines to the earlier versions in the payload. */
    restoreReportLines(state, { payload: lines }: PayloadAction<CheckedLine[]>) {
      state.report = restoreLines(current(state).report, lines);
    },
  },
});

export const {
  fixReportLine,
  keepLinesWithoutCode,
  omitReportLine,
  restoreReportLines,
  startReview,
} = importSlice.actions;
