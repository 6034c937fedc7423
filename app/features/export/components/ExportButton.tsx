import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { Button } from '@app/components/Button/Button';
import { FieldError } from '@app/components/FieldError/FieldError';
import { describeExportStatus } from '@app/features/cart/messages';
import { selectCart, selectLineCount } from '@app/features/cart/selectors';
import { useCatalogueDb } from '@app/features/catalogue/CatalogueDbContext';
import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import { useServices } from '@app/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { shareExportedFile } from '../exportedFiles';
import { exportCart } from '../thunks';

export function ExportButton(): ReactNode {
  const dispatch = useAppDispatch();
  const services = useServices();
  const catalogueDb = useCatalogueDb();
  const { isRunning, runTask } = useExclusiveTask();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isEmpty = useAppSelector(state => selectLineCount(state) === 0);
  const isChanged = useAppSelector(state => selectCart(state).isChangedSinceExport);
  const status = useAppSelector(state => describeExportStatus(selectCart(state)));

  async function exportAndShare(): Promise<void> {
    setErrorMessage(null);
    try {
      const fileName = await dispatch(exportCart(catalogueDb));
      await shareExportedFile(services, fileName).catch(() =>
        setErrorMessage(
          'The file is saved, but could not be shared. Try again from Exported files.',
        ),
      );
    } catch {
      setErrorMessage('The file could not be saved. Check the free storage, and try again.');
    }
  }

  return (
    <>
      <FieldError message={errorMessage} />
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
        onPress={() => runTask(exportAndShare)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { textAlign: 'center' },
});
