import { type ReactNode, useState } from 'react';

import { isNewerRelease, type Release } from '@forepeak/domain/release';

import { ActionRow } from '@app/components/ActionRow/ActionRow';
import { FailureBanner } from '@app/components/FailureBanner/FailureBanner';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { getTransferredFile } from '@app/data/catalogue/catalogueMeta';
import { selectHasAllBytes } from '@app/data/catalogue/pendingRelease';
import {
  selectInstalledRelease,
  selectIsInstallingFile,
  selectPendingRelease,
} from '@app/data/catalogue/slice';
import { checkLatestRelease, startCatalogueDownload } from '@app/data/catalogue/thunks';
import { selectCatalogueDownload } from '@app/data/downloads/slice';
import { useReportedTask } from '@app/hooks/useReportedTask';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { formatBytes, formatDate, joinDetails } from '@app/text/format';
import { isDownloadActive, isDownloadRunning } from '@app/transfer/downloadStatus';

import { selectStartLabel } from '../downloadText';
import { CatalogueProgress } from './CatalogueProgress';

export function UpdateGroup(): ReactNode {
  const dispatch = useAppDispatch();
  const { isRunning, failure, clearFailure, startTask } = useReportedTask('checkForUpdate');
  const status = useAppSelector(selectCatalogueDownload);
  const installedRelease = useAppSelector(selectInstalledRelease);
  const release = useAppSelector(selectPendingRelease);
  const hasAllBytes = useAppSelector(selectHasAllBytes);
  const isInstallingFile = useAppSelector(selectIsInstallingFile);
  const startLabel = useAppSelector(state => selectStartLabel(state, 'Download update'));

  // An answer from before this screen was opened may be weeks old, so it is not in the store.
  const [latestRelease, setLatestRelease] = useState<Release | null>(null);
  const isUpToDate =
    latestRelease &&
    installedRelease &&
    !release &&
    !isNewerRelease(latestRelease, installedRelease);

  async function checkForUpdate(): Promise<void> {
    setLatestRelease(null);
    setLatestRelease(await dispatch(checkLatestRelease()));
  }

  function downloadUpdate(): void {
    clearFailure();
    dispatch(startCatalogueDownload());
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
          subtitle={isUpToDate ? 'The catalogue is up to date' : undefined}
          isBusy={isRunning}
          isDisabled={isDownloadActive(status) || isInstallingFile}
          onPress={() => startTask(checkForUpdate)}
        />
        {release && (
          <ActionRow
            tile={{ icon: 'download', color: 'blue' }}
            title={startLabel}
            subtitle={joinDetails([
              `Version ${release.version}`,
              formatDate(release.publishedAt),
              hasAllBytes
                ? 'Nothing to download'
                : formatBytes(getTransferredFile(release).sizeBytes),
            ])}
            isDisabled={isDownloadRunning(status) || isInstallingFile}
            onPress={downloadUpdate}
          />
        )}
      </ListGroup>
      <FailureBanner failure={failure} />
      <CatalogueProgress />
    </>
  );
}
