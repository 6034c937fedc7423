import type { ReactNode } from 'react';

import { Banner } from '@app/components/Banner/Banner';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { selectHasUnreadableCart } from '../selectors';
import { dismissUnreadableCart } from '../slice';

export function UnreadableCartBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const hasUnreadableCart = useAppSelector(selectHasUnreadableCart);
  if (!hasUnreadableCart) return null;

  return (
    <Banner
      tone="warning"
      title="Your last cart could not be read"
      message="It is kept on this device, and this is a new cart. Open Requisitions to try reading it again."
      action={{ label: 'Dismiss', onPress: () => dispatch(dismissUnreadableCart()) }}
    />
  );
}
