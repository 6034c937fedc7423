import type { CatalogueDb } from '@forepeak/domain/catalogue/types';
import { buildReceiptWorkbook } from '@forepeak/domain/export/receiptWorkbook';
import { buildWorkbook } from '@forepeak/domain/export/workbook';
import type { Requisition } from '@forepeak/domain/requisition/schema';

import { updateSettings } from '@app/data/preferences/settings';
import { recordExport } from '@app/data/requisitions/requisitionThunks';
import { selectCart, selectSortedLines } from '@app/data/requisitions/selectors';
import { catchAndLog } from '@app/log/errorLog';
import type { AppThunk } from '@app/store/types';

import { saveExportedFile } from './exportedFiles';

/** Saves the cart as a workbook in the document directory, and returns the file's name. */
export function exportCart(catalogueDb: CatalogueDb): AppThunk<Promise<string>> {
  return async (dispatch, getState, { services }) => {
    const cart = selectCart(getState());
    const lines = selectSortedLines(getState());
    const exportedAt = new Date();

    const { notice } = await catalogueDb.getInfo();
    const bytes = await buildWorkbook({ header: cart.header, lines, exportedAt, notice });
    const fileName = await saveExportedFile(
      services.fileSystem,
      bytes,
      cart.header.reference,
      exportedAt,
    );

    await catchAndLog('recordExport', dispatch(recordExport(cart, exportedAt.toISOString())));
    dispatch(updateSettings({ lastExportAt: exportedAt.toISOString() }));
    return fileName;
  };
}

/** Saves the deliveries of `requisition` like `exportCart`. */
export function exportReceipt(
  requisition: Requisition,
  catalogueDb: CatalogueDb,
): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { services: { fileSystem } }) => {
    const exportedAt = new Date();
    const { notice } = await catalogueDb.getInfo();
    const bytes = await buildReceiptWorkbook(requisition, exportedAt, notice);
    return saveExportedFile(fileSystem, bytes, requisition.header.reference, exportedAt, 'Receipt');
  };
}
