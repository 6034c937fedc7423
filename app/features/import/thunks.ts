import type { LineFix } from '@forepeak/domain/check/report';
import type { CheckedLine } from '@forepeak/domain/check/types';

import type { AppThunk } from '@app/store/types';

import { selectReportLine } from './selectors';
import { fixReportLine } from './slice';

/** Returns the fixed line, which may still have another finding. */
export function applyLineFix(lineId: number, fix: LineFix): AppThunk<CheckedLine> {
  return (dispatch, getState) => {
    // A line without a unit is shown in its item's unit. Stating that unit makes the choice of an
    // item with another unit a mismatch, so that the user enters the quantity again.
    const line = selectReportLine(getState(), lineId);
    dispatch(fixReportLine({ lineId, fix: { unit: line.unit || line.item?.unit, ...fix } }));
    return selectReportLine(getState(), lineId);
  };
}
