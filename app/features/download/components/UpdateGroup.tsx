import { type ReactNode, useState } from 'react';

import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { useAppSelector } from '@app/store/hooks';
import { formatBytes, formatDate, joinDetails } from '@app/text/format';

import { useCatalogueController } from '../CatalogueControllerContext';
import {
  getTransferredFile,
  hasAllBytes,
  isDownloadActive,
  isDownloadRunning,
} from '../catalogueMeta';
import { getStartLabel } from '../downloadText';
import { useReportedTask } from '../hooks/useReportedTask';
import { selectCatalogueMeta, selectIsInstallingFile } from '../slice';
import { ActionRow } from './ActionRow';
import { DownloadStatus } from './DownloadStatus';
import { FailureBanner } from './FailureBanner';

export function UpdateGroup(): ReactNode {
  const { checkLatestRelease, startDownload } = useCatalogueController();
  const {
    isRunning: isChecking,
    failure: checkFailure,
    clearFailure,
    startTask,
  } = useReportedTask();
  const meta = useAppSelector(selectCatalogueMeta);
  const isInstallingFile = useAppSelector(selectIsInstallingFile);
  const { release } = meta;
  // An answer from before this screen was opened may be weeks old.
  const [initialMeta] = useState(meta);
  const [hasChecked, setHasChecked] = useState(false);
  const isUpToDate = meta.state === 'ready' && (hasChecked || meta !== initialMeta);

  async function checkForUpdate(): Promise<void> {
    await checkLatestRelease();
    setHasChecked(true);
  }

  function downloadUpdate(): void {
    clearFailure();
    startDownload();
  }

  return (
    <>
      <ListGroup
        title="Updates"
        footer={
          release
            ? 'You can go on using the catalogue while the update downloads.'
            : 'Forepeak checks for updates only when you ask.'
        }
      >
        <ActionRow
          tile={{ icon: 'refresh', color: 'green' }}
          title="Check for update"
          subtitle={
            isUpToDate && !isChecking && !checkFailure ? 'The catalogue is up to date' : undefined
          }
          isBusy={isChecking}
          isDisabled={isDownloadActive(meta) || isInstallingFile}
          onPress={() => startTask(checkForUpdate)}
        />
        {release && (
          <ActionRow
            tile={{ icon: 'download', color: 'blue' }}
            title={getStartLabel(meta, 'Download update')}
            subtitle={joinDetails([
              `Version ${release.version}`,
              formatDate(release.publishedAt),
              hasAllBytes(meta)
                ? 'Nothing to download'
                : formatBytes(getTransferredFile(release).sizeBytes),
            ])}
            isDisabled={isDownloadRunning(meta) || isInstallingFile}
            onPress={downloadUpdate}
          />
        )}
      </ListGroup>
      <FailureBanner failure={checkFailure} />
      <DownloadStatus />
    </>
  );
}
