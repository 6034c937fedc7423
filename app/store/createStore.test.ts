import { expect } from '@jest/globals';

import { selectSavedItems } from '@app/data/preferences/savedItems';
import { selectSettings } from '@app/data/preferences/settings';
import { selectCart } from '@app/data/requisitions/selectors';
import { createMemoryStorage } from '@test/fakes/memoryStorage';
import { createTestDevice } from '@test/support/testDevice';

import { createStore } from './createStore';

const REQUISITION_ID = '5f0c1b0e-6f0a-4c57-9d53-0b6f3c1a7e11';

/** What devices hold in format version 1. Never change it: add a migration instead. */
const VERSION_1_VALUES = {
  settings: {
    defaultVesselName: 'MV Example',
    defaultImoNumber: '1234567',
    lastExportAt: '2027-01-05T10:00:00.000Z',
  },
  savedItems: { recentCodes: ['000140'], favouriteCodes: ['230410'] },
  activeRequisitionId: REQUISITION_ID,
  [`requisition/${REQUISITION_ID}`]: {
    id: REQUISITION_ID,
    header: {
      vesselName: 'MV Example',
      reference: '001/2027',
      department: 'galley',
      note: 'Deliver alongside',
      imoNumber: '1234567',
      deliveryPort: 'Rotterdam',
      requiredByDate: '2027-02-01',
      priority: 'urgent',
      requestedBy: 'Cook',
      approvedBy: 'Master',
    },
    lines: [
      {
        id: '0d9a4c1e-2b7f-4a38-8c55-7e1f2a3b4c5d',
        itemCode: '000140',
        nameSnapshot: 'Onions, red, fresh',
        unitSnapshot: 'KG',
        quantity: 12.5,
        remark: 'Small',
        remainingOnBoard: 0,
        maker: '',
        partNumber: '',
        addedAt: '2027-01-04T08:00:00.000Z',
      },
    ],
    lineOrder: 'code',
    updatedAt: '2027-01-06T09:00:00.000Z',
    exportedAt: '2027-01-05T10:00:00.000Z',
    isChangedSinceExport: true,
  },
};

function createVersion1Storage() {
  const entries = Object.entries(VERSION_1_VALUES).map(([key, value]) => [
    key,
    JSON.stringify({ formatVersion: 1, value }),
  ]);
  return createMemoryStorage(new Map(entries));
}

it('opens everything stored in format version 1', async () => {
  const state = (
    await createStore({
      ...createTestDevice('').services,
      keyValueStorage: createVersion1Storage(),
    })
  ).store.getState();

  expect(selectSettings(state)).toEqual({
    ...VERSION_1_VALUES.settings,
    prefersStandardLayout: false,
  });
  expect(selectSavedItems(state)).toEqual(VERSION_1_VALUES.savedItems);
  expect(selectCart(state)).toMatchObject(VERSION_1_VALUES[`requisition/${REQUISITION_ID}`]);
});

it('reads no requisition but the active one', async () => {
  const keyValueStorage = createVersion1Storage();
  await keyValueStorage.setItem('requisition/other', '{}');
  const getItem = jest.spyOn(keyValueStorage, 'getItem');

  await createStore({ ...createTestDevice('').services, keyValueStorage });

  expect(getItem.mock.calls.flat().filter(key => key.startsWith('requisition/'))).toEqual([
    `requisition/${REQUISITION_ID}`,
  ]);
});
