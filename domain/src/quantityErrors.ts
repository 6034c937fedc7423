import { formatInteger } from './counts';
import { MAX_DECIMAL_PLACES, MAX_QUANTITY, type QuantityError } from './quantities';

/** Returns the sentence that users see, below a field or in a report. */
export function describeQuantityError(error: QuantityError, unit: string): string {
  switch (error) {
    case 'empty':
      return 'Enter a quantity.';
    case 'notANumber':
      return 'Enter a number, such as 12.';
    case 'thousandsSeparator':
      return 'Leave out the thousands separator, as in 1000.';
    case 'negative':
      return 'The quantity cannot be negative.';
    case 'zero':
      return 'Enter a quantity above 0.';
    case 'tooLarge':
      return `The most you can order is ${formatInteger(MAX_QUANTITY)}.`;
    case 'tooManyDecimals':
      return `Use up to ${MAX_DECIMAL_PLACES} decimal places.`;
    case 'notWholeNumber':
      return `${unit} needs a whole number.`;
  }
}
