import type { Item, ItemAnnotations } from '@forepeak/domain/catalogue/types';
import { formatCount, formatInteger } from '@forepeak/domain/counts';

import type { ItemChanges } from './compareItems';

export const MAX_REMOVED_PERCENT = 5;

function collectImageKeys(items: Item[]): Set<string> {
  return new Set(items.flatMap(item => item.imageKeys));
}

/**
 * Describes each kind of removal that is over `MAX_REMOVED_PERCENT`, as in "6 of 100 items". Images
 * are counted both by item and by file, because thousands of items can share one file. An image that
 * is replaced, or removed together with its item, does not count.
 */
export function listExcessiveRemovals(
  previousItems: Item[],
  items: Item[],
  { changed, removed }: ItemChanges,
): string[] {
  const itemsLosingImages = changed
    .filter(({ item, previousItem }) => item.imageKeys.length < previousItem.imageKeys.length)
    .map(({ previousItem }) => previousItem);
  const imageKeys = collectImageKeys(items);
  const removedImageKeys = [...collectImageKeys(itemsLosingImages)].filter(
    imageKey => !imageKeys.has(imageKey),
  );

  const countLosses = (field: keyof ItemAnnotations): { count: number; totalCount: number } => ({
    count: changed.filter(({ item, previousItem }) => previousItem[field] && !item[field]).length,
    totalCount: previousItems.filter(item => item[field]).length,
  });

  const removals = [
    { prefix: '', noun: 'item', count: removed.length, totalCount: previousItems.length },
    {
      prefix: 'images from ',
      noun: 'illustrated item',
      count: itemsLosingImages.length,
      totalCount: previousItems.filter(item => item.imageKeys.length > 0).length,
    },
    {
      prefix: '',
      noun: 'image file',
      count: removedImageKeys.length,
      totalCount: collectImageKeys(previousItems).size,
    },
    { prefix: '', noun: 'local name', ...countLosses('localName') },
    { prefix: '', noun: 'warning', ...countLosses('warning') },
    { prefix: '', noun: 'replacement', ...countLosses('replacedBy') },
  ];
  return removals
    .filter(({ count, totalCount }) => count * 100 > totalCount * MAX_REMOVED_PERCENT)
    .map(
      ({ prefix, noun, count, totalCount }) =>
        `${prefix}${formatInteger(count)} of ${formatCount(totalCount, noun)}`,
    );
}
