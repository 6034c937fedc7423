import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { parseImoNumber } from '@forepeak/domain/requisition/imoNumber';

import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ModalForm } from '@app/components/ModalForm/ModalForm';
import { FormTextField } from '@app/components/TextFieldRow/FormTextField';
import { selectSettings, type Settings, updateSettings } from '@app/data/preferences/settings';
import { fillDefaultVessel } from '@app/data/requisitions/requisitionThunks';
import { IMO_NUMBER_FIELD, VESSEL_NAME_FIELD } from '@app/features/cart/vesselFields';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

export function VesselEditorScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: useAppSelector(selectSettings), mode: 'onTouched' });

  function saveVessel({ defaultVesselName, defaultImoNumber }: Settings): boolean {
    dispatch(
      updateSettings({
        defaultVesselName: defaultVesselName.trim(),
        defaultImoNumber: parseImoNumber(defaultImoNumber) ?? '',
      }),
    );
    dispatch(fillDefaultVessel());
    return true;
  }

  return (
    <ModalForm title="Default vessel" form={form} onSave={saveVessel}>
      <ListGroup footer="Used for new requisitions, and for the cart if it has no vessel yet. The IMO number is optional.">
        <FormTextField
          control={form.control}
          name="defaultVesselName"
          autoFocus
          {...VESSEL_NAME_FIELD}
        />
        <FormTextField control={form.control} name="defaultImoNumber" {...IMO_NUMBER_FIELD} />
      </ListGroup>
    </ModalForm>
  );
}
