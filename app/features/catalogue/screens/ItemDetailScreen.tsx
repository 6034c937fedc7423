import { type ReactNode, useEffect } from 'react';

import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { Screen } from '@app/components/Screen/Screen';
import type { HeaderAction } from '@app/components/Screen/ScreenHeader';
import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { loadItemWithSiblings } from '@app/data/catalogue/queries';
import {
  recordViewedItem,
  selectIsFavourite,
  toggleFavourite,
} from '@app/data/preferences/savedItems';
import { AddToCartForm } from '@app/features/cart/components/AddToCartForm';
import { ItemImages } from '@app/features/images/components/ItemImages';
import type { TabScreenProps } from '@app/navigation/types';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { ItemFacts } from '../components/ItemFacts';
import { getItemKey, renderItemRow } from '../components/ItemRow';
import { LevelHeading } from '../components/LevelHeading';

/** Opening another size changes this route's `code`, so that Back still returns to the list. */
export function ItemDetailScreen({ route }: TabScreenProps<'ItemDetail'>): ReactNode {
  const { code } = route.params;
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(state => selectIsFavourite(state, code));
  const query = useCatalogueQuery(loadItemWithSiblings, code);
  const { item, siblingItems = [] } = query.data ?? {};

  useEffect(() => {
    dispatch(recordViewedItem(code));
  }, [dispatch, code]);

  const favouriteAction: HeaderAction = {
    label: isFavourite ? 'Remove from favourites' : 'Add to favourites',
    icon: isFavourite ? 'star' : 'star-outline',
    onPress: () => dispatch(toggleFavourite(code)),
  };

  const header = item ? (
    <>
      <LevelHeading
        name={item.name}
        category={item.category}
        section={item.section}
        subsection={item.subsection}
      />
      <ItemImages title={item.name} imageKeys={item.imageKeys} />
      <ItemFacts item={item} />
    </>
  ) : (
    <QueryFallback query={query} />
  );

  return (
    <Screen
      title={`Item ${code}`}
      actions={[favouriteAction]}
      footer={item && <AddToCartForm key={item.code} item={item} />}
    >
      <GroupedList
        header={header}
        groups={[
          { key: 'siblings', title: 'Other sizes', hasLargeTitle: true, rows: siblingItems },
        ]}
        getRowKey={getItemKey}
        renderRow={renderItemRow}
        scrollResetKey={item?.code}
      />
    </Screen>
  );
}
