import { createTestPublisher } from '@test/support/testPublisher';

import { listChangeLines, listWarningLines } from '../commands/publishReport';

const HEADER_ROW = 'code,name,unit,localName,warning,replacedBy';
const SHEET = '810101,Asbestos sheet,SHT,石棉板,Do not order,810102';
const REPLACEMENT = '810102,Aramid sheet,SHT,,,';

let publisher;

beforeEach(() => {
  publisher = createTestPublisher();
});

function publishList(rows, options = {}) {
  const itemsFile = publisher.writeFile('items.csv', rows.join('\n'));
  return publisher.publishRows([], { itemsFile, ...options });
}

it('publishes the local name, the warning and the replacement', async () => {
  await publishList([HEADER_ROW, SHEET, REPLACEMENT]);

  const [item] = await publisher.readItems();
  expect(item).toMatchObject({
    localName: '石棉板',
    warning: 'Do not order',
    replacedBy: '810102',
  });
});

it.each([
  ['819999', 'is replaced by "819999", which is not a code in the list'],
  ['ask the office', 'is replaced by "ask the office", which is not a code in the list'],
  ['810103', 'is replaced by itself'],
  ['810101', 'is replaced by 810101, which is itself replaced by 810102'],
])('rejects the replacement %s', async (replacedBy, expectedMessage) => {
  const rows = [HEADER_ROW, SHEET, REPLACEMENT, `810103,Millboard,SHT,,,${replacedBy}`];

  await expect(publishList(rows)).rejects.toThrow(`Row 4: item 810103 ${expectedMessage}`);
});

it('lists a new warning as a change', async () => {
  await publishList([HEADER_ROW, REPLACEMENT]);

  const result = await publishList([HEADER_ROW, '810102,Aramid sheet,SHT,,Not for steam,'], {
    version: '2',
  });

  expect(listChangeLines(result)).toEqual([
    '  changed  810102  Aramid sheet (warning "Not for steam")',
  ]);
});

it('rejects a list that has lost its annotations', async () => {
  await publishList([HEADER_ROW, SHEET, REPLACEMENT]);

  await expect(
    publishList([HEADER_ROW, '810101,Asbestos sheet,SHT,,,', REPLACEMENT], { version: '2' }),
  ).rejects.toThrow('1 of 1 local name\n  1 of 1 warning\n  1 of 1 replacement');
});

it('names the filled columns that it did not read', async () => {
  const result = await publishList([
    'code,name,unit,中文,Maker,Spare',
    '810102,Sheet,SHT,板,Acme,',
  ]);

  expect(listWarningLines(result)).toEqual([
    expect.stringContaining('Columns that were not read: "中文", "Maker".'),
  ]);
});

it('reads local names from a named column', async () => {
  await publishList(['code,name,unit,中文', '810102,Sheet,SHT,板'], {
    columns: { localName: '中文' },
  });

  expect(await publisher.readItems()).toMatchObject([{ localName: '板' }]);
});
