import type { ReactNode } from 'react';
import dayjs from 'dayjs';

import type { DatePickerProps } from '@app/services/types';

export function BrowserDatePicker({ value, onSelect }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Calendar"
      defaultValue={dayjs(value).format('YYYY-MM-DD')}
      onChange={({ target }) => target.value && onSelect(dayjs(target.value).toDate())}
      style={{ margin: 16, padding: 12, fontSize: 17 }}
    />
  );
}
