import dayjs from 'dayjs';

import type { HistoryEntry } from '@forepeak/domain/requisition/history';

import { useQuantityFormatter } from '@app/hooks/useQuantityFormatter';
import { formatDate } from '@app/text/format';

/** Returns the function that formats "Last ordered 24 PRS, 8 Jan". Another year is named. */
export function useLastOrderFormatter(): (entry: HistoryEntry) => string {
  const formatWithUnit = useQuantityFormatter();
  return ({ quantity, unitSnapshot, exportedAt }) => {
    const date = dayjs().isSame(exportedAt, 'year')
      ? dayjs(exportedAt).format('D MMM')
      : formatDate(exportedAt);
    return `Last ordered ${formatWithUnit(quantity, unitSnapshot)}, ${date}`;
  };
}
