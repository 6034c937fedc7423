import type { CatalogueDb } from '@forepeak/domain/catalogue/types';

import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { useCatalogueDb } from '@app/data/catalogue/hooks';
import { useReportedTask } from '@app/hooks/useReportedTask';
import { logError } from '@app/log/errorLog';
import { useServices } from '@app/services/ServicesContext';
import { useAppDispatch } from '@app/store/hooks';
import type { AppThunk } from '@app/store/types';
import { describeFailure } from '@app/transfer/failureMessages';

import { shareExportedFile } from './exportedFiles';

interface ExportTask {
  isRunning: boolean;
  errorMessage: string | null;
  startExport: () => void;
}

/** Runs `saveWorkbook`, which returns the name of any file that it saved, and shares that file. */
export function useExport(
  saveWorkbook: (catalogueDb: CatalogueDb) => AppThunk<Promise<string | null>>,
): ExportTask {
  const dispatch = useAppDispatch();
  const services = useServices();
  const catalogueDb = useCatalogueDb();
  const showSnackbar = useSnackbar();
  const { isRunning, failure, startTask } = useReportedTask('export');

  async function exportAndShare(): Promise<void> {
    const fileName = await dispatch(saveWorkbook(catalogueDb));
    if (fileName === null) return;
    try {
      await shareExportedFile(services, fileName);
    } catch (error) {
      logError('shareExportedFile', error);
      showSnackbar({
        text: 'The file is saved, but could not be shared. Try again from Exported files.',
      });
    }
  }

  return {
    isRunning,
    errorMessage: failure && `The file could not be saved. ${describeFailure(failure).message}`,
    startExport: () => startTask(exportAndShare),
  };
}
