import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TableChoice } from '@forepeak/domain/check/columnChoice';
import type { CheckReport } from '@forepeak/domain/check/types';

import type { OpenedSource } from './readSource';

/** The list under review. It is never stored. */
interface ImportState {
  source: OpenedSource | null;
  /** Undefined unless the user has chosen columns for this source. */
  tableChoices?: TableChoice[];
  /** The report before any fix. */
  originalReport: CheckReport;
  report: CheckReport;
}

type Review = Pick<ImportState, 'source' | 'tableChoices'> & { report?: CheckReport };

const EMPTY_REPORT: CheckReport = {
  header: {},
  lines: [],
  possibleLines: [],
  omittedLines: [],
  skippedRows: [],
  warnings: [],
};

const initialState: ImportState = {
  source: null,
  originalReport: EMPTY_REPORT,
  report: EMPTY_REPORT,
};

export const importSlice = createSlice({
  name: 'import',
  initialState,
  reducers: {
    /** The payload has no report while the source's columns are not known. */
    startReview(_state, { payload }: PayloadAction<Review>) {
      const { report = EMPTY_REPORT } = payload;
      return { ...payload, originalReport: report, report };
    },
    setReport(state, action: PayloadAction<CheckReport>) {
      state.report = action.payload;
    },
  },
});

export const { setReport, startReview } = importSlice.actions;
