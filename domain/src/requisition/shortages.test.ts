import fc from 'fast-check';

import { GLOVES } from '@test/factories/items';
import {
  addDelivery,
  createLine,
  createNonCatalogueLine,
  createTestRequisition,
  markExported,
} from '@test/factories/requisitions';

import { recordDelivery } from './deliveries';
import { editRequisition } from './orders';
import type { Requisition } from './schema';
import { listShortageLines, recordDeletedReorder } from './shortages';

const TIME = '2027-02-01T00:00:00.000Z';
const ORDERED_QUANTITY = 10;
const LINES = [createLine(GLOVES), createNonCatalogueLine()].map(line => ({
  ...line,
  quantity: ORDERED_QUANTITY,
}));
const SOURCE = markExported(createTestRequisition(LINES));

function createReorder(source: Requisition, reorders: Requisition[] = []): Requisition {
  return createTestRequisition(
    listShortageLines(source, reorders).map(line => ({ ...line, addedAt: TIME })),
  );
}

it('lists the difference of a short line, and nothing for a line over its order', () => {
  expect(listShortageLines(addDelivery(SOURCE, [7, 12]), [])).toMatchObject([
    { itemCode: GLOVES.code, quantity: 3 },
  ]);
});

it('does not list a shortage that was reordered in another unit', () => {
  const source = addDelivery(SOURCE, [0, 10]);
  const reorder = createTestRequisition([createLine(GLOVES, { unitSnapshot: 'DOZ' })]);

  expect(listShortageLines(source, [reorder])).toEqual([]);
});

interface Model {
  source: Requisition;
  /** By delivery, then by line. */
  receivedQuantities: number[][];
  reorders: { requisition: Requisition; quantities: number[]; isDeleted: boolean }[];
}
interface Step {
  index: number;
  quantities: number[];
}

/** States the rule independently: a reorder counts while it holds its lines, or once exported. */
function getExpectedShortages({ receivedQuantities, reorders }: Model): number[] {
  const coveredQuantities = [...receivedQuantities, ...reorders.map(reorder => reorder.quantities)];
  return LINES.map((_line, index) =>
    Math.max(
      0,
      coveredQuantities.reduce((rest, quantities) => rest - quantities[index]!, ORDERED_QUANTITY),
    ),
  );
}

function listExistingReorders(model: Model): Requisition[] {
  return model.reorders.filter(reorder => !reorder.isDeleted).map(reorder => reorder.requisition);
}

function pickReorder({ reorders }: Model, index: number): Model['reorders'][number] | undefined {
  const existingReorders = reorders.filter(reorder => !reorder.isDeleted);
  return existingReorders[index % existingReorders.length];
}

const OPERATIONS: Record<string, (model: Model, step: Step) => void> = {
  enterOrCorrectDelivery(model, { index, quantities }) {
    const deliveryIndex = Math.min(index % 3, model.receivedQuantities.length);
    model.receivedQuantities[deliveryIndex] = quantities;
    model.source = recordDelivery(model.source, deliveryIndex, new Map(quantities.entries()), TIME);
  },
  exportSource(model) {
    model.source = markExported(model.source);
  },
  startReorder(model) {
    const requisition = createReorder(model.source, listExistingReorders(model));
    model.reorders.push({ requisition, quantities: getExpectedShortages(model), isDeleted: false });
  },
  exportReorder(model, { index }) {
    const reorder = pickReorder(model, index);
    if (reorder?.requisition.lines.length) reorder.requisition = markExported(reorder.requisition);
  },
  clearReorder(model, { index }) {
    const reorder = pickReorder(model, index);
    if (!reorder) return;
    reorder.requisition = editRequisition(reorder.requisition, { lines: [] }, TIME);
    if (!reorder.requisition.exportedAt) reorder.quantities = [0, 0];
  },
  deleteReorder(model, { index }) {
    const reorder = pickReorder(model, index);
    if (!reorder) return;
    model.source = recordDeletedReorder(model.source, reorder.requisition);
    reorder.isDeleted = true;
    if (!reorder.requisition.exportedAt) reorder.quantities = [0, 0];
  },
};

it('orders every shortage exactly once across corrections, exports and deletions', () => {
  const stepArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    index: fc.nat(20),
    quantities: fc.tuple(fc.nat(6), fc.nat(12)),
  });

  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 20, size: 'max' }), steps => {
      const model: Model = { source: SOURCE, receivedQuantities: [], reorders: [] };
      steps.forEach(step => OPERATIONS[step.name]!(model, step));

      const shortages = listShortageLines(model.source, listExistingReorders(model));

      expect(LINES.map(({ id }) => shortages.find(line => line.id === id)?.quantity ?? 0)).toEqual(
        getExpectedShortages(model),
      );
    }),
    { numRuns: 500 },
  );
});
