import type { ReactNode } from 'react';

import { describeItemWarning } from '@forepeak/domain/catalogue/itemWarning';
import type { ItemSummary } from '@forepeak/domain/catalogue/types';

import { AnswerRow, type RowAnswer } from '@app/components/AnswerRow/AnswerRow';
import { AppText } from '@app/components/AppText/AppText';
import { Icon } from '@app/components/Icon/Icon';
import { RowFrame } from '@app/components/RowFrame/RowFrame';

interface ItemWarningRowProps {
  item: ItemSummary;
  onReplace: (replacement: ItemSummary) => void;
}

/** Returns the answer that takes the item's replacement, if it has one. */
export function listReplacementAnswers(
  item: ItemSummary | null | undefined,
  onReplace: ItemWarningRowProps['onReplace'],
): RowAnswer[] {
  const replacement = item?.replacement;
  if (!replacement) return [];
  return [
    {
      title: `Use ${replacement.code}`,
      detail: `${replacement.name} (${replacement.unit})`,
      onPress: () => onReplace(replacement),
    },
  ];
}

/** The office's warning about an item that has one, and its replacement. */
export function ItemWarningRow({ item, onReplace }: ItemWarningRowProps): ReactNode {
  return (
    <AnswerRow answers={listReplacementAnswers(item, onReplace)}>
      <RowFrame leading={<Icon name="alert" color="danger" />}>
        <AppText role="alert" variant="strong" color="danger">
          {describeItemWarning(item)}
        </AppText>
      </RowFrame>
    </AnswerRow>
  );
}
