import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { formatCount } from '@forepeak/domain/counts';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';

import type { FieldAddress } from './types';
import type { FieldDraft } from './useFieldDrafts';

/** Before Done, Back or a swipe closes the sheet, asks about invalid text, then about all zeros. */
export function useUnsavedDraftGuard(
  drafts: FieldDraft[],
  focusField: (address: FieldAddress) => void,
  removeRows: (rowKeys: string[]) => void,
): void {
  const navigation = useNavigation();
  const { showMenu } = useActionSheets();
  const invalidDrafts = drafts.filter(draft => draft.entry.status === 'invalid');
  const removedKeys = drafts
    .filter(draft => draft.entry.status === 'removal')
    .map(draft => draft.rowKey);

  usePreventRemove(drafts.length > 0, ({ data }) => {
    function closeSheet(): void {
      if (removedKeys.length > 0) removeRows(removedKeys);
      navigation.dispatch(data.action);
    }

    function confirmRemovals(): void {
      if (removedKeys.length === 0) return closeSheet();
      const label = `Remove ${formatCount(removedKeys.length, 'line')}`;
      showMenu({
        title: `${label}?`,
        message: 'A quantity of 0 removes the line from the cart.',
        options: [{ label, isDestructive: true, onSelect: closeSheet }],
        cancelLabel: 'Keep editing',
      });
    }

    const [firstInvalidDraft] = invalidDrafts;
    if (!firstInvalidDraft) return confirmRemovals();
    showMenu({
      title: `${formatCount(invalidDrafts.length, 'number')} could not be saved`,
      message: 'Everything else is saved.',
      options: [
        { label: 'Show me', onSelect: () => focusField(firstInvalidDraft) },
        { label: 'Keep what was there before', onSelect: confirmRemovals },
      ],
    });
  });
}
