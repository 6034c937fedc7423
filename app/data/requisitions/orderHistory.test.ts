import { createStore } from '@app/store/createStore';
import { GLOVES, ROPE } from '@test/factories/items';
import {
  createLine,
  createLines,
  createTestRequisition,
  markExported,
} from '@test/factories/requisitions';
import { storeRequisitions } from '@test/support/storedRequisitions';
import { createTestDevice, type TestDevice } from '@test/support/testDevice';

import { addCartLines } from './lineThunks';
import { completeHistory, selectOrderHistory } from './orderHistory';
import { deleteRequisition, openRequisition, recordExport } from './requisitionThunks';
import { selectCart } from './selectors';
import { changeCart } from './slice';

type Store = Awaited<ReturnType<typeof createStore>>['store'];

const CART = createTestRequisition();
const GLOVE_ORDER = markExported(createTestRequisition([createLine(GLOVES)]));
const LARGE_ORDER = markExported(createTestRequisition(createLines(600)));

async function listOrderedCodes(store: Store): Promise<string[]> {
  await store.dispatch(completeHistory());
  return [...selectOrderHistory(store.getState())!.entriesByCode.keys()];
}

async function createDeviceWithHistory(): Promise<{ device: TestDevice; store: Store }> {
  const device = createTestDevice('');
  storeRequisitions(device, CART, GLOVE_ORDER, LARGE_ORDER);
  const { store } = await createStore(device.services);
  await store.dispatch(completeHistory());
  return { device, store };
}

function recordReadKeys(device: TestDevice): (prefix: string) => string[] {
  const getItem = jest.spyOn(device.services.keyValueStorage, 'getItem');
  return prefix => getItem.mock.calls.flat().filter(key => key.startsWith(prefix));
}

it('reads no history at launch', async () => {
  const { device } = await createDeviceWithHistory();
  const listReadKeys = recordReadKeys(device);

  await createStore(device.services);

  expect(listReadKeys('orderHistory')).toEqual([]);
});

it('reads no requisition but the cart once the history is stored', async () => {
  const { device } = await createDeviceWithHistory();
  const listReadKeys = recordReadKeys(device);

  const codes = await listOrderedCodes((await createStore(device.services)).store);

  expect(codes).toHaveLength(601);
  expect(listReadKeys('requisition/')).toEqual([`requisition/${CART.id}`]);
});

it.each([
  ['corrupt', '{"corrupt'],
  ['from an interrupted save', '{"formatVersion":1,"value":{"saveId":"other","entries":[]}}'],
])('rebuilds the history if a page is %s', async (_state, text) => {
  const { device } = await createDeviceWithHistory();
  device.storedValues.set('orderHistory/1', text);

  const { store } = await createStore(device.services);

  expect(await listOrderedCodes(store)).toHaveLength(601);
});

it('has the history although it cannot be stored', async () => {
  const device = createTestDevice('');
  storeRequisitions(device, CART, GLOVE_ORDER);
  jest.spyOn(device.services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));

  const { store } = await createStore(device.services);

  expect(await listOrderedCodes(store)).toEqual([GLOVES.code]);
});

it('drops the items of a deleted requisition', async () => {
  const { store } = await createDeviceWithHistory();

  await store.dispatch(deleteRequisition(LARGE_ORDER.id));

  expect(await listOrderedCodes(store)).toEqual([GLOVES.code]);
});

it('follows a requisition that is changed and exported again', async () => {
  const { store } = await createDeviceWithHistory();
  await store.dispatch(openRequisition(LARGE_ORDER.id));
  store.dispatch(changeCart({ lines: [createLine(ROPE)] }));

  await store.dispatch(recordExport(selectCart(store.getState()), LARGE_ORDER.exportedAt!));

  expect(await listOrderedCodes(store)).toEqual([ROPE.code, GLOVES.code]);
});

it('does not compute the history again when the cart is edited', async () => {
  const { store } = await createDeviceWithHistory();
  const history = selectOrderHistory(store.getState());

  store.dispatch(addCartLines([createLine(ROPE)]));

  expect(selectOrderHistory(store.getState())).toBe(history);
});
