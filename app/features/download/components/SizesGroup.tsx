import { type ReactNode, useEffect, useState } from 'react';

import { IconTile } from '@app/components/IconTile/IconTile';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { useAsyncResult } from '@app/hooks/useAsyncResult';
import { useServices } from '@app/services/ServicesContext';
import { useAppSelector } from '@app/store/hooks';
import { formatBytes, formatDate, joinDetails } from '@app/text/format';
import { createRetryTrigger } from '@app/transfer/retryTrigger';

import { useCatalogueController } from '../CatalogueControllerContext';
import { getTransferredFile } from '../catalogueMeta';
import { selectCatalogueMeta } from '../slice';

const UNKNOWN_SIZE = 'Not known yet';

/** Asks for the release once, and again after a failure when the connection may have returned. */
function useHasReleaseCheckFailed(): boolean {
  const { connectivity } = useServices();
  const { hasFailed, reloadData } = useAsyncResult(useCatalogueController().checkLatestRelease);
  useEffect(
    () => (hasFailed ? createRetryTrigger(connectivity)(reloadData) : undefined),
    [connectivity, hasFailed, reloadData],
  );
  return hasFailed;
}

/** Measures again at each step of the download, and when the user returns from freeing space. */
function useFreeBytes(): number | null {
  const { connectivity, fileSystem } = useServices();
  const downloadState = useAppSelector(state => selectCatalogueMeta(state).state);
  const [freeBytes, setFreeBytes] = useState<number | null>(null);
  useEffect(() => {
    function measureFreeBytes(): void {
      fileSystem.getFreeBytes().then(setFreeBytes, () => setFreeBytes(null));
    }
    measureFreeBytes();
    return createRetryTrigger(connectivity)(measureFreeBytes);
  }, [connectivity, fileSystem, downloadState]);
  return freeBytes;
}

/** What the first download costs, before the user starts it. */
export function SizesGroup(): ReactNode {
  const release = useAppSelector(state => selectCatalogueMeta(state).release);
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
        detail={release ? formatBytes(getTransferredFile(release).sizeBytes) : UNKNOWN_SIZE}
      />
      <ListRow
        leading={<IconTile icon="database" color="indigo" />}
        title="Installed size"
        detail={release ? formatBytes(release.sizeBytes) : UNKNOWN_SIZE}
      />
      <ListRow
        leading={<IconTile icon="cellphone" color="teal" />}
        title="Free storage"
        detail={freeBytes === null ? UNKNOWN_SIZE : formatBytes(freeBytes)}
      />
    </ListGroup>
  );
}
