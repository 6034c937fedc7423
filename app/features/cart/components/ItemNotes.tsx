import type { ReactNode } from 'react';

import { describeItemWarning } from '@forepeak/domain/catalogue/itemWarning';
import type { ItemAnnotations } from '@forepeak/domain/catalogue/types';

import { Badge } from '@app/components/Badge/Badge';
import { HighlightedText } from '@app/components/HighlightedText/HighlightedText';

interface ItemNotesProps {
  item: ItemAnnotations | null | undefined;
  /** The search terms to show in bold. */
  terms?: string[];
}

/** Returns what `ItemNotes` shows, for its row's accessibility label. */
export function listItemNotes(item: ItemNotesProps['item']): (string | undefined)[] {
  return [item?.localName, describeItemWarning(item)];
}

/** The local name and the office's warning, below an item's name in a row. */
export function ItemNotes({ item, terms }: ItemNotesProps): ReactNode {
  const warningText = describeItemWarning(item);
  return (
    <>
      {item?.localName ? (
        <HighlightedText
          variant="subhead"
          color="secondaryText"
          text={item.localName}
          terms={terms}
        />
      ) : null}
      {warningText ? <Badge tone="danger" label={warningText} /> : null}
    </>
  );
}
