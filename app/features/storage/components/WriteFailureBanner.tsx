import type { ReactNode } from 'react';

import { Banner } from '@app/components/Banner/Banner';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { selectHasFailedWrites } from '../slice';
import { flushWrites } from '../thunks';

export function WriteFailureBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const hasFailedWrites = useAppSelector(selectHasFailedWrites);
  if (!hasFailedWrites) return null;

  return (
    <Banner
      tone="danger"
      title="Your latest changes are not saved"
      message="Free some storage on this device, and do not close Forepeak until they are."
      action={{ label: 'Save again', onPress: () => dispatch(flushWrites()) }}
    />
  );
}
