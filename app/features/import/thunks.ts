import type { CheckedLine, LineFix } from '@forepeak/domain/check/types';

import type { AppThunk } from '@app/store/types';

import { selectReportLine } from './selectors';
import { fixReportLine } from './slice';

/** Returns the fixed line, which may still have another finding. */
export function applyLineFix(lineId: number, fix: LineFix): AppThunk<CheckedLine> {
  return (dispatch, getState) => {
    dispatch(fixReportLine({ lineId, fix }));
    return selectReportLine(getState(), lineId);
  };
}
