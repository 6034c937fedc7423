import { setImmediate as waitForPendingWrites } from 'node:timers/promises';

import fc from 'fast-check';

import { createItemLine } from '@forepeak/domain/requisition/lines';
import { createRepeatOrder } from '@forepeak/domain/requisition/requisition';
import { summarizeRequisition } from '@forepeak/domain/requisition/summary';

import { selectHasFailedWrites } from '@app/data/persistence/slice';
import { flushWrites } from '@app/data/persistence/thunks';
import { createStore } from '@app/store/createStore';
import { GLOVES, ONIONS, ROPE, SHACKLE } from '@test/factories/items';
import { createMemoryStorage } from '@test/fakes/memoryStorage';
import { createTestDevice } from '@test/support/testDevice';

import { addCartLines, deleteCartLines, restoreCartLines, updateCartLine } from './lineThunks';
import { completeIndex } from './requisitionIndex';
import { loadRequisition } from './requisitionStorage';
import { deleteRequisition, openRequisition, startRequisition } from './requisitionThunks';
import { selectCart, selectIndex, selectOtherRequisitionIds } from './selectors';
import { changeCart } from './slice';

// The model is `{ activeId, requisitions: { [id]: { reference, lines: [{ item, thousandths }] } } }`.
// It counts in integer thousandths, and states the quantity rules independently of the app.

const ITEMS = [ONIONS, GLOVES, ROPE, SHACKLE];

function isAllowed(item, thousandths) {
  return (
    thousandths > 0 &&
    thousandths <= 999_999_000 &&
    (['KG', 'MTR'].includes(item.unit) || thousandths % 1000 === 0)
  );
}

function getCartId(store) {
  return selectCart(store.getState()).id;
}

function pickRequisitionId(model, index) {
  const ids = Object.keys(model.requisitions);
  return ids[index % ids.length];
}

function recordNewCart(store, model, lines) {
  model.activeId = getCartId(store);
  if (!model.requisitions[model.activeId] || lines.length > 0) {
    model.requisitions[model.activeId] = { reference: '', lines };
  }
}

const OPERATIONS = {
  addLine({ store, cart, item, thousandths }) {
    store.dispatch(addCartLines([createItemLine(item, thousandths / 1000)]));
    const line = cart.lines.find(({ code }) => code === item.code);
    if (!isAllowed(item, thousandths)) return;
    if (!line) cart.lines.push({ code: item.code, unit: item.unit, thousandths });
    else if (isAllowed(item, line.thousandths + thousandths)) line.thousandths += thousandths;
  },
  updateLine({ store, cart, lineId, lineIndex, thousandths }) {
    store.dispatch(updateCartLine(lineId, { quantity: thousandths / 1000 }));
    if (lineId && isAllowed(cart.lines[lineIndex], thousandths))
      cart.lines[lineIndex].thousandths = thousandths;
  },
  deleteLine({ store, cart, lineId, lineIndex }) {
    store.dispatch(deleteCartLines([lineId]));
    cart.lines.splice(lineIndex, 1);
  },
  deleteLineAndUndo({ store, lineId }) {
    if (lineId) store.dispatch(restoreCartLines(store.dispatch(deleteCartLines([lineId]))));
  },
  editHeader({ store, cart, index }) {
    cart.reference = `R${index}`;
    store.dispatch(
      changeCart({ header: { ...selectCart(store.getState()).header, reference: cart.reference } }),
    );
  },
  createRequisition({ store, model }) {
    store.dispatch(startRequisition({ header: {}, lines: [] }));
    recordNewCart(store, model, []);
  },
  repeatOrder({ store, model, cart }) {
    store.dispatch(startRequisition(createRepeatOrder(selectCart(store.getState()), new Map())));
    recordNewCart(store, model, structuredClone(cart.lines));
  },
  async openRequisition({ store, model, index }) {
    model.activeId = pickRequisitionId(model, index);
    await store.dispatch(openRequisition(model.activeId));
  },
  async deleteRequisition({ store, model, index }) {
    const id = pickRequisitionId(model, index);
    await store.dispatch(deleteRequisition(id));
    Reflect.deleteProperty(model.requisitions, id);
    if (id === model.activeId) recordNewCart(store, model, []);
  },
};

async function applyOperation(store, model, step) {
  const { lines } = selectCart(store.getState());
  const lineIndex = step.index % Math.max(1, lines.length);
  await OPERATIONS[step.name]({
    ...step,
    store,
    model,
    cart: model.requisitions[model.activeId],
    lineIndex,
    lineId: lines[lineIndex]?.id,
  });
}

function loadOtherRequisitions(store) {
  return store.dispatch((_dispatch, getState, { persistence }) =>
    Promise.all(selectOtherRequisitionIds(getState()).map(id => loadRequisition(persistence, id))),
  );
}

async function readAsModel(store) {
  const requisitions = await loadOtherRequisitions(store);
  const entries = [selectCart(store.getState()), ...requisitions].map(({ id, header, lines }) => [
    id,
    {
      reference: header.reference,
      lines: lines.map(line => ({
        code: line.itemCode,
        unit: line.unitSnapshot,
        thousandths: Number(`${line.quantity}e3`),
      })),
    },
  ]);
  return { activeId: getCartId(store), requisitions: Object.fromEntries(entries) };
}

const rareFlag = fc.integer({ min: 0, max: 4 }).map(value => value === 4);
const stepArbitrary = fc.record({
  name: fc.oneof(fc.constant('addLine'), fc.constantFrom(...Object.keys(OPERATIONS))),
  item: fc.constantFrom(...ITEMS),
  thousandths: fc.oneof(
    fc.nat(5000),
    fc.nat(50).map(count => count * 1000),
    fc.constant(600_000_000),
  ),
  index: fc.nat(100),
  isStorageFailing: rareFlag,
  isFollowedByRelaunch: rareFlag,
});

it('preserves saved edits and line invariants across relaunches and failed writes', async () => {
  const deviceServices = createTestDevice('').services;
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async steps => {
      const workingStorage = createMemoryStorage(new Map());
      const rejectWrite = () => Promise.reject(new Error('disk full'));
      const keyValueStorage = { ...workingStorage };
      const services = { ...deviceServices, keyValueStorage };
      let { store } = await createStore(services);
      await store.dispatch(flushWrites());
      let model = await readAsModel(store);
      let savedModel = structuredClone(model);

      for (const step of steps) {
        Object.assign(
          keyValueStorage,
          step.isStorageFailing
            ? { setItem: rejectWrite, removeItem: rejectWrite }
            : workingStorage,
        );
        await applyOperation(store, model, step);
        await waitForPendingWrites();
        // An edit counts as saved whenever the app shows no write failure.
        if (!selectHasFailedWrites(store.getState())) savedModel = structuredClone(model);

        if (step.isFollowedByRelaunch) {
          ({ store } = await createStore(services));
          model = structuredClone(savedModel);
        }
        expect(await readAsModel(store)).toEqual(model);
        await store.dispatch(completeIndex());
        await waitForPendingWrites();
        expect(new Set(selectIndex(store.getState()))).toEqual(
          new Set((await loadOtherRequisitions(store)).map(summarizeRequisition)),
        );
      }
    },
  );

  await fc.assert(property);
});
