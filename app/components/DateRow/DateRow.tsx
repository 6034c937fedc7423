import { type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import dayjs from 'dayjs';

import { Icon } from '@app/components/Icon/Icon';
import { IconButton } from '@app/components/IconButton/IconButton';
import { ListRow } from '@app/components/ListRow/ListRow';
import { useServices } from '@app/services/ServicesContext';
import { formatDate } from '@app/text/format';

/** The iOS calendar stays open below the row. Android shows a dialog. */
const IS_INLINE = Platform.OS === 'ios';

interface DateRowProps {
  label: string;
  /** An ISO date, or null if none is set. */
  value: string | null;
  onChange: (value: string | null) => void;
}

/** A row that opens the system date picker. */
export function DateRow({ label, value, onChange }: DateRowProps): ReactNode {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
    // The calendar opens with today selected, and reports no tap on the selected day.
    if (IS_INLINE && !isOpen && value === null) selectDate(new Date());
  }

  function selectDate(date: Date): void {
    if (!IS_INLINE) setIsOpen(false);
    onChange(dayjs(date).format('YYYY-MM-DD'));
  }

  function clearDate(): void {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <>
      <ListRow
        title={label}
        detail={value === null ? 'Not set' : formatDate(value)}
        aria-expanded={isOpen}
        onPress={togglePicker}
        trailing={value === null && <Icon name="calendar-blank-outline" size={20} />}
        trailingButton={
          value !== null && (
            <IconButton
              icon="close-circle"
              color="secondaryText"
              iconSize={20}
              label="Clear date"
              onPress={clearDate}
            />
          )
        }
      />
      {isOpen && (
        <DatePicker
          value={dayjs(value ?? undefined)
            .startOf('day')
            .toDate()}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
