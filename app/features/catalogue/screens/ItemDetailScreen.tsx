import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { splitFamilyNames } from '@forepeak/domain/catalogue/families';
import { describeItemWarning } from '@forepeak/domain/catalogue/itemWarning';
import type { ItemSummary } from '@forepeak/domain/catalogue/types';

import { AppText } from '@app/components/AppText/AppText';
import { Badge } from '@app/components/Badge/Badge';
import { GroupedList, type RowGroup } from '@app/components/GroupedList/GroupedList';
import { GroupHeader } from '@app/components/ListGroup/GroupHeader';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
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
import { useOrderHistory } from '@app/data/requisitions/orderHistory';
import { AddToCartForm } from '@app/features/cart/components/AddToCartForm';
import { ItemWarningRow } from '@app/features/cart/components/ItemWarningRow';
import { useLastOrderFormatter } from '@app/features/cart/hooks/useLastOrderFormatter';
import { ItemImages } from '@app/features/images/components/ItemImages';
import type { TabScreenProps } from '@app/navigation/types';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { ItemFacts } from '../components/ItemFacts';
import { getItemRowKey, type ItemRowProps, renderItemRow } from '../components/ItemRow';
import { LevelHeading } from '../components/LevelHeading';
import { createItemGroups } from '../itemGroups';

/** The distance from the bottom of the heading to the middle of the name's last line. */
const NAME_BOTTOM_INSET = 28;

function listSiblings(
  subsectionItems: ItemSummary[],
  code: string | undefined,
): { title?: string; groups: RowGroup<ItemRowProps>[] } {
  if (subsectionItems.length < 2) return { groups: [] };
  const { isOneProduct } = splitFamilyNames(subsectionItems.map(({ name }) => name));
  return {
    title: isOneProduct ? 'Other sizes' : 'Also in this subsection',
    groups: createItemGroups(subsectionItems).map(group => ({
      ...group,
      rows: group.rows.filter(({ item }) => item.code !== code),
    })),
  };
}

/** Opening another size changes this route's `code`, so that Back still returns to the list. */
export function ItemDetailScreen({ navigation, route }: TabScreenProps<'ItemDetail'>): ReactNode {
  const { code } = route.params;
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(state => selectIsFavourite(state, code));
  const query = useCatalogueQuery(loadItemWithSiblings, code);
  const { item, subsectionItems } = query.data ?? {};
  const siblings = useMemo(
    () => listSiblings(subsectionItems ?? [], item?.code),
    [subsectionItems, item],
  );
  const formatLastOrder = useLastOrderFormatter();
  const lastOrder = useOrderHistory()?.entriesByCode.get(item?.code ?? '');
  const warningText = describeItemWarning(item);
  const nameOffsetRef = useRef(Infinity);
  const [isNameHidden, setIsNameHidden] = useState(false);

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
      <View
        onLayout={({ nativeEvent }) => {
          nameOffsetRef.current = nativeEvent.layout.height - NAME_BOTTOM_INSET;
        }}
      >
        <LevelHeading
          name={item.name}
          localName={item.localName}
          details={lastOrder && [formatLastOrder(lastOrder)]}
          category={item.category}
          section={item.section}
          subsection={item.subsection}
        />
      </View>
      {warningText !== '' && (
        <ListGroup>
          <ItemWarningRow
            item={item}
            onReplace={replacement => navigation.setParams({ code: replacement.code })}
          />
        </ListGroup>
      )}
      <ItemImages title={item.name} imageKeys={item.imageKeys} />
      <ItemFacts item={item} />
      <GroupHeader
        hasLargeTitle
        title={siblings.title}
        action={{
          label: 'Add several',
          onPress: () => navigation.navigate('OrderSizes', { subsectionId: item.subsection.id }),
        }}
      />
    </>
  ) : (
    <QueryFallback query={query} />
  );

  const footer = item && (
    <>
      {isNameHidden && <AppText variant="label">{item.name}</AppText>}
      {isNameHidden && warningText !== '' && <Badge tone="danger" label={warningText} />}
      <AddToCartForm key={item.code} item={item} />
    </>
  );

  return (
    <Screen title={`Item ${code}`} actions={[favouriteAction]} footer={footer}>
      <GroupedList
        header={header}
        groups={siblings.groups}
        getRowKey={getItemRowKey}
        renderRow={renderItemRow}
        scrollResetKey={item?.code}
        onScroll={({ nativeEvent }) =>
          setIsNameHidden(nativeEvent.contentOffset.y > nameOffsetRef.current)
        }
      />
    </Screen>
  );
}
