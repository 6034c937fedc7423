import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { setDeliveryNote } from '@forepeak/domain/requisition/deliveries';
import { MAX_DELIVERY_NOTE_LENGTH } from '@forepeak/domain/requisition/schema';

import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { ModalForm } from '@app/components/ModalForm/ModalForm';
import { FormTextField } from '@app/components/TextFieldRow/FormTextField';
import { updateRequisition } from '@app/data/requisitions/requisitionAccess';
import type { RootScreenProps } from '@app/navigation/types';
import { useAppDispatch } from '@app/store/hooks';

export function DeliveryNoteScreen({ route }: RootScreenProps<'DeliveryNote'>): ReactNode {
  const { requisitionId, orderIndex, lineName, note } = route.params;
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { note } });

  async function saveNote(values: { note: string }): Promise<boolean> {
    await dispatch(
      updateRequisition(requisitionId, requisition =>
        setDeliveryNote(requisition, orderIndex, values.note.trim()),
      ),
    );
    return true;
  }

  return (
    <ModalForm title="Note on a line" form={form} onSave={saveNote}>
      <ListGroup footer="The note is printed on the receipt.">
        <ListRow title={lineName} />
        <FormTextField
          control={form.control}
          name="note"
          label="Note"
          placeholder="Damaged, wrong size, to follow …"
          maxLength={MAX_DELIVERY_NOTE_LENGTH}
          autoFocus
          multiline
        />
      </ListGroup>
    </ModalForm>
  );
}
