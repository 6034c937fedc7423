import type { ItemSummary } from '../catalogue/types';
import { roundQuantity } from '../quantities';
import { scanDescription } from './descriptionTerms';
import { findPackSize } from './packSizes';
import type { MatchedLine, QuantityReading } from './types';

function listItemReadings(
  { description, isBareNumber }: MatchedLine,
  quantity: number,
  item: ItemSummary,
): QuantityReading[] {
  const plainReading = { quantity, unit: item.unit, sourceText: String(quantity), description };
  // `rags 25 kg x 4` may count packs of an item that is ordered by the kilogram.
  const size = description !== item.name && findPackSize(description, null, item.unit);
  if (size) {
    const sourceText = `${quantity} × ${size.quantity} ${size.unit}`;
    return [
      {
        quantity: roundQuantity(quantity * size.quantity),
        unit: size.unit,
        sourceText,
        description,
      },
      plainReading,
    ];
  }
  // `brush - 50` may give only the size of a 50 mm brush.
  const mayBeSize =
    isBareNumber &&
    /^\D+$/.test(description) &&
    scanDescription(item.name).some(token => Number(token.text) === quantity);
  return mayBeSize ? [plainReading] : [];
}

/** Replaces a quantity that has no unit with its readings, if the line's item makes it ambiguous. */
export function addItemReadings(line: MatchedLine): MatchedLine {
  if (!line.item || line.quantity === null || line.unit !== '') return line;
  const readings = listItemReadings(line, line.quantity, line.item);
  if (!readings[0]) return line;
  return {
    ...line,
    quantity: null,
    quantityError: 'ambiguous',
    quantityText: readings[0].sourceText,
    readings,
  };
}
