import type { ReactNode } from 'react';

import { DownloadProgress } from '@app/components/DownloadProgress/DownloadProgress';
import { FailureBanner } from '@app/components/FailureBanner/FailureBanner';
import { selectIsDownloadUnfinished, selectPendingFile } from '@app/data/catalogue/pendingRelease';
import { cancelCatalogueDownload } from '@app/data/catalogue/thunks';
import { selectCatalogueDownload } from '@app/data/downloads/slice';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

/** The failure and the progress of the first download. */
export function CatalogueProgress(): ReactNode {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectCatalogueDownload);
  const file = useAppSelector(selectPendingFile);
  const isUnfinished = useAppSelector(selectIsDownloadUnfinished);

  return (
    <>
      <FailureBanner failure={status.lastError} />
      {isUnfinished && (
        <DownloadProgress
          status={status}
          total={file}
          onCancel={() => dispatch(cancelCatalogueDownload())}
        />
      )}
    </>
  );
}
