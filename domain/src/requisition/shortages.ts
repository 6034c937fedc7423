import { addQuantities } from '../quantities';
import { areUnitsEqual } from '../units';
import { getShortQuantity } from './deliveries';
import { getItemText, getLineKey, listOrderedLines, type OrderedLine } from './orders';
import type { CartLine, Requisition } from './schema';

/*
 * A reorder is a requisition for the shortages of another, its source. What has been reordered is
 * read from the reorders themselves, so it follows every edit of them, and starting one is a single
 * write. Only a reorder that is deleted after its export leaves a record in its source.
 */

/** Returns the id that a requisition shares with its restored copies. */
export function getOriginalId({ id, originalId }: Pick<Requisition, 'id' | 'originalId'>): string {
  return originalId ?? id;
}

/** Returns the function that tells how much of a source's line `reorderedLines` hold. */
function createCoverageLookup(
  reorderedLines: (CartLine | OrderedLine)[],
): (sourceLine: OrderedLine) => number {
  const linesByKey = new Map(
    reorderedLines.filter(line => line.quantity > 0).map(line => [getLineKey(line), line]),
  );
  return sourceLine => {
    const line = linesByKey.get(getLineKey(sourceLine));
    if (!line) return 0;
    // Quantities in different units cannot be compared, so the user's conversion is trusted.
    return areUnitsEqual(line.unitSnapshot, sourceLine.unitSnapshot)
      ? line.quantity
      : getShortQuantity(sourceLine);
  };
}

/** Returns the function that tells how much of a source's line is in `reorders`, or was exported. */
export function createReorderLookup(reorders: Requisition[]): (sourceLine: OrderedLine) => number {
  const lookups = reorders.flatMap(reorder =>
    [reorder.lines, listOrderedLines(reorder)].map(lines => ({
      id: getOriginalId(reorder),
      getQuantity: createCoverageLookup(lines),
    })),
  );
  return sourceLine => {
    const quantitiesById = { ...sourceLine.deletedReorders };
    for (const { id, getQuantity } of lookups) {
      quantitiesById[id] = Math.max(quantitiesById[id] ?? 0, getQuantity(sourceLine));
    }
    return Object.values(quantitiesById).reduce(addQuantities, 0);
  };
}

/** Returns the lines of the next reorder. They keep their ids, which link them to `source`. */
export function listShortageLines(
  source: Requisition,
  reorders: Requisition[],
): Omit<CartLine, 'addedAt'>[] {
  const getReorderedQuantity = createReorderLookup(reorders);
  return listOrderedLines(source).flatMap(line => {
    const quantity = addQuantities(getShortQuantity(line), -getReorderedQuantity(line));
    return quantity > 0
      ? [{ ...getItemText(line), id: line.id, quantity, remainingOnBoard: null }]
      : [];
  });
}

/** Records what `reorder` exported, which stays ordered when `reorder` is deleted. */
export function recordDeletedReorder(source: Requisition, reorder: Requisition): Requisition {
  const reorderId = getOriginalId(reorder);
  const quantities = listOrderedLines(source).map(createCoverageLookup(listOrderedLines(reorder)));
  const orders = source.orders.map((order, index) => {
    const quantity = quantities[index] ?? 0;
    return quantity > (order.deletedReorders[reorderId] ?? 0)
      ? { ...order, deletedReorders: { ...order.deletedReorders, [reorderId]: quantity } }
      : order;
  });
  return { ...source, orders };
}
