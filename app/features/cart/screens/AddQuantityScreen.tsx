import type { ReactNode } from 'react';

import { describeItemWarning } from '@forepeak/domain/catalogue/itemWarning';

import { BottomSheet } from '@app/components/BottomSheet/BottomSheet';
import { useCloseScreen } from '@app/components/Screen/useCloseScreen';
import type { RootScreenProps } from '@app/navigation/types';
import { joinDetails } from '@app/text/format';

import { AddToCartForm } from '../components/AddToCartForm';
import { ItemWarningRow } from '../components/ItemWarningRow';

export function AddQuantityScreen({
  navigation,
  route,
}: RootScreenProps<'AddQuantity'>): ReactNode {
  const { item } = route.params;
  const closeScreen = useCloseScreen();
  return (
    <BottomSheet
      title={item.name}
      subtitle={joinDetails([item.localName, item.code, item.unit])}
      onClose={closeScreen}
      notice={
        describeItemWarning(item) !== '' && (
          <ItemWarningRow
            item={item}
            onReplace={replacement => navigation.setParams({ item: replacement })}
          />
        )
      }
    >
      <AddToCartForm key={item.code} item={item} isQuickEntry onDone={closeScreen} />
    </BottomSheet>
  );
}
