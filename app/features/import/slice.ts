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

function excludeLines(lines: CheckedLine[], excludedLines: CheckedLine[]): CheckedLine[] {
  const excludedIds = new Set(excludedLines.map(line => line.id));
  return lines.filter(line => !excludedIds.has(line.id));
}

/** Replaces the lines that have the same ids, and inserts the others in source order. */
function upsertLines(lines: CheckedLine[], newLines: CheckedLine[]): CheckedLine[] {
  return [...excludeLines(lines, newLines), ...newLines].sort(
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
      state.omittedLines = upsertLines(omittedLines, [line]);
    },
    keepLinesWithoutCode(state, { payload: lines }: PayloadAction<CheckedLine[]>) {
      const { report } = current(state);
      // Each line is fixed in a report of its own, so that the whole report is checked only once.
      const fixedLines = lines.flatMap(
        line => fixLine({ ...report, lines: [line] }, line.id, { item: null }).lines,
      );
      state.report.lines = assignOutcomes(upsertLines(report.lines, fixedLines));
    },
    /** Reverts fixed or omitted lines to the earlier versions in the payload. */
    restoreReportLines(state, { payload: lines }: PayloadAction<CheckedLine[]>) {
      const { report, omittedLines } = current(state);
      state.report.lines = assignOutcomes(upsertLines(report.lines, lines));
      state.omittedLines = excludeLines(omittedLines, lines);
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
