import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';

/**
 * Asks before Cancel, Back or a swipe removes a screen that has unsaved changes. Returns the
 * function to call once they are saved, after which the screen closes without the question.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { showMenu } = useActionSheets();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const removeScreen = (): void => navigation.dispatch(data.action);
    if (isSavedRef.current) {
      removeScreen();
      return;
    }
    showMenu({
      title: 'Discard your changes?',
      options: [{ label: 'Discard changes', isDestructive: true, onSelect: removeScreen }],
      cancelLabel: 'Keep editing',
    });
  });

  return () => {
    isSavedRef.current = true;
  };
}
