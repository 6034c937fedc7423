import { MAX_TEXT_LENGTHS } from '@forepeak/domain/requisition/schema';

import { flushWrites } from '@app/data/persistence/thunks';
import { flushErrorLog } from '@app/log/errorLog';
import { createStore } from '@app/store/createStore';
import { GLOVES, ROPE } from '@test/factories/items';
import { createLine, createTestRequisition } from '@test/factories/requisitions';
import { addCleanupTask } from '@test/support/cleanup';
import { storeRequisitions } from '@test/support/storedRequisitions';
import { createTestDevice } from '@test/support/testDevice';

import { addCartLines } from './lineThunks';
import { completeIndex } from './requisitionIndex';
import { deleteRequisition, openRequisition, startRequisition } from './requisitionThunks';
import { selectCart, selectCartNotice, selectOtherSummaries } from './selectors';

const CART = createTestRequisition([createLine(ROPE)], { reference: 'cart' });
const OTHER = createTestRequisition([createLine(ROPE)], { reference: 'other' });
/** It has the latest change time, so that a choice by time would select it. */
const UNUSED = {
  ...createTestRequisition([], { reference: 'unused' }),
  updatedAt: '2099-01-01T00:00:00.000Z',
};
const NEW_DRAFT = { header: { reference: 'new' }, lines: [] };

function createDevice(cart = CART) {
  const device = createTestDevice('');
  addCleanupTask(flushErrorLog);
  storeRequisitions(device, cart, UNUSED, OTHER);
  return device;
}

/** Launches, dispatches `actions`, and returns the state once every write has been attempted. */
async function runSession(device, ...actions) {
  const { store } = await createStore(device.services);
  for (const action of actions) await store.dispatch(action);
  await store.dispatch(flushWrites());
  return store.getState();
}

/** Returns a copy of the device for a kill before the first write, and after each write. */
async function listKilledDevices(device, ...actions) {
  const { storedValues, services } = device;
  const snapshots = [new Map(storedValues)];
  services.keyValueStorage.setItem = async (key, text) =>
    void snapshots.push(new Map(storedValues.set(key, text)));
  await runSession(device, ...actions);
  return snapshots.map(snapshot => {
    const killedDevice = createTestDevice('');
    snapshot.forEach((text, key) => killedDevice.storedValues.set(key, text));
    return killedDevice;
  });
}

function listLineCounts(state) {
  return selectOtherSummaries(state).map(({ header, lineCount }) => [header.reference, lineCount]);
}

describe('the cart', () => {
  it("loads text that exceeds the editors' limits", async () => {
    const text = 'x'.repeat(Math.max(...Object.values(MAX_TEXT_LENGTHS)) + 1);
    const cart = createTestRequisition(
      [
        createLine(ROPE, {
          nameSnapshot: text,
          unitSnapshot: text,
          remark: text,
          maker: text,
          partNumber: text,
        }),
      ],
      {
        vesselName: text,
        reference: text,
        note: text,
        deliveryPort: text,
        requestedBy: text,
        approvedBy: text,
      },
    );

    const state = await runSession(createDevice(cart));

    expect(selectCart(state)).toEqual(cart);
  });

  it.each([
    ['starting', startRequisition(NEW_DRAFT), ['cart', 'cart reverted', 'new']],
    ['switching', openRequisition(OTHER.id), ['cart', 'other']],
  ])(
    'is the previous or the next one after a kill at any write of %s',
    async (_title, action, expectedOutcomes) => {
      const outcomes = new Set();

      for (const device of await listKilledDevices(createDevice(), action)) {
        const state = await runSession(device);
        outcomes.add(
          [selectCart(state).header.reference, selectCartNotice(state)].join(' ').trim(),
        );
      }

      expect([...outcomes]).toEqual(expectedOutcomes);
    },
  );

  it('is the last changed one, with a notice, if the active ids are corrupt', async () => {
    const device = createDevice();
    device.storedValues.set('activeRequisitionId', '{"corrupt');

    const state = await runSession(device);

    expect(selectCart(state)).toEqual(UNUSED);
    expect(selectCartNotice(state)).toBe('reverted');
  });
});

describe('the index', () => {
  async function createIndexedDevice() {
    const device = createDevice();
    await runSession(device, completeIndex());
    return device;
  }

  it.each([
    ['missing', storedValues => storedValues.delete('requisitionIndex')],
    ['corrupt', storedValues => storedValues.set('requisitionIndex', '{"corrupt')],
  ])('is rebuilt if it is %s', async (_title, changeStorage) => {
    const device = await createIndexedDevice();
    changeStorage(device.storedValues);

    const state = await runSession(device, completeIndex());

    expect(listLineCounts(state)).toEqual([
      ['unused', 0],
      ['other', 1],
    ]);
  });

  it('omits a requisition that is no longer stored', async () => {
    const device = await createIndexedDevice();
    device.storedValues.delete(`requisition/${UNUSED.id}`);

    const state = await runSession(device, completeIndex());

    expect(listLineCounts(state)).toEqual([['other', 1]]);
  });

  it('lists and deletes requisitions without reading them', async () => {
    const device = await createIndexedDevice();
    const getItem = jest.spyOn(device.services.keyValueStorage, 'getItem');

    await runSession(device, completeIndex(), deleteRequisition(UNUSED.id), completeIndex());

    expect(getItem.mock.calls.flat().filter(key => key.startsWith('requisition/'))).toEqual([
      `requisition/${CART.id}`,
    ]);
  });

  it('equals a rebuilt index after a kill at any write of editing another requisition', async () => {
    const killedDevices = await listKilledDevices(
      await createIndexedDevice(),
      openRequisition(OTHER.id),
      addCartLines([createLine(GLOVES)]),
      openRequisition(CART.id),
      completeIndex(),
    );
    const storedIndexes = [];
    const rebuiltIndexes = [];

    for (const device of killedDevices) {
      storedIndexes.push(selectOtherSummaries(await runSession(device, completeIndex())));
      device.storedValues.delete('requisitionIndex');
      rebuiltIndexes.push(selectOtherSummaries(await runSession(device, completeIndex())));
    }

    expect(storedIndexes).toEqual(rebuiltIndexes);
  });
});
