import { existsSync } from 'node:fs';

import { createTestPublisher, SHACKLE } from '@test/support/testPublisher';

let publisher;

beforeEach(() => {
  publisher = createTestPublisher();
});

it.each([
  ['1502XX,Pillow,PCS,', 'Row 3: code "1502XX" is not a six-digit IMPA code'],
  [',Pillow,PCS,', 'Row 3: the code is empty'],
  ['150201,,PCS,', 'Row 3: item 150201 has no name'],
  ['150201,Pillow,,', 'Row 3: item 150201 has no unit'],
  ['230410,Dee shackle,PCS,', 'Row 3: code 230410 is already listed with a different name (Row 2)'],
])('rejects the row %s', async (row, expectedMessage) => {
  await expect(publisher.publishRows([SHACKLE, row])).rejects.toThrow(expectedMessage);
});

it.each([
  ['name', `150201,${'a'.repeat(501)},PCS,`, 'has 501 characters; the limit is 500'],
  ['unit', `150201,Pillow,${'a'.repeat(21)},`, 'has 21 characters; the limit is 20'],
])('rejects a %s over the length limit of a cart line', async (_field, row, expectedMessage) => {
  await expect(publisher.publishRows([SHACKLE, row])).rejects.toThrow(expectedMessage);
});

it('writes nothing after an invalid row', async () => {
  await expect(publisher.publishRows([SHACKLE, '1502XX,Pillow,PCS,'])).rejects.toThrow(
    '1 invalid row',
  );

  expect(existsSync(publisher.releasesDirectory)).toBe(false);
});

it('merges identical duplicates', async () => {
  expect(await publisher.publishRows([SHACKLE, SHACKLE])).toMatchObject({
    itemCount: 1,
    mergedDuplicateCount: 1,
  });
});

it('keeps the first row of a code when skipping invalid rows', async () => {
  await publisher.publishRows([SHACKLE, '230410,Dee shackle,PCS,'], { skipInvalid: true });

  expect(await publisher.readItems()).toMatchObject([{ name: 'Bow shackle' }]);
});

it('rejects a list of which every row is skipped', async () => {
  await expect(
    publisher.publishRows(['1502XX,Pillow,PCS,'], { skipInvalid: true }),
  ).rejects.toThrow('no valid items');
});

it('reports unknown units', async () => {
  const result = await publisher.publishRows([SHACKLE, '230411,Oakum,FATHOM,']);

  expect([...result.itemCountsByUnknownUnit]).toEqual([['FATHOM', 1]]);
});
