import { GLOVES, ONIONS, ROPE, SHACKLE } from '@test/factories/items';
import {
  createLine,
  createNonCatalogueLine,
  createTestRequisition,
} from '@test/factories/requisitions';

import {
  applyDefaultVessel,
  createRepeatOrder,
  EMPTY_HEADER,
  filterLines,
  sortLines,
} from './requisition';

it('sorts by code with non-catalogue lines last', () => {
  const lines = [createLine(SHACKLE), createNonCatalogueLine(), createLine(ONIONS)];

  expect(sortLines(lines, 'code').map(line => line.itemCode)).toEqual(['000140', '230410', null]);
});

it.each([
  ['16 BOW', ['230410']],
  ['shackles 16mm', ['230410']],
  ['2103', ['210330']],
  ['23.04.10', ['230410']],
  ['gangway', ['210330']],
  ['anchor', []],
])('filters lines by "%s"', (filterText, expectedCodes) => {
  const lines = [createLine(SHACKLE), createLine(ROPE, { remark: 'For the gangway' })];

  expect(filterLines(lines, filterText).map(line => line.itemCode)).toEqual(expectedCodes);
});

describe('createRepeatOrder', () => {
  it('leaves out what belonged to the earlier order only', () => {
    const requisition = createTestRequisition([createLine(ROPE, { remainingOnBoard: 5 })], {
      reference: '014',
      approvedBy: 'Master',
      department: 'engine',
    });

    const { header, lines } = createRepeatOrder(requisition, new Map());

    expect({ ...EMPTY_HEADER, ...header }).toEqual({ ...EMPTY_HEADER, department: 'engine' });
    expect(lines[0].remainingOnBoard).toBeNull();
  });

  it.each([
    ['takes the current name', 'PRS', 'Rigger gloves'],
    ['keeps both snapshots if the unit has changed', 'DOZ', GLOVES.name],
  ])('%s', (_title, unit, expectedName) => {
    const itemLookup = new Map([[GLOVES.code, { ...GLOVES, name: 'Rigger gloves', unit }]]);

    const { lines } = createRepeatOrder(createTestRequisition([createLine(GLOVES)]), itemLookup);

    expect(lines).toMatchObject([{ nameSnapshot: expectedName, unitSnapshot: 'PRS' }]);
  });
});

describe('applyDefaultVessel', () => {
  const defaults = { defaultVesselName: 'MV Example', defaultImoNumber: '1234567' };

  it('fills an empty vessel', () => {
    expect(applyDefaultVessel(EMPTY_HEADER, defaults)).toMatchObject({
      vesselName: 'MV Example',
      imoNumber: '1234567',
    });
  });

  it.each([{ vesselName: 'MV Other' }, { imoNumber: '7654329' }])(
    'leaves another vessel as it is: %j',
    fields => {
      const header = { ...EMPTY_HEADER, ...fields };

      expect(applyDefaultVessel(header, defaults)).toBe(header);
    },
  );
});
