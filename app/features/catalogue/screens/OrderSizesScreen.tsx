import { type ReactNode, useMemo } from 'react';

import { preventSizeBreaks } from '@forepeak/domain/catalogue/families';
import { createItemLine } from '@forepeak/domain/requisition/lines';
import { getItemText } from '@forepeak/domain/requisition/orders';

import { PageNote } from '@app/components/PageNote/PageNote';
import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { loadSubsectionContents } from '@app/data/catalogue/queries';
import { useOrderHistory } from '@app/data/requisitions/orderHistory';
import { selectTargetName } from '@app/data/requisitions/selectors';
import { type OrderableItem, OrderSheet } from '@app/features/cart/components/OrderSheet';
import type { RootScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/store/hooks';

import { createItemGroups } from '../itemGroups';

/** Orders any of a subsection's items in one pass. */
export function OrderSizesScreen({ route }: RootScreenProps<'OrderSizes'>): ReactNode {
  const query = useCatalogueQuery(loadSubsectionContents, route.params.subsectionId);
  const items = query.data?.items;
  const history = useOrderHistory();
  const targetName = useAppSelector(selectTargetName);

  const groups = useMemo(
    () =>
      createItemGroups(items ?? []).map(group => ({
        ...group,
        rows: group.rows.map(({ item, differingText }): OrderableItem => ({
          key: item.code,
          text: getItemText(createItemLine(item, 1)),
          annotations: item,
          shortTitle: differingText && preventSizeBreaks(differingText),
          lastOrder: history?.entriesByCode.get(item.code),
        })),
      })),
    [items, history],
  );

  const header = items ? (
    <PageNote text={`What you type goes into ${targetName ?? 'the cart'}. Leave the rest empty.`} />
  ) : (
    <QueryFallback query={query} />
  );
  return <OrderSheet title="Add several" header={header} groups={groups} />;
}
