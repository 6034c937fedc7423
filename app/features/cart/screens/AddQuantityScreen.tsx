import type { ReactNode } from 'react';

import { BottomSheet } from '@app/components/BottomSheet/BottomSheet';
import { useCloseScreen } from '@app/components/Screen/useCloseScreen';
import type { RootScreenProps } from '@app/navigation/types';
import { joinDetails } from '@app/text/format';

import { AddToCartForm } from '../components/AddToCartForm';

export function AddQuantityScreen({ route }: RootScreenProps<'AddQuantity'>): ReactNode {
  const item = route.params;
  const closeScreen = useCloseScreen();
  return (
    <BottomSheet
      title={item.name}
      subtitle={joinDetails([item.code, item.unit])}
      onClose={closeScreen}
    >
      <AddToCartForm item={item} isQuickEntry onDone={closeScreen} />
    </BottomSheet>
  );
}
