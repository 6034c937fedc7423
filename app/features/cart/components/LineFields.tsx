import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { MAX_TEXT_LENGTHS } from '@forepeak/domain/requisition/schema';

import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { QuantityStepper } from '@app/components/QuantityStepper/QuantityStepper';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { FormTextField } from '@app/components/TextFieldRow/FormTextField';
import { useServices } from '@app/services/ServicesContext';

import { type LineFormValues, validateQuantityText } from '../lineForm';

interface FieldsProps {
  control: Control<LineFormValues>;
}

export function NonCatalogueFields({ control }: FieldsProps): ReactNode {
  return (
    <ListGroup footer="This line is exported without an IMPA code.">
      <FormTextField
        control={control}
        name="nameSnapshot"
        label="Description"
        placeholder="What it is, with its size or type"
        maxLength={MAX_TEXT_LENGTHS.description}
        multiline
        validateText={text => (text.trim() ? undefined : 'Enter a description.')}
      />
      <FormTextField
        control={control}
        name="unitSnapshot"
        label="Unit"
        placeholder="PCS, SET, KG, MTR …"
        maxLength={MAX_TEXT_LENGTHS.unit}
        autoCapitalize="characters"
        selectsOnFocus
        validateText={text => (text.trim() ? undefined : 'Enter a unit.')}
      />
    </ListGroup>
  );
}

export function QuantityField({
  control,
  allowsZero,
  autoFocus,
}: FieldsProps & { autoFocus?: boolean; allowsZero: boolean }): ReactNode {
  const { decimalSeparator } = useServices().config;
  const unit = useWatch({ control, name: 'unitSnapshot' });
  const validateText = (text: string): string | undefined =>
    validateQuantityText(text, unit, decimalSeparator, allowsZero ? ['zero'] : []);
  const { ref, value, onChange } = useController({
    control,
    name: 'quantity',
    rules: { validate: validateText },
  }).field;

  return (
    <ListGroup title="Quantity">
      <RowFrame>
        <QuantityStepper
          ref={ref}
          value={value}
          unit={unit}
          allowsZero={allowsZero}
          autoFocus={autoFocus}
          error={validateText(value)}
          onChange={onChange}
        />
      </RowFrame>
    </ListGroup>
  );
}

export function OptionalLineFields({
  control,
  hasMakerFields,
}: FieldsProps & { hasMakerFields: boolean }): ReactNode {
  const { decimalSeparator } = useServices().config;
  const unit = useWatch({ control, name: 'unitSnapshot' });

  return (
    <ListGroup title="Optional">
      {hasMakerFields && (
        <>
          <FormTextField
            control={control}
            name="maker"
            label="Maker"
            maxLength={MAX_TEXT_LENGTHS.maker}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="partNumber"
            label="Part number"
            maxLength={MAX_TEXT_LENGTHS.partNumber}
            autoCapitalize="characters"
          />
        </>
      )}
      <FormTextField
        control={control}
        name="remainingOnBoard"
        label="Remaining on board"
        placeholder="Not counted"
        suffix={unit}
        inputMode="decimal"
        // No unit is passed, because half a drum can remain although only whole drums are ordered.
        validateText={text => validateQuantityText(text, '', decimalSeparator, ['empty', 'zero'])}
      />
      <FormTextField
        control={control}
        name="remark"
        label="Remark"
        placeholder="Colour, brand, where it is used …"
        maxLength={MAX_TEXT_LENGTHS.remark}
        multiline
      />
    </ListGroup>
  );
}
