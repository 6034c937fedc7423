import type { ReactNode } from 'react';

import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { useAppSelector } from '@app/store/hooks';
import { TransferProgress } from '@app/transfer/TransferProgress';

import { useCatalogueController } from '../CatalogueControllerContext';
import { getTransferredFile, isDownloadActive, isDownloadUnfinished } from '../catalogueMeta';
import { getProgressHint, getStepLabel } from '../downloadText';
import { selectCatalogueMeta, selectIsRetryScheduled } from '../slice';
import { FailureBanner } from './FailureBanner';

/** The failure and the progress of a first download or an update, with Cancel. */
export function DownloadStatus(): ReactNode {
  const { cancelDownload } = useCatalogueController();
  const meta = useAppSelector(selectCatalogueMeta);
  const isRetryScheduled = useAppSelector(selectIsRetryScheduled);

  return (
    <>
      <FailureBanner failure={meta.lastError} />
      {isDownloadUnfinished(meta) && (
        <ListGroup footer={getProgressHint(meta, isRetryScheduled)}>
          {meta.release ? (
            <TransferProgress
              label={getStepLabel(meta)}
              bytesDone={meta.bytesDone}
              totalBytes={getTransferredFile(meta.release).sizeBytes}
            />
          ) : (
            <ListRow title={getStepLabel(meta)} />
          )}
          {isDownloadActive(meta) && (
            <ListRow title="Cancel" titleColor="primary" onPress={cancelDownload} />
          )}
        </ListGroup>
      )}
    </>
  );
}
