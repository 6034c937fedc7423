import type { ReactNode } from 'react';

import { isNewerRelease } from '@forepeak/domain/release';

import { ActionRow } from '@app/components/ActionRow/ActionRow';
import { FailureBanner } from '@app/components/FailureBanner/FailureBanner';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import {
  selectCheckedRelease,
  selectInstalledRelease,
  selectIsInstallingFile,
} from '@app/data/catalogue/slice';
import { checkLatestRelease, startCatalogueDownload } from '@app/data/catalogue/thunks';
import { selectCatalogueDownload } from '@app/data/downloads/slice';
import { useDebouncedValue } from '@app/hooks/useDebouncedValue';
import { useReportedTask } from '@app/hooks/useReportedTask';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { isDownloadActive, isDownloadRunning } from '@app/transfer/downloadStatus';
import { isNetworkFailure } from '@app/transfer/transferError';

import { selectOfferText, selectStartLabel } from '../downloadText';
import { useRetryTrigger } from '../hooks/useRetryTrigger';

const CHECK_LIFETIME_MS = 60_000;

/** True only briefly after an answer of the backend, because Settings can stay open for weeks. */
function useIsUpToDate(): boolean {
  const installedRelease = useAppSelector(selectInstalledRelease);
  const checkedRelease = useAppSelector(selectCheckedRelease);
  const expiredRelease = useDebouncedValue(checkedRelease, CHECK_LIFETIME_MS);
  if (!installedRelease || !checkedRelease || checkedRelease === expiredRelease) return false;
  return !isNewerRelease(checkedRelease, installedRelease);
}

export function UpdateGroup(): ReactNode {
  const dispatch = useAppDispatch();
  const { isRunning, failure, clearFailure, startTask } = useReportedTask('checkForUpdate');
  const status = useAppSelector(selectCatalogueDownload);
  const isInstallingFile = useAppSelector(selectIsInstallingFile);
  const offerText = useAppSelector(selectOfferText);
  const startLabel = useAppSelector(state => selectStartLabel(state, 'Download update'));
  const isUpToDate = useIsUpToDate();

  useRetryTrigger(() => {
    if (failure && isNetworkFailure(failure)) clearFailure();
  });

  function downloadUpdate(): void {
    clearFailure();
    dispatch(startCatalogueDownload());
  }

  return (
    <>
      <FailureBanner failure={failure} />
      <ListGroup
        title="Updates"
        footer={
          offerText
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
          onPress={() => startTask(() => dispatch(checkLatestRelease()))}
        />
        {offerText ? (
          <ActionRow
            tile={{ icon: 'download', color: 'blue' }}
            title={startLabel}
            subtitle={offerText}
            isDisabled={isDownloadRunning(status) || isInstallingFile}
            onPress={downloadUpdate}
          />
        ) : null}
      </ListGroup>
    </>
  );
}
