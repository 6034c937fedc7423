import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DatePickerProps } from '@app/services/types';

function InlineDatePicker({ value, onSelect }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      display="inline"
      value={value}
      onValueChange={(_event, date) => onSelect(date)}
      style={styles.calendar}
    />
  );
}

/** The library's component reopens the dialog, resetting its date, whenever a callback changes. */
function DialogDatePicker({ value, onSelect, onDismiss }: DatePickerProps): ReactNode {
  const selectDate = useEffectEvent(onSelect);
  const dismissDialog = useEffectEvent(onDismiss);
  const timestamp = value.getTime();

  useEffect(() => {
    DateTimePickerAndroid.open({
      value: new Date(timestamp),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismissDialog(),
      onError: () => dismissDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [timestamp]);

  return null;
}

export const DatePicker = Platform.OS === 'ios' ? InlineDatePicker : DialogDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
