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
    title: 'Check that this is the right requisition',
    message:
      'The one that was open last could not be found, so Forepeak opened the most recent one.',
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
