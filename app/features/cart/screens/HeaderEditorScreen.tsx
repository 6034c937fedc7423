import { type ReactNode, useState } from 'react';
import { type Control, Controller, useForm } from 'react-hook-form';

import { parseImoNumber } from '@forepeak/domain/requisition/imoNumber';
import {
  MAX_TEXT_LENGTHS,
  PRIORITIES,
  PRIORITY_LABELS,
  type RequisitionHeader,
} from '@forepeak/domain/requisition/schema';

import { DateRow } from '@app/components/DateRow/DateRow';
import { Icon } from '@app/components/Icon/Icon';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { ModalForm } from '@app/components/ModalForm/ModalForm';
import { PickerRow } from '@app/components/PickerRow/PickerRow';
import { FormTextField } from '@app/components/TextFieldRow/FormTextField';
import { selectHeader } from '@app/data/requisitions/selectors';
import { changeCart } from '@app/data/requisitions/slice';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { DEPARTMENT_OPTIONS } from '../departments';
import { IMO_NUMBER_FIELD, VESSEL_NAME_FIELD } from '../vesselFields';

const NO_PRIORITY = 'none';
const PRIORITY_OPTIONS = [
  { value: NO_PRIORITY, label: 'Not set' } as const,
  ...PRIORITIES.map(value => ({ value, label: PRIORITY_LABELS[value] })),
];

function hasOptionalFields({
  vesselName,
  reference,
  department,
  note,
  ...optionalFields
}: RequisitionHeader): boolean {
  return Object.values(optionalFields).some(Boolean);
}

function normalizeHeader(header: RequisitionHeader): RequisitionHeader {
  return {
    ...header,
    vesselName: header.vesselName.trim(),
    reference: header.reference.trim(),
    note: header.note.trim(),
    imoNumber: parseImoNumber(header.imoNumber) ?? '',
    deliveryPort: header.deliveryPort.trim(),
    requestedBy: header.requestedBy.trim(),
    approvedBy: header.approvedBy.trim(),
  };
}

function OptionalFields({ control }: { control: Control<RequisitionHeader> }): ReactNode {
  return (
    <ListGroup
      title="More details"
      footer="Only filled fields are exported. The last two add a signature block."
    >
      <FormTextField control={control} name="imoNumber" {...IMO_NUMBER_FIELD} />
      <FormTextField
        control={control}
        name="deliveryPort"
        label="Delivery port"
        placeholder="Port or anchorage"
        maxLength={MAX_TEXT_LENGTHS.deliveryPort}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="requiredByDate"
        render={({ field }) => (
          <DateRow label="Required by" value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="priority"
        render={({ field }) => (
          <PickerRow
            label="Priority"
            options={PRIORITY_OPTIONS}
            value={field.value ?? NO_PRIORITY}
            onChange={value => field.onChange(value === NO_PRIORITY ? null : value)}
          />
        )}
      />
      <FormTextField
        control={control}
        name="requestedBy"
        label="Requested by"
        placeholder="Name or rank"
        maxLength={MAX_TEXT_LENGTHS.requestedBy}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="approvedBy"
        label="Approved by"
        placeholder="Name or rank"
        maxLength={MAX_TEXT_LENGTHS.approvedBy}
        autoCapitalize="words"
      />
    </ListGroup>
  );
}

export function HeaderEditorScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const header = useAppSelector(selectHeader);
  const form = useForm({ defaultValues: header, mode: 'onTouched' });
  const { control } = form;
  const [isExpanded, setIsExpanded] = useState(hasOptionalFields(header));

  function saveHeader(values: RequisitionHeader): boolean {
    dispatch(changeCart({ header: normalizeHeader(values) }));
    return true;
  }

  return (
    <ModalForm title="Requisition" form={form} onSave={saveHeader}>
      <ListGroup>
        <FormTextField control={control} name="vesselName" {...VESSEL_NAME_FIELD} />
        <FormTextField
          control={control}
          name="reference"
          label="Reference"
          placeholder="Your requisition number"
          maxLength={MAX_TEXT_LENGTHS.reference}
          autoCapitalize="characters"
        />
        <Controller
          control={control}
          name="department"
          render={({ field }) => (
            <PickerRow
              label="Department"
              options={DEPARTMENT_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="For the purchasing office"
          maxLength={MAX_TEXT_LENGTHS.note}
          multiline
        />
      </ListGroup>
      {isExpanded ? (
        <OptionalFields control={control} />
      ) : (
        <ListGroup footer="IMO number, delivery port and date, priority and signatures.">
          <ListRow
            title="More details"
            titleColor="primary"
            trailing={<Icon name="chevron-down" color="primary" />}
            onPress={() => setIsExpanded(true)}
          />
        </ListGroup>
      )}
    </ModalForm>
  );
}
