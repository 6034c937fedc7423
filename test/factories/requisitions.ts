import { randomUUID } from 'node:crypto';

import { formatCode } from '@forepeak/domain/codes';
import { recordDelivery } from '@forepeak/domain/requisition/deliveries';
import { createItemLine } from '@forepeak/domain/requisition/lines';
import { applyExport } from '@forepeak/domain/requisition/orders';
import { createRequisition } from '@forepeak/domain/requisition/requisition';
import type { CartLine, Requisition, RequisitionHeader } from '@forepeak/domain/requisition/schema';

import { SHACKLE, type TestItem } from './items';

const CREATED_AT = '2027-01-04T08:00:00.000Z';
const FIRST_GENERATED_CODE = 690_000;

export function createLine(item: TestItem = SHACKLE, fields: Partial<CartLine> = {}): CartLine {
  return { ...createItemLine(item, 1), id: randomUUID(), addedAt: CREATED_AT, ...fields };
}

export function createNonCatalogueLine(fields: Partial<CartLine> = {}): CartLine {
  return createLine(SHACKLE, {
    itemCode: null,
    nameSnapshot: 'Pump seal kit',
    unitSnapshot: 'SET',
    ...fields,
  });
}

/** Returns `lineCount` lines with distinct codes, none of which is in `TEST_ITEMS`. */
export function createLines(lineCount: number): CartLine[] {
  return Array.from({ length: lineCount }, (_, index) =>
    createLine({
      code: formatCode(FIRST_GENERATED_CODE + index),
      name: `Stud bolt, M16 x ${40 + index} mm`,
      unit: 'PCS',
    }),
  );
}

export function createTestRequisition(
  lines: CartLine[] = [],
  header: Partial<RequisitionHeader> = {},
): Requisition {
  return { ...createRequisition(randomUUID(), header, CREATED_AT), lines };
}

export function markExported(
  requisition: Requisition,
  exportedAt = '2026-01-08T12:00:00.000Z',
  lastSequence = 0,
): Requisition {
  return applyExport(requisition, { exportedRequisition: requisition, exportedAt, lastSequence });
}

/** Adds a delivery with a quantity, or null, for each line from the first. */
export function addDelivery(requisition: Requisition, quantities: (number | null)[]): Requisition {
  const deliveryIndex = requisition.deliveryTimes.length;
  return recordDelivery(
    requisition,
    deliveryIndex,
    new Map(quantities.entries()),
    '2026-01-20T12:00:00.000Z',
  );
}
