import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import dayjs from 'dayjs';

import type { DatePickerProps } from '@app/services/types';

/** Selects the ISO date that a test types into the "Calendar" field. */
export function FakeDatePicker({ onSelect }: DatePickerProps): ReactNode {
  return <TextInput aria-label="Calendar" onChangeText={text => onSelect(dayjs(text).toDate())} />;
}
