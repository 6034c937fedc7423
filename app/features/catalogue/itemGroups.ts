import { groupByProduct, splitFamilyNames } from '@forepeak/domain/catalogue/families';
import type { ItemSummary } from '@forepeak/domain/catalogue/types';

import type { RowGroup } from '@app/components/GroupedList/GroupedList';

import type { ItemRowProps } from './components/ItemRow';

/** Each group's title has the words that its items share, and its rows have what differs. */
export function createItemGroups(subsectionItems: ItemSummary[]): RowGroup<ItemRowProps>[] {
  return groupByProduct(subsectionItems).map((items, groupIndex) => {
    const { sharedText, differingTexts } = splitFamilyNames(items.map(({ name }) => name));
    return {
      key: String(groupIndex),
      title: sharedText,
      rows: items.map((item, index) =>
        sharedText ? { item, differingText: differingTexts[index] } : { item },
      ),
    };
  });
}
