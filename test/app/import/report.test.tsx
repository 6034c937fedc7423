import { fireEvent, screen } from '@testing-library/react-native';

import { SHACKLE } from '@test/factories/items';
import { pressButton } from '@test/support/interactions';

import { HEADINGS, launchOnCart, launchWithReport, listGroupCounts, pickFile } from './importFlows';

const MIXED_ROWS = [
  '230410,Shackle 16,PCS,4',
  '230410,Shackle 16,PCS,2',
  '230499,Bow shackle 22 mm,PCS,6',
  '210330,Rope 12 mm,COIL,2',
  '190210,Gloves,PAIR,1.5',
  ',Pump seal kit,SET,1',
];

it('counts the lines that need a fix', async () => {
  await launchWithReport(...MIXED_ROWS);

  expect(
    screen.getByRole('heading', { name: '6 lines: 3 to fix, 1 to check, 1 without a code' }),
  ).toBeOnTheScreen();
});

it('counts the lines of each status, errors first', async () => {
  await launchWithReport(...MIXED_ROWS);

  expect(listGroupCounts()).toEqual([
    'Unknown code: 1',
    'Different unit: 1',
    'Invalid quantity: 1',
    'No code: 1',
    'Duplicate: 1',
    'OK: 1',
  ]);
});

it('counts incomplete lines without a code apart from importable ones', async () => {
  await launchWithReport(',Pump seal kit,SET,1', ',Pump impeller,,1');

  expect(listGroupCounts()).toEqual(['No code, incomplete: 1', 'No code: 1']);
});

it('shows the one invalid line of 999 first', async () => {
  await launchWithReport(...Array(998).fill('230410,Shackle,PCS,1'), '210330,Rope,COIL,2');

  expect(screen.getAllByLabelText(/^Row \d+, /)[0]).toHaveTextContent(/Row 1000.*unit is MTR/);
});

it('shows only the lines of the status that is tapped', async () => {
  await launchWithReport(...MIXED_ROWS);

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Different unit: 1' }));

  expect(screen.getByLabelText(/^Row \d+, /)).toHaveTextContent(/Rope 12 mm/);
});

it('shows every line again when the filtered lines are fixed', async () => {
  await launchWithReport('230410,Shackle 16,PCS,4', '230499,Bow shackle 22 mm,PCS,6');
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Unknown code: 1' }));

  await pressButton(/^Use 230411/);

  expect(screen.getAllByLabelText(/^Row \d+, /).length).toBe(2);
});

it("shows the original row beside the catalogue's name", async () => {
  await launchWithReport('230410,Shackle 16,PCS,4,for the crane');

  expect(screen.getByText('230410 · Shackle 16 · PCS · 4 · for the crane')).toBeOnTheScreen();
  expect(screen.getByText(SHACKLE.name)).toBeOnTheScreen();
});

it('reports a code whose leading zeros were restored', async () => {
  await launchWithReport('140,Onions,KG,5');

  expect(screen.getByText(/^140 read as 000140/)).toBeOnTheScreen();
});

it('shows the header found in the file', async () => {
  const rows = ['Vessel:,MV Example', 'Reference:,014/2027', 'Department:,Engine', HEADINGS];

  await pickFile(await launchOnCart(), [...rows, '230410,Shackle,PCS,4'].join('\n'));

  expect(
    await screen.findByText('MV Example · Ref. 014/2027 · Engine department'),
  ).toBeOnTheScreen();
});

it('shows a header value that it could not read', async () => {
  await pickFile(await launchOnCart(), `Required by:,next port\n${HEADINGS}\n230410,Shackle,PCS,4`);

  expect(await screen.findByText(/next port/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '1 line: 1 warning' })).toBeOnTheScreen();
});

it('lists the rows that are not items', async () => {
  await launchWithReport(',DECK STORES', '230410,Shackle,PCS,4');

  expect(listGroupCounts()).toContain('Not an item: 1');
  expect(screen.getByText('DECK STORES')).toBeOnTheScreen();
});

it('separates a valid code whose description names another item', async () => {
  await launchWithReport('230410,Mooring rope,PCS,4', '190210,Gloves,PRS,12');

  expect(listGroupCounts()).toEqual(['Code and description differ: 1', 'OK: 1']);
});
