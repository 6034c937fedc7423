import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { Button } from '@app/components/Button/Button';
import { FieldError } from '@app/components/FieldError/FieldError';
import { Screen } from '@app/components/Screen/Screen';
import { ScreenScrollView } from '@app/components/Screen/ScreenScrollView';
import { useTapGuard } from '@app/hooks/useTapGuard';

import { useDiscardGuard } from './useDiscardGuard';

interface ModalFormProps<Values extends FieldValues> {
  title: string;
  /** A `root` error of the form is shown above the Save button. */
  form: UseFormReturn<Values>;
  /** A new record is saved even if its default values are unchanged. */
  isNew?: boolean;
  /** Receives valid values, and returns whether it saved them. If so, the modal closes. */
  onSave: (values: Values) => boolean | Promise<boolean>;
  /** Adds a delete button to the header. */
  deleteAction?: { label: string; onDelete: () => void };
  children: ReactNode;
}

/** A modal screen with Cancel and Save, which asks before discarding changes. */
export function ModalForm<Values extends FieldValues>({
  title,
  form,
  isNew = false,
  onSave,
  deleteAction,
  children,
}: ModalFormProps<Values>): ReactNode {
  const navigation = useNavigation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const releaseGuard = useDiscardGuard(isDirty);
  const { guardTap } = useTapGuard();

  function closeForm(): void {
    releaseGuard();
    navigation.goBack();
  }

  async function saveValues(values: Values): Promise<void> {
    const isSaved = isDirty || isNew ? await onSave(values) : true;
    if (isSaved) closeForm();
  }

  function deleteRecord(): void {
    deleteAction?.onDelete();
    closeForm();
  }

  const footer = (
    <>
      <FieldError message={errors.root?.message} />
      <Button label="Save" onPress={() => guardTap(form.handleSubmit(saveValues))} />
    </>
  );

  return (
    <Screen
      isModal
      title={title}
      actions={
        deleteAction && [
          {
            label: deleteAction.label,
            icon: 'delete-outline',
            onPress: () => guardTap(deleteRecord),
          },
        ]
      }
      footer={footer}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
