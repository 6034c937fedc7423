import type { ReactNode } from 'react';

import { formatCount } from '@forepeak/domain/counts';

import { ActionRow } from '@app/components/ActionRow/ActionRow';
import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { FailureBanner } from '@app/components/FailureBanner/FailureBanner';
import { IconTile } from '@app/components/IconTile/IconTile';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { useImageServices } from '@app/data/images/ImagesContext';
import type { ImageInventory } from '@app/data/images/slice';
import { clearImages } from '@app/data/images/thunks';
import { useReportedTask } from '@app/hooks/useReportedTask';
import { useAppDispatch } from '@app/store/hooks';
import { formatBytes, joinDetails } from '@app/text/format';

import { formatCapacity } from '../downloadText';

/** The size of the cache, and Clear. */
export function StorageGroup({ inventory }: { inventory: ImageInventory }): ReactNode {
  const { cache } = useImageServices();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useActionSheets();
  const { isRunning, failure, startTask } = useReportedTask('clearImages');
  const capacityText = formatCapacity(cache);
  const storedText = formatBytes(inventory.storedBytes);

  async function confirmClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear all saved images?',
      message: `This frees ${storedText}. You will need a connection to see the images again.`,
      confirmLabel: 'Clear images',
    });
    if (isConfirmed) startTask(() => dispatch(clearImages()));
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
            formatCount(inventory.cachedImageCount, 'image'),
            `${storedText} of ${capacityText}`,
          ])}
        />
        {inventory.storedBytes > 0 && (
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
