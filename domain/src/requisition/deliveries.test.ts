import { GLOVES, ONIONS } from '@test/factories/items';
import {
  addDelivery,
  createLine,
  createTestRequisition,
  markExported,
} from '@test/factories/requisitions';

import { getDueQuantity, getStatus, getUncheckedQuantities, recordDelivery } from './deliveries';

const EXPORTED = markExported(
  createTestRequisition([
    createLine(GLOVES, { quantity: 24 }),
    createLine(ONIONS, { quantity: 0.3 }),
  ]),
);
const EARLIER_TIME = '2020-01-01T00:00:00.000Z';

it.each([
  ['exported', []],
  ['exported', [[0, 0]]],
  ['partlyReceived', [[24]]],
  ['partlyReceived', [[48, 0.1]]],
  ['received', [[30, 0.3]]],
  [
    'received',
    [
      [20, 0.1],
      [4, 0.2],
    ],
  ],
])('has status %s after deliveries %j', (expectedStatus, deliveries) => {
  expect(getStatus(deliveries.reduce(addDelivery, EXPORTED))).toBe(expectedStatus);
});

it('replaces a corrected quantity, and keeps the time of its delivery', () => {
  const requisition = addDelivery(addDelivery(EXPORTED, [20]), [4]);

  const corrected = recordDelivery(requisition, 0, new Map([[0, 2]]), EARLIER_TIME);

  expect(corrected).toMatchObject({
    deliveryTimes: requisition.deliveryTimes,
    orders: [{ receivedQuantities: [2, 4] }, { receivedQuantities: [] }],
  });
});

it('keeps deliveries in the order entered when the clock is set back', () => {
  const requisition = recordDelivery(
    addDelivery(EXPORTED, [20]),
    1,
    new Map([[0, 4]]),
    EARLIER_TIME,
  );

  expect(requisition.orders[0]?.receivedQuantities).toEqual([20, 4]);
});

it('removes a delivery whose only quantity is emptied', () => {
  const requisition = recordDelivery(
    addDelivery(EXPORTED, [20]),
    0,
    new Map([[0, null]]),
    EARLIER_TIME,
  );

  expect(requisition).toEqual(EXPORTED);
});

it('completes a line with what the other deliveries lack', () => {
  expect(getDueQuantity({ quantity: 24, receivedQuantities: [20, 1] }, 1)).toBe(4);
});

it('does not count a line with a typed 0 as unchecked', () => {
  const { orders } = addDelivery(EXPORTED, [0]);

  expect([...getUncheckedQuantities(orders, 0)]).toEqual([[1, 0.3]]);
});
