import type { ReactNode } from 'react';

import { formatCount } from '@forepeak/domain/counts';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { IconTile } from '@app/components/IconTile/IconTile';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { ActionRow } from '@app/features/download/components/ActionRow';
import { FailureBanner } from '@app/features/download/components/FailureBanner';
import { useReportedTask } from '@app/features/download/hooks/useReportedTask';
import { useAppDispatch } from '@app/store/hooks';
import { formatBytes, joinDetails } from '@app/text/format';

import type { OfflineImages } from '../hooks/useOfflineImages';
import { useImageServices } from '../ImagesContext';
import { clearImages } from '../imageServices';
import { formatCapacity } from '../offline/downloadText';
import { setJob } from '../slice';

interface StorageGroupProps {
  images: OfflineImages;
  onClear: () => void;
}

/** The size of the cache, and Clear. */
export function StorageGroup({ images, onClear }: StorageGroupProps): ReactNode {
  const imageServices = useImageServices();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useActionSheets();
  const { isRunning, failure, startTask } = useReportedTask();
  const capacityText = formatCapacity(imageServices.cache);
  const storedText = formatBytes(images.storedBytes);

  async function confirmClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear all saved images?',
      message: `This frees ${storedText}. You will need a connection to see the images again.`,
      confirmLabel: 'Clear images',
    });
    if (!isConfirmed) return;
    dispatch(setJob(null));
    startTask(() => clearImages(imageServices).finally(onClear));
  }

  return (
    <>
      <ListGroup
        footer={`Images that you open online are saved too. When the ${capacityText} are full, those unused for longest are removed.`}
      >
        <ListRow
          leading={<IconTile icon="image-multiple" color="teal" />}
          title="Saved on this device"
          subtitle={joinDetails([
            formatCount(images.cachedImageCount, 'image'),
            `${storedText} of ${capacityText}`,
          ])}
        />
        {images.storedBytes > 0 && (
          <ActionRow
            isDestructive
            tile={{ icon: 'delete', color: 'red' }}
            title="Clear saved images"
            isBusy={isRunning}
            onPress={() => void confirmClear()}
          />
        )}
      </ListGroup>
      <FailureBanner failure={failure} />
    </>
  );
}
