import { parseImoNumber } from '@forepeak/domain/requisition/imoNumber';
import { MAX_TEXT_LENGTHS } from '@forepeak/domain/requisition/schema';

// `FormTextField` props that the requisition header and the default vessel have in common.

export const VESSEL_NAME_FIELD = {
  label: 'Vessel name',
  placeholder: 'Name of your ship',
  maxLength: MAX_TEXT_LENGTHS.vesselName,
  autoCapitalize: 'words',
} as const;

export const IMO_NUMBER_FIELD = {
  label: 'IMO number',
  placeholder: '7 digits',
  inputMode: 'numeric',
  validateText: (text: string) =>
    text.trim() === '' || parseImoNumber(text)
      ? undefined
      : 'This is not a valid IMO number. Check its 7 digits.',
} as const;
