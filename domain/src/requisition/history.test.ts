import fc from 'fast-check';

import { GLOVES, ROPE } from '@test/factories/items';
import {
  createLine,
  createNonCatalogueLine,
  createTestRequisition,
  markExported,
} from '@test/factories/requisitions';

import {
  compactHistory,
  createOrderHistory,
  listHistoryEntries,
  type OrderHistory,
} from './history';
import { migrateRequisitionFormat1 } from './migration';
import { DEPARTMENTS, type Requisition } from './schema';

const GLOVE_ORDER = createTestRequisition([createLine(GLOVES, { quantity: 24 })]);

function createHistory(...requisitions: Requisition[]): OrderHistory {
  return createOrderHistory(requisitions.flatMap(listHistoryEntries));
}

it('leaves out a draft', () => {
  expect(createHistory(GLOVE_ORDER).entries).toEqual([]);
});

it('takes the later export as the last order although the clock was set back', () => {
  const first = markExported(GLOVE_ORDER, '2027-01-08T12:00:00.000Z');
  const dozenOrder = createTestRequisition([
    createLine(GLOVES, { quantity: 3, unitSnapshot: 'DOZ' }),
  ]);
  const second = markExported(dozenOrder, '2027-01-07T12:00:00.000Z', first.exportSequence);

  const history = createHistory(first, second);

  expect(history.entriesByCode.get(GLOVES.code)).toMatchObject({
    quantity: 3,
    unitSnapshot: 'DOZ',
  });
});

it('keeps the last order of each department', () => {
  const engineOrder = createTestRequisition([createLine(GLOVES)], { department: 'engine' });

  const history = createHistory(markExported(GLOVE_ORDER), markExported(engineOrder));

  expect(history.entries.map(entry => entry.quantity)).toEqual([24, 1]);
});

it.each([
  [1, { nameSnapshot: 'PUMP  seal kit' }],
  [2, { partNumber: 'K-2' }],
  [2, { remark: '45 mm' }],
])('lists %i non-catalogue items if two lines differ by %j', (expectedCount, fields) => {
  const requisition = createTestRequisition([
    createNonCatalogueLine(),
    createNonCatalogueLine(fields),
  ]);

  expect(createHistory(markExported(requisition)).nonCatalogueEntries).toHaveLength(expectedCount);
});

it('leaves out a line that format 1 shows was added after the export', () => {
  const { id, header, lineOrder, updatedAt } = GLOVE_ORDER;
  const lines = [createLine(GLOVES), createLine(ROPE, { addedAt: '2027-03-01T00:00:00.000Z' })];
  const exportStatus = { exportedAt: '2027-02-01T00:00:00.000Z', isChangedSinceExport: true };

  const requisition = migrateRequisitionFormat1({
    id,
    header,
    lineOrder,
    updatedAt,
    lines,
    ...exportStatus,
  });

  expect([...createHistory(requisition).entriesByCode.keys()]).toEqual([GLOVES.code]);
});

it('gives the same history whether exports are merged one by one or at once', () => {
  const orderArbitrary = fc.record({
    items: fc.subarray([GLOVES, ROPE]),
    department: fc.constantFrom(...DEPARTMENTS),
    day: fc.integer({ min: 10, max: 28 }),
  });

  fc.assert(
    fc.property(fc.uniqueArray(orderArbitrary, { selector: order => order.day }), orders => {
      const exports = orders.map(({ items, department, day }) => {
        const requisition = createTestRequisition(
          items.map(item => createLine(item)),
          { department },
        );
        return listHistoryEntries(markExported(requisition, `2027-01-${day}T00:00:00.000Z`));
      });

      const mergedEntries = exports.reduce(
        (entries, added) => compactHistory([...entries, ...added]),
        [],
      );

      expect(mergedEntries).toEqual(compactHistory(exports.flat()));
    }),
  );
});
