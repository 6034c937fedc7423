import { formatQuantity } from '@forepeak/domain/quantities';

import { useServices } from '@app/services/ServicesContext';

/** Returns the function that formats "2.5 KG" with the device's decimal separator. */
export function useQuantityFormatter(): (quantity: number, unit: string) => string {
  const { decimalSeparator } = useServices().config;
  return (quantity, unit) => `${formatQuantity(quantity, decimalSeparator)} ${unit}`;
}
