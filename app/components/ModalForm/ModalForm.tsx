import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@app/components/Button/Button';
import { Screen } from '@app/components/Screen/Screen';
import { ScreenScrollView } from '@app/components/Screen/ScreenScrollView';
import { useExclusiveTask } from '@app/hooks/useExclusiveTask';

import { useDiscardGuard } from './useDiscardGuard';

interface ModalFormProps {
  title: string;
  hasChanges: boolean;
  canSave?: boolean;
  saveLabel?: string;
  /** Returns whether the form was saved. If so, the modal closes. */
  onSave: () => boolean | Promise<boolean>;
  children: ReactNode;
}

/** A modal screen with Cancel and Save, which asks before discarding changes. */
export function ModalForm({
  title,
  hasChanges,
  canSave = true,
  saveLabel = 'Save',
  onSave,
  children,
}: ModalFormProps): ReactNode {
  const navigation = useNavigation();
  const markSaved = useDiscardGuard(hasChanges);
  const { runTask } = useExclusiveTask();

  async function saveForm(): Promise<void> {
    // A modal that is already closing can still receive a second tap.
    if (!navigation.isFocused() || !(await onSave())) return;
    markSaved();
    navigation.goBack();
  }

  return (
    <Screen
      isModal
      title={title}
      footer={<Button label={saveLabel} isDisabled={!canSave} onPress={() => runTask(saveForm)} />}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
