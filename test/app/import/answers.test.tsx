import { readFile } from 'node:fs/promises';

import { screen } from '@testing-library/react-native';

import { GLOVES, LARGE_SHACKLE, ONIONS, SHACKLE } from '@test/factories/items';
import { pressButton } from '@test/support/interactions';
import { readWorkbookRows } from '@test/support/readWorkbook';
import { listItemRowLabels } from '@test/support/userFlows';

import { importReport, launchOnCart, listGroupCounts, pickFile } from './importFlows';

async function launchWithMessage(...rows: string[]) {
  const device = await launchOnCart();
  await pickFile(device, rows.join('\n'));
  await screen.findByText('stores.csv');
  return device;
}

describe('a code that contradicts its description', () => {
  const row = '230410 bow shackle 22 mm - 6 pcs';

  it('shows the differing words', async () => {
    await launchWithMessage(row);

    expect(screen.getByText('The line says "22mm", but 230410 is "16mm".')).toBeOnTheScreen();
  });

  it.each([
    [/^Use 230411/, `${LARGE_SHACKLE.name}, 230411, 6 PCS`],
    [/^Keep 230410/, `${SHACKLE.name}, 230410, 6 PCS, Listed as bow shackle 22 mm`],
  ])('is imported after the answer %s', async (answer, expectedLabel) => {
    await launchWithMessage(row);

    await pressButton(answer);
    await importReport();

    expect(listItemRowLabels()).toEqual([expectedLabel]);
  });
});

it('converts all units that have a known factor, and no others', async () => {
  await launchWithMessage('190210 20 doz', '000140 500 g', '230610 3 boxes');

  await pressButton('Convert all units');
  await importReport();

  expect(listItemRowLabels()).toEqual([
    `${GLOVES.name}, 190210, 240 PRS`,
    `${ONIONS.name}, 000140, 0.5 KG`,
  ]);
});

it('imports the reading that the user chooses', async () => {
  await launchWithMessage('000140 onions 25 kg x 4');

  await pressButton(/^Order 100 kg/);
  await importReport();

  expect(listItemRowLabels()).toEqual([`${ONIONS.name}, 000140, 100 KG, Listed as onions 25 kg`]);
});

describe('a list without codes', () => {
  it('accepts the sure matches with their conversions, and no others', async () => {
    await launchWithMessage('leather gloves 2 doz', 'shackle 4 pcs');

    await pressButton('Accept all sure matches');
    await importReport();

    expect(listItemRowLabels()).toEqual([
      `${GLOVES.name}, 190210, 24 PRS`,
      'shackle, No IMPA code, 4 pcs',
    ]);
  });

  it('asks again about a sure match whose unit has no known factor', async () => {
    await launchWithMessage('leather gloves 2 boxes');

    await pressButton('Accept all sure matches');

    expect(listGroupCounts()).toEqual(['Different unit: 1']);
  });

  it('shows three candidates for a line without a sure match', async () => {
    await launchWithMessage('shackle 4 pcs');

    expect((await screen.findAllByRole('button', { name: /^Use 2304/ })).length).toBe(3);
  });
});

describe('a row that may be an item', () => {
  const rows = ['230410 x 4', '> 190210 x 24'];

  it('says why it was left out', async () => {
    await launchWithMessage(...rows);

    expect(screen.getByText(/quoted from an earlier message/)).toBeOnTheScreen();
  });

  it.each([
    ['Put back row 2', '2 lines, nothing to fix'],
    ['Leave out row 2', '1 line: 1 more left out'],
  ])('is counted in the headline after "%s"', async (answer, expectedHeadline) => {
    await launchWithMessage(...rows);

    await pressButton(answer);

    expect(screen.getByRole('heading', { name: expectedHeadline })).toBeOnTheScreen();
  });
});

describe('sharing the findings', () => {
  it("sends a workbook with the original row and the user's correction", async () => {
    const device = await launchWithMessage('190210 20 doz');
    await pressButton(/^Order 240 PRS/);

    await pressButton('Share findings');
    await screen.findByRole('button', { name: 'Share findings', disabled: false });

    const rows = await readWorkbookRows(await readFile(device.sharedFiles[0]!.filePath));
    expect(rows[1]).toEqual([
      'Row 1',
      '190210 20 doz',
      "The catalogue's unit is PRS, not doz.",
      `Order 240 PRS of 190210 ${GLOVES.name}`,
    ]);
  });

  it('says so if the phone is full', async () => {
    const device = await launchWithMessage('190210 20 doz');
    device.freeBytes = 0;

    await pressButton('Share findings');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Free 1 MB/);
  });
});
