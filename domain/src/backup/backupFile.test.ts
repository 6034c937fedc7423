import fc from 'fast-check';

import { createBackup } from '@test/factories/backups';
import { GLOVES } from '@test/factories/items';
import {
  addDelivery,
  createLine,
  createLines,
  createTestRequisition,
  markExported,
} from '@test/factories/requisitions';

import { parseBackup, serializeBackup } from './backupFile';

const RECEIVED = addDelivery(
  markExported(createTestRequisition([createLine(GLOVES, { remark: '大 🧤' })])),
  [1],
);
const BACKUP = createBackup([RECEIVED], { favouriteCodes: ['000140'] });
const TEXT = serializeBackup(BACKUP);

it.each([
  ['as written', TEXT],
  ['with a byte order mark', `\ufeff${TEXT}`],
])('reads a backup %s', (_form, text) => {
  expect(parseBackup(text)).toEqual(BACKUP);
});

it.each(['', 'null', '[]', '{"format":"other","formatVersion":1}', 'code,quantity'])(
  'rejects %j as not a backup',
  text => {
    expect(() => parseBackup(text)).toThrow('notABackup');
  },
);

it('rejects a newer format whatever else it holds', () => {
  expect(() => parseBackup('{"format":"forepeak-backup","formatVersion":2}')).toThrow(
    'newerFormat',
  );
});

it('rejects a backup that is cut off anywhere as corrupt', () => {
  fc.assert(
    fc.property(fc.integer({ min: 30, max: TEXT.length - 1 }), length => {
      expect(() => parseBackup(TEXT.slice(0, length))).toThrow('corrupt');
    }),
  );
});

it.each([
  ['a repeated requisition id', [RECEIVED, RECEIVED]],
  ['an id that is a path', [{ ...RECEIVED, id: '../settings' }]],
  ['1,000 lines', [createTestRequisition(createLines(1_000))]],
  ['a repeated code', [createTestRequisition([createLine(GLOVES), createLine(GLOVES)])]],
  ['a quantity over the limit', [createTestRequisition([createLine(GLOVES, { quantity: 1e9 })])]],
  ['an order without its line', [{ ...RECEIVED, lines: [] }]],
  ['a quantity without its delivery', [{ ...RECEIVED, deliveryTimes: [] }]],
  ['a requisition too large to store', [createTestRequisition([], { note: '大'.repeat(700_000) })]],
])('rejects %s as corrupt', (_fault, requisitions) => {
  expect(() => parseBackup(serializeBackup(createBackup(requisitions)))).toThrow('corrupt');
});
