import type { ReactNode } from 'react';

import { Banner } from '@app/components/Banner/Banner';
import { selectCartNotice } from '@app/data/requisitions/selectors';
import { setCartNotice } from '@app/data/requisitions/slice';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

const NOTICE_TEXTS = {
  unreadable: {
    title: 'Your last cart could not be read',
    message:
      'It is kept on this device, and this is a new cart. Open Requisitions to try reading it again.',
  },
  reverted: {
    title: 'Your newest requisition was not saved',
    message:
      'This is the one that you used before it. Check that it is the right one before you add to it.',
  },
};

/** Says why the cart is not the one that was open when the app last ran. */
export function CartNoticeBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectCartNotice);
  if (!notice) return null;
  return (
    <Banner
      tone="warning"
      {...NOTICE_TEXTS[notice]}
      action={{ label: 'Dismiss', onPress: () => dispatch(setCartNotice(null)) }}
    />
  );
}
