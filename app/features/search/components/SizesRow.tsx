import type { ReactNode } from 'react';

import { type Run, splitFamilyNames } from '@forepeak/domain/catalogue/families';
import type { ItemSummary } from '@forepeak/domain/catalogue/types';
import { formatCount } from '@forepeak/domain/counts';

import { AppText } from '@app/components/AppText/AppText';
import { HighlightedText } from '@app/components/HighlightedText/HighlightedText';
import { Icon } from '@app/components/Icon/Icon';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { ItemNotes, listItemNotes } from '@app/features/cart/components/ItemNotes';
import { MatchExcerpt } from '@app/features/catalogue/components/MatchExcerpt';
import { RowThumbnail } from '@app/features/images/components/RowThumbnail';
import { useCachedImageKey } from '@app/features/images/hooks/useCachedImageKey';
import { joinDetails, joinLabelParts } from '@app/text/format';

export interface SizesRowProps {
  title: string;
  sizes: Run<ItemSummary>;
  terms: string[];
  matchedDescription?: string;
  isExpanded: boolean;
}

/** Stands for consecutive sizes of one product, and shows or hides their rows. */
export function SizesRow({
  title,
  sizes,
  terms,
  matchedDescription,
  isExpanded,
  onPress,
}: SizesRowProps & { onPress: () => void }): ReactNode {
  const [firstSize] = sizes;
  const cachedImageKey = useCachedImageKey(firstSize.imageKeys);
  const { sharedText } = splitFamilyNames(sizes.map(size => size.localName ?? ''));
  const notes = {
    localName: sharedText || firstSize.localName,
    warning: sizes.every(size => size.warning === firstSize.warning)
      ? firstSize.warning
      : undefined,
  };
  const details = joinDetails([
    formatCount(sizes.length, 'size'),
    `${firstSize.code}–${sizes[sizes.length - 1]?.code}`,
  ]);

  return (
    <RowFrame
      aria-label={joinLabelParts([title, details, ...listItemNotes(notes)])}
      aria-expanded={isExpanded}
      onPress={onPress}
      leading={cachedImageKey && <RowThumbnail imageKey={cachedImageKey} />}
      trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />}
    >
      <HighlightedText variant="subhead" text={title} terms={terms} />
      <ItemNotes item={notes} terms={terms} />
      <MatchExcerpt name={firstSize.name} description={matchedDescription} terms={terms} />
      <AppText variant="code" color="primary">
        {details}
      </AppText>
    </RowFrame>
  );
}
