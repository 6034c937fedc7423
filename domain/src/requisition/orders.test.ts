import { GLOVES, ROPE, SHACKLE } from '@test/factories/items';
import {
  addDelivery,
  createLine,
  createLines,
  createTestRequisition,
  markExported,
} from '@test/factories/requisitions';

import { setDeliveryNote } from './deliveries';
import { applyExport, editRequisition, listOrderedLines } from './orders';
import { createRepeatOrder } from './requisition';
import { type CartLine, MAX_DELIVERY_COUNT, type Requisition } from './schema';

const GLOVE_LINE = createLine(GLOVES, { quantity: 24 });
const ROPE_LINE = createLine(ROPE, { quantity: 50 });
const DRAFT = createTestRequisition([GLOVE_LINE, ROPE_LINE]);
const PARTLY_RECEIVED = addDelivery(markExported(DRAFT), [20]);
const EDIT_TIME = '2027-02-01T00:00:00.000Z';

function replaceLines(requisition: Requisition, lines: CartLine[]): Requisition {
  return editRequisition(requisition, { lines }, EDIT_TIME);
}

it.each([
  ['a changed quantity', [{ ...GLOVE_LINE, quantity: 1 }, ROPE_LINE]],
  ['a changed unit', [{ ...GLOVE_LINE, unitSnapshot: 'DOZ' }, ROPE_LINE]],
  ['an added line', [GLOVE_LINE, ROPE_LINE, createLine(SHACKLE)]],
  ['a cleared cart', []],
])('keeps what was exported and received after %s', (_edit, lines) => {
  const requisition = replaceLines(PARTLY_RECEIVED, lines);

  expect(listOrderedLines(requisition)).toEqual(listOrderedLines(PARTLY_RECEIVED));
});

it('keeps the deliveries of an item that is deleted, added and exported again', () => {
  const requisition = markExported(
    replaceLines(PARTLY_RECEIVED, [createLine(GLOVES, { quantity: 30 })]),
  );

  expect(listOrderedLines(requisition)).toMatchObject([{ quantity: 30, receivedQuantities: [20] }]);
});

it('does not count pairs received as dozens after a new export', () => {
  const dozenLine = { ...GLOVE_LINE, unitSnapshot: 'DOZ', quantity: 2 };

  const requisition = markExported(replaceLines(PARTLY_RECEIVED, [dozenLine]));

  expect(listOrderedLines(requisition)).toMatchObject([
    { unitSnapshot: 'DOZ', quantity: 2, receivedQuantities: [] },
    { unitSnapshot: 'PRS', quantity: 0, receivedQuantities: [20] },
  ]);
});

it('records the lines in the file if the cart was edited during the export', () => {
  const exportEvent = { exportedRequisition: DRAFT, exportedAt: EDIT_TIME, lastSequence: 0 };

  const requisition = applyExport(replaceLines(DRAFT, []), exportEvent);

  expect(listOrderedLines(requisition).map(line => line.itemCode)).toEqual([
    GLOVES.code,
    ROPE.code,
  ]);
});

it('copies no deliveries to a repeated order', () => {
  expect(JSON.stringify(createRepeatOrder(PARTLY_RECEIVED, new Map()))).not.toMatch(/received/i);
});

it('stores 999 long lines with every delivery and a note in under 1.1 MB', () => {
  const lines = createLines(999).map(line => ({
    ...line,
    nameSnapshot: 'N'.repeat(219),
    remark: 'r'.repeat(200),
  }));
  let requisition = markExported(createTestRequisition(lines));

  for (let count = 0; count < MAX_DELIVERY_COUNT; count++)
    requisition = addDelivery(
      requisition,
      lines.map(() => 100),
    );
  lines.forEach(
    (_line, index) => (requisition = setDeliveryNote(requisition, index, 'n'.repeat(120))),
  );

  expect(JSON.stringify(requisition).length).toBeLessThan(1_100_000);
});
