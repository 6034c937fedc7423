import type { ReactNode } from 'react';

import { DownloadProgress } from '@app/components/DownloadProgress/DownloadProgress';
import { FailureBanner } from '@app/components/FailureBanner/FailureBanner';
import { getTransferredFile } from '@app/data/catalogue/catalogueMeta';
import { selectIsDownloadUnfinished } from '@app/data/catalogue/pendingRelease';
import { selectPendingRelease } from '@app/data/catalogue/slice';
import { selectCatalogueDownload } from '@app/data/downloads/slice';
import { stopDownload } from '@app/data/downloads/thunks';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

/** The failure and the progress of a first download or an update. */
export function CatalogueProgress(): ReactNode {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectCatalogueDownload);
  const release = useAppSelector(selectPendingRelease);
  const isUnfinished = useAppSelector(selectIsDownloadUnfinished);

  return (
    <>
      <FailureBanner failure={status.lastError} />
      {isUnfinished && (
        <DownloadProgress
          status={status}
          total={release && getTransferredFile(release).sizeBytes}
          onCancel={() => dispatch(stopDownload('catalogue'))}
        />
      )}
    </>
  );
}
