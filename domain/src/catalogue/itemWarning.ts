import type { ItemAnnotations } from './types';

/** Returns the office's warning about an item, or the empty string. A replacement alone is one too. */
export function describeItemWarning(item: ItemAnnotations | null | undefined): string {
  return item?.warning ?? (item?.replacedBy ? `Replaced by ${item.replacedBy}` : '');
}
