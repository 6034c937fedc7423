import { MAX_DECIMAL_PLACES, MAX_QUANTITY, type QuantityError } from '@forepeak/domain/quantities';

import { formatInteger } from './format';

export function describeQuantityError(error: QuantityError, unit: string): string {
  const messages: Record<QuantityError, string> = {
    empty: 'Enter a quantity.',
    notANumber: 'Enter a number, such as 12.',
    thousandsSeparator: 'Leave out the thousands separator, as in 1000.',
    negative: 'The quantity cannot be negative.',
    zero: 'Enter a quantity above 0.',
    tooLarge: `The most you can order is ${formatInteger(MAX_QUANTITY)}.`,
    tooManyDecimals: `Use up to ${MAX_DECIMAL_PLACES} decimal places.`,
    notWholeNumber: `${unit} needs a whole number.`,
  };
  return messages[error];
}
