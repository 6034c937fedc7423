import { addQuantities } from '../quantities';
import { MAX_DELIVERY_COUNT, type OrderRecord, type Requisition } from './schema';

type Quantities = Pick<OrderRecord, 'quantity' | 'receivedQuantities'>;

export const REQUISITION_STATUSES = ['draft', 'exported', 'partlyReceived', 'received'] as const;
export type RequisitionStatus = (typeof REQUISITION_STATUSES)[number];

export const STATUS_LABELS: Record<RequisitionStatus, string> = {
  draft: 'Draft',
  exported: 'Exported',
  partlyReceived: 'Partly received',
  received: 'Received',
};

export function getReceivedQuantity({ receivedQuantities }: Quantities): number {
  return receivedQuantities.reduce<number>((sum, quantity) => addQuantities(sum, quantity ?? 0), 0);
}

/** Negative if the line is short, and positive if more came than was ordered. */
export function getDifference(order: Quantities): number {
  return addQuantities(getReceivedQuantity(order), -order.quantity);
}

export function getShortQuantity(order: Quantities): number {
  return Math.max(0, -getDifference(order));
}

/** Returns the quantity with which the delivery at `deliveryIndex` completes the line. */
export function getDueQuantity(order: Quantities, deliveryIndex: number): number {
  const deliveredQuantity = order.receivedQuantities[deliveryIndex] ?? 0;
  return Math.max(0, addQuantities(deliveredQuantity, -getDifference(order)));
}

export function getStatus({ exportedAt, orders }: Requisition): RequisitionStatus {
  if (exportedAt === null) return 'draft';
  if (!orders.some(order => getReceivedQuantity(order) > 0)) return 'exported';
  return orders.some(order => getDifference(order) < 0) ? 'partlyReceived' : 'received';
}

/** Quantities by index in `orders`. Null means that the line was not checked in this delivery. */
export type DeliveryQuantities = ReadonlyMap<number, number | null>;

/**
 * Enters or corrects quantities of one delivery. The index after the last delivery starts a new
 * one, and the last delivery is removed when it has no quantity left.
 */
export function recordDelivery(
  requisition: Requisition,
  deliveryIndex: number,
  quantities: DeliveryQuantities,
  receivedAt: string,
): Requisition {
  const deliveryTimes = [...requisition.deliveryTimes];
  if (deliveryIndex > deliveryTimes.length || deliveryIndex >= MAX_DELIVERY_COUNT) {
    throw new RangeError(
      `deliveryIndex ${deliveryIndex} is out of range for ${deliveryTimes.length} deliveries`,
    );
  }
  deliveryTimes[deliveryIndex] ??= receivedAt;

  const orders = requisition.orders.map((order, orderIndex) => {
    const quantity = quantities.get(orderIndex);
    if (quantity === undefined) return order;
    const receivedQuantities = deliveryTimes.map((_time, index) =>
      index === deliveryIndex ? quantity : (order.receivedQuantities[index] ?? null),
    );
    while (receivedQuantities.at(-1) === null) receivedQuantities.pop();
    return { ...order, receivedQuantities };
  });

  const isLastDelivery = deliveryIndex === deliveryTimes.length - 1;
  if (isLastDelivery && orders.every(order => order.receivedQuantities.length <= deliveryIndex)) {
    deliveryTimes.pop();
  }
  return { ...requisition, orders, deliveryTimes };
}

/** Returns the due quantity of each incomplete line that the delivery has no quantity for. */
export function getUncheckedQuantities(
  orders: Quantities[],
  deliveryIndex: number,
): DeliveryQuantities {
  const quantities = new Map<number, number>();
  orders.forEach((order, orderIndex) => {
    const isChecked = typeof order.receivedQuantities[deliveryIndex] === 'number';
    const shortQuantity = getShortQuantity(order);
    if (!isChecked && shortQuantity > 0) quantities.set(orderIndex, shortQuantity);
  });
  return quantities;
}

export function setDeliveryNote(
  requisition: Requisition,
  orderIndex: number,
  note: string,
): Requisition {
  const orders = requisition.orders.map((order, index) =>
    index === orderIndex ? { ...order, note } : order,
  );
  return { ...requisition, orders };
}
