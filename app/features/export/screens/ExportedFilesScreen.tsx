import { type ReactNode, useCallback } from 'react';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { Banner } from '@app/components/Banner/Banner';
import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { Icon } from '@app/components/Icon/Icon';
import { IconTile } from '@app/components/IconTile/IconTile';
import { ListRow } from '@app/components/ListRow/ListRow';
import { LoadingState } from '@app/components/LoadingState/LoadingState';
import { Screen } from '@app/components/Screen/Screen';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { useAsyncResult } from '@app/hooks/useAsyncResult';
import { logError } from '@app/log/errorLog';
import { useServices } from '@app/services/ServicesContext';
import { formatBytes, formatDateTime, joinDetails } from '@app/text/format';

import {
  deleteExportedFile,
  type ExportedFile,
  listExportedFiles,
  shareExportedFile,
} from '../exportedFiles';

export function ExportedFilesScreen(): ReactNode {
  const services = useServices();
  const { fileSystem } = services;
  const showSnackbar = useSnackbar();
  const { showMenu, requestConfirmation } = useActionSheets();
  const files = useAsyncResult(useCallback(() => listExportedFiles(fileSystem), [fileSystem]));

  function shareFile(fileName: string): void {
    shareExportedFile(services, fileName).catch((error: unknown) => {
      logError('shareExportedFile', error);
      showSnackbar({ text: 'The file could not be shared. Try again.' });
    });
  }

  async function confirmAndDeleteFile(fileName: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this file?',
      message: 'The requisition itself is not changed.',
      confirmLabel: 'Delete file',
    });
    if (!isConfirmed) return;
    await deleteExportedFile(fileSystem, fileName).catch((error: unknown) => {
      logError('deleteExportedFile', error);
      showSnackbar({ text: 'The file could not be deleted. Try again.' });
    });
    files.reloadData();
  }

  function showFileMenu({ fileName }: ExportedFile): void {
    showMenu({
      message: fileName,
      options: [
        { label: 'Share again', onSelect: () => shareFile(fileName) },
        { label: 'Delete', isDestructive: true, onSelect: () => confirmAndDeleteFile(fileName) },
      ],
    });
  }

  const header = (
    <>
      {files.hasFailed && (
        <Banner
          tone="danger"
          title="The files could not be listed"
          action={{ label: 'Try again', onPress: files.reloadData }}
        />
      )}
      {!files.hasFailed && !files.data && <LoadingState />}
      {files.data?.length === 0 && (
        <EmptyState
          icon="file-table-outline"
          title="No exported files"
          message="Each file that you export from the cart is kept here, so that you can send it again."
        />
      )}
    </>
  );

  return (
    <Screen title="Exported files" hasLargeTitle>
      <GroupedList
        header={header}
        groups={[
          {
            key: 'files',
            rows: files.data ?? [],
            footer: 'Tap a file to share it again or delete it.',
          },
        ]}
        getRowKey={file => file.fileName}
        renderRow={file => (
          <ListRow
            leading={<IconTile icon="file-table" color="green" />}
            title={file.copyNumber > 1 ? `${file.reference} (${file.copyNumber})` : file.reference}
            subtitle={joinDetails([
              file.isReceipt && 'Receipt',
              formatDateTime(file.exportedAt),
              formatBytes(file.sizeBytes),
            ])}
            trailing={<Icon name="dots-horizontal" color="primary" />}
            onPress={() => showFileMenu(file)}
          />
        )}
      />
    </Screen>
  );
}
