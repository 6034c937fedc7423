import type { CatalogueDb, CompanyForm } from '@forepeak/domain/catalogue/types';
import { buildReceiptWorkbook } from '@forepeak/domain/export/receiptWorkbook';
import { buildWorkbook, type WorkbookContent } from '@forepeak/domain/export/workbook';
import type { Requisition } from '@forepeak/domain/requisition/schema';

import { selectSettings, updateSettings } from '@app/data/preferences/settings';
import { recordExport } from '@app/data/requisitions/requisitionThunks';
import { selectCart, selectSortedLines } from '@app/data/requisitions/selectors';
import { catchAndLog } from '@app/log/errorLog';
import type { AppThunk } from '@app/store/types';

import { saveExportedFile } from './exportedFiles';

/** Asks which layout to export, given the values that the form lacks. Null cancels the export. */
export type LayoutQuestion = (omittedLabels: string[]) => Promise<'form' | 'standard' | null>;

async function buildCartWorkbook(
  content: WorkbookContent,
  form: CompanyForm | null,
  requestLayout: LayoutQuestion,
): Promise<Uint8Array | null> {
  if (!form) return buildWorkbook(content);
  const { fillForm } = await import('@forepeak/domain/form/fillForm');
  const { bytes, omittedLabels } = fillForm(form.bytes, content);
  const layout = omittedLabels.length > 0 ? await requestLayout(omittedLabels) : 'form';
  if (layout === 'standard') return buildWorkbook(content);
  return layout === 'form' ? bytes : null;
}

/** Saves the cart as a workbook in the document directory. Returns its name, or null on Cancel. */
export function exportCart(
  catalogueDb: CatalogueDb,
  requestLayout: LayoutQuestion,
): AppThunk<Promise<string | null>> {
  return async (dispatch, getState, { services }) => {
    const cart = selectCart(getState());
    const lines = selectSortedLines(getState());
    const exportedAt = new Date();

    const { notice } = await catalogueDb.getInfo();
    const { prefersStandardLayout } = selectSettings(getState());
    const form = prefersStandardLayout ? null : await catalogueDb.getCompanyForm();
    const content = { header: cart.header, lines, exportedAt, notice };
    const bytes = await buildCartWorkbook(content, form, requestLayout);
    if (!bytes) return null;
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
