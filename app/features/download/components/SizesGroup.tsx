import { useCallback } from 'react';
import { type ReactNode, useEffect, useState } from 'react';

import { IconTile } from '@app/components/IconTile/IconTile';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { getFullDownload } from '@app/data/catalogue/catalogueMeta';
import { selectPendingRelease } from '@app/data/catalogue/slice';
import { checkLatestRelease } from '@app/data/catalogue/thunks';
import { selectCatalogueDownload } from '@app/data/downloads/slice';
import { useAsyncResult } from '@app/hooks/useAsyncResult';
import { catchAndLog } from '@app/log/errorLog';
import { useServices } from '@app/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { formatBytes, formatDate, joinDetails } from '@app/text/format';
import { createRetryTrigger } from '@app/transfer/retryTrigger';

import { useRetryTrigger } from '../hooks/useRetryTrigger';

const UNKNOWN_SIZE = 'Not known yet';

/** Asks for the release once, and again after a failure when the connection may have returned. */
function useHasReleaseCheckFailed(): boolean {
  const dispatch = useAppDispatch();
  const { hasFailed, reloadData } = useAsyncResult(
    useCallback(() => dispatch(checkLatestRelease()), [dispatch]),
  );
  useRetryTrigger(() => hasFailed && reloadData());
  return hasFailed;
}

/** Measures again at each step of the download, and when the user returns from freeing space. */
function useFreeBytes(): number | undefined {
  const services = useServices();
  const downloadState = useAppSelector(state => selectCatalogueDownload(state).state);
  const [freeBytes, setFreeBytes] = useState<number>();
  useEffect(() => {
    function measureFreeBytes(): void {
      void catchAndLog('getFreeBytes', services.fileSystem.getFreeBytes()).then(setFreeBytes);
    }
    measureFreeBytes();
    return createRetryTrigger(services)(measureFreeBytes);
  }, [services, downloadState]);
  return freeBytes;
}

/** The transfer size and the storage size of the first download. */
export function SizesGroup(): ReactNode {
  const release = useAppSelector(selectPendingRelease);
  const hasCheckFailed = useHasReleaseCheckFailed();
  const freeBytes = useFreeBytes();

  return (
    <ListGroup
      title={
        release
          ? joinDetails([`Catalogue ${release.version}`, formatDate(release.publishedAt)])
          : 'Catalogue'
      }
      footer={hasCheckFailed && !release ? 'The sizes appear when the server answers.' : undefined}
    >
      <ListRow
        leading={<IconTile icon="download" color="blue" />}
        title="Download size"
        detail={release ? formatBytes(getFullDownload(release).sizeBytes) : UNKNOWN_SIZE}
      />
      <ListRow
        leading={<IconTile icon="database" color="indigo" />}
        title="Installed size"
        detail={release ? formatBytes(release.sizeBytes) : UNKNOWN_SIZE}
      />
      <ListRow
        leading={<IconTile icon="cellphone" color="teal" />}
        title="Free storage"
        detail={freeBytes === undefined ? UNKNOWN_SIZE : formatBytes(freeBytes)}
      />
    </ListGroup>
  );
}
