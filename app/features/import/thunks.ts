import type { CatalogueDb } from '@forepeak/domain/catalogue/types';
import { findLineMatches, type MatchesByDescription } from '@forepeak/domain/check/itemMatches';
import { getExportFileName, XLSX_MIME_TYPE } from '@forepeak/domain/export/fileName';
import { buildFindingsWorkbook } from '@forepeak/domain/export/findingsWorkbook';
import type { RequisitionDraft } from '@forepeak/domain/requisition/requisition';

import { addCartLines, type LineThunk } from '@app/data/requisitions/lineThunks';
import { startRequisition } from '@app/data/requisitions/requisitionThunks';
import type { AppThunk } from '@app/store/types';
import { assertFreeSpace } from '@app/transfer/files';

import { selectDraft, selectIsCartUnused, selectOriginalReport, selectReport } from './selectors';

/** An unused cart also takes the whole header, because a new requisition replaces it. */
export function addDraftToCart(draft: RequisitionDraft): LineThunk {
  return (dispatch, getState) => {
    if (!selectIsCartUnused(getState())) return dispatch(addCartLines(draft.lines));
    dispatch(startRequisition(draft));
    return null;
  };
}

/** Opens the share sheet with the findings workbook. It searches for the matches that `knownMatches` lacks. */
export function shareFindings(
  catalogueDb: CatalogueDb,
  knownMatches: MatchesByDescription,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { fileSystem, shareSheet } }) => {
    const state = getState();
    const report = selectReport(state);
    const matches = await findLineMatches(report.lines, catalogueDb, {
      cache: new Map(knownMatches),
    });
    const bytes = await buildFindingsWorkbook({
      originalReport: selectOriginalReport(state),
      report,
      matches,
    });

    const exportFileName = getExportFileName(
      selectDraft(state).header.reference ?? '',
      new Date(),
      [],
    );
    const filePath = `${fileSystem.cacheDirectory}/Findings_${exportFileName}`;
    await assertFreeSpace(fileSystem, bytes.length);
    await fileSystem.writeBytes(filePath, bytes);
    await shareSheet.shareFile({ filePath, mimeType: XLSX_MIME_TYPE });
  };
}
