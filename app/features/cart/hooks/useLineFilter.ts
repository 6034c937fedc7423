import { useState } from 'react';

import { selectCart, selectLineCount } from '@app/data/requisitions/selectors';
import { useAppSelector } from '@app/store/hooks';

/** The filter text is cleared when the cart empties or another requisition replaces it. */
export function useLineFilter(): [string, (text: string) => void] {
  const cartId = useAppSelector(state => selectCart(state).id);
  const isEmpty = useAppSelector(selectLineCount) === 0;
  const [filter, setFilter] = useState({ cartId, text: '' });
  if (filter.text !== '' && (isEmpty || filter.cartId !== cartId)) setFilter({ cartId, text: '' });
  return [filter.text, text => setFilter({ cartId, text })];
}
