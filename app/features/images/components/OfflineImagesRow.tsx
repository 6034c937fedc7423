import type { ReactNode } from 'react';

import { formatCount, formatInteger } from '@forepeak/domain/counts';

import { IconTile } from '@app/components/IconTile/IconTile';
import { ListRow } from '@app/components/ListRow/ListRow';
import type { CategoryChoice } from '@app/data/images/categoryChoice';
import { type CategoryPlan, countImages, getChosenPlans } from '@app/data/images/downloadPlan';
import { useInventoryRefresh } from '@app/data/images/hooks';
import { selectCategoryChoice, selectImageInventory } from '@app/data/images/slice';
import { useAppSelector } from '@app/store/hooks';

/** Counts the chosen categories, or all if none is chosen. */
function describeMissingImages(plans: CategoryPlan[], choice: CategoryChoice): string {
  if (plans.length === 0) return 'None in this catalogue';
  const chosenPlans = getChosenPlans(plans, choice);
  const isSubset = chosenPlans.length > 0 && chosenPlans.length < plans.length;
  const { totalCount, missingCount } = countImages(isSubset ? chosenPlans : plans);
  const totalText = formatCount(totalCount, isSubset ? 'chosen image' : 'image');
  return missingCount === 0
    ? `${totalText}, none missing`
    : `${formatInteger(missingCount)} of ${totalText} missing`;
}

/** The row in Settings. */
export function OfflineImagesRow({ onPress }: { onPress: () => void }): ReactNode {
  useInventoryRefresh();
  const inventory = useAppSelector(selectImageInventory);
  const choice = useAppSelector(selectCategoryChoice);

  return (
    <ListRow
      hasChevron
      leading={<IconTile icon="image-multiple" color="teal" />}
      title="Offline images"
      subtitle={
        inventory ? describeMissingImages(inventory.plans, choice) : 'Take the pictures to sea'
      }
      onPress={onPress}
    />
  );
}
