import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Requisition } from '@forepeak/domain/requisition/schema';

import { AppText } from '@app/components/AppText/AppText';
import { Button } from '@app/components/Button/Button';
import { FieldError } from '@app/components/FieldError/FieldError';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { useCatalogueDb } from '@app/data/catalogue/hooks';
import { selectCart, selectLineCount } from '@app/data/requisitions/selectors';
import { useReportedTask } from '@app/hooks/useReportedTask';
import { logError } from '@app/log/errorLog';
import { useServices } from '@app/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { formatDateTime } from '@app/text/format';
import { describeFailure } from '@app/transfer/failureMessages';

import { shareExportedFile } from '../exportedFiles';
import { exportCart } from '../thunks';

function describeExportStatus({
  header,
  exportedAt,
  isChangedSinceExport,
}: Requisition): string | null {
  if (exportedAt === null) return header.vesselName === '' ? 'The vessel name is not set' : null;
  const time = formatDateTime(exportedAt);
  return isChangedSinceExport ? `Changed since the export of ${time}` : `Exported ${time}`;
}

export function ExportButton(): ReactNode {
  const dispatch = useAppDispatch();
  const services = useServices();
  const catalogueDb = useCatalogueDb();
  const showSnackbar = useSnackbar();
  const { isRunning, failure, startTask } = useReportedTask('exportCart');
  const isEmpty = useAppSelector(state => selectLineCount(state) === 0);
  const isChanged = useAppSelector(state => selectCart(state).isChangedSinceExport);
  const status = useAppSelector(state => describeExportStatus(selectCart(state)));

  async function exportAndShare(): Promise<void> {
    const fileName = await dispatch(exportCart(catalogueDb));
    try {
      await shareExportedFile(services, fileName);
    } catch (error) {
      logError('shareExportedFile', error);
      showSnackbar({
        text: 'The file is saved, but could not be shared. Try again from Exported files.',
      });
    }
  }

  return (
    <>
      <FieldError
        message={failure && `The file could not be saved. ${describeFailure(failure).message}`}
      />
      {status && !isEmpty && (
        <AppText
          variant="footnote"
          color={isChanged ? 'warning' : 'secondaryText'}
          style={styles.status}
        >
          {status}
        </AppText>
      )}
      <Button
        icon="export-variant"
        label="Export to Excel"
        isDisabled={isEmpty}
        isLoading={isRunning}
        onPress={() => startTask(exportAndShare)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { textAlign: 'center' },
});
