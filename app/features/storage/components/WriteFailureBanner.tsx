import type { ReactNode } from 'react';

import { Banner } from '@app/components/Banner/Banner';
import { selectHasFailedWrites } from '@app/data/persistence/slice';
import { flushWrites } from '@app/data/persistence/thunks';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

export function WriteFailureBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const hasFailedWrites = useAppSelector(selectHasFailedWrites);
  if (!hasFailedWrites) return null;

  return (
    <Banner
      tone="danger"
      title="Your latest changes are not saved"
      message="Forepeak keeps trying. Do not close it until they are saved."
      action={{ label: 'Save again', onPress: () => dispatch(flushWrites()) }}
    />
  );
}
