import { areUnitsEqual } from '../units';
import type { CartLine, ItemText, OrderRecord, Requisition } from './schema';

/** A line as it was exported, with what has arrived of it. `id` is the id of the cart line. */
export type OrderedLine = ItemText & Omit<OrderRecord, 'detachedText'>;

export function getItemText(line: ItemText): ItemText {
  const { itemCode, nameSnapshot, unitSnapshot, remark, maker, partNumber } = line;
  return { itemCode, nameSnapshot, unitSnapshot, remark, maker, partNumber };
}

function hasEqualText(first: ItemText, second: ItemText | undefined): boolean {
  return (
    first.nameSnapshot === second?.nameSnapshot &&
    first.unitSnapshot === second.unitSnapshot &&
    first.remark === second.remark &&
    first.maker === second.maker &&
    first.partNumber === second.partNumber
  );
}

/** Identifies a line within a requisition, also after its item was deleted and added again. */
export function getLineKey(line: Pick<CartLine, 'id' | 'itemCode'>): string {
  return line.itemCode ?? line.id;
}

/** Returns the lines of the last export, whatever has been edited since. */
export function listOrderedLines({
  lines,
  orders,
}: Pick<Requisition, 'lines' | 'orders'>): OrderedLine[] {
  if (orders.length === 0) return [];
  const linesById = new Map(lines.map(line => [line.id, line]));
  return orders.flatMap(({ detachedText, ...order }) => {
    const text = detachedText ?? linesById.get(order.id);
    return text ? [{ ...getItemText(text), ...order }] : [];
  });
}

/** The inverse of `listOrderedLines`. It copies only the text that `lines` do not hold. */
function createOrders(orderedLines: OrderedLine[], lines: CartLine[]): OrderRecord[] {
  if (orderedLines.length === 0) return [];
  const linesById = new Map(lines.map(line => [line.id, line]));
  return orderedLines.map(line => {
    const { id, quantity, receivedQuantities, note, deletedReorders } = line;
    const detachedText = hasEqualText(line, linesById.get(id)) ? null : getItemText(line);
    return { id, quantity, detachedText, receivedQuantities, note, deletedReorders };
  });
}

export function createOrder({ id, quantity }: CartLine): OrderRecord {
  return {
    id,
    quantity,
    detachedText: null,
    receivedQuantities: [],
    note: '',
    deletedReorders: {},
  };
}

export type RequisitionChanges = Partial<Pick<Requisition, 'header' | 'lines'>>;

/** Applies an edit. It changes neither what was exported nor what was received. */
export function editRequisition(
  requisition: Requisition,
  changes: RequisitionChanges,
  updatedAt: string,
): Requisition {
  return {
    ...requisition,
    ...changes,
    orders: createOrders(listOrderedLines(requisition), changes.lines ?? requisition.lines),
    updatedAt,
    isChangedSinceExport: requisition.exportedAt !== null,
  };
}

interface ExportEvent {
  /** The requisition as it was written to the file. The user may have edited it since. */
  exportedRequisition: Requisition;
  exportedAt: string;
  /** The highest `exportSequence` of all requisitions. */
  lastSequence: number;
}

/**
 * An export replaces the one before it. A line keeps its deliveries; if it is no longer ordered, or
 * is now ordered in another unit, they stay on a line whose ordered quantity is 0.
 */
export function applyExport(
  requisition: Requisition,
  { exportedRequisition, exportedAt, lastSequence }: ExportEvent,
): Requisition {
  const unmatchedLines = listOrderedLines(requisition);
  const orderedLines = exportedRequisition.lines.map((line): OrderedLine => {
    const index = unmatchedLines.findIndex(
      previous =>
        getLineKey(previous) === getLineKey(line) &&
        areUnitsEqual(previous.unitSnapshot, line.unitSnapshot),
    );
    const [previousLine] = index < 0 ? [] : unmatchedLines.splice(index, 1);
    return { ...(previousLine ?? createOrder(line)), ...line };
  });
  const cancelledLines = unmatchedLines
    .filter(line => line.receivedQuantities.some(Boolean) || line.note !== '')
    .map(line => ({ ...line, quantity: 0 }));

  return {
    ...requisition,
    orders: createOrders([...orderedLines, ...cancelledLines], requisition.lines),
    exportedAt,
    exportSequence: Math.max(Date.parse(exportedAt), lastSequence + 1),
    isChangedSinceExport: requisition.updatedAt !== exportedRequisition.updatedAt,
  };
}
