import { fireEvent, screen } from '@testing-library/react-native';

import { GLOVES, SHACKLE } from '@test/factories/items';
import { createWorkbookFile } from '@test/factories/spreadsheets';
import { relaunchApp } from '@test/support/app';
import { chooseAction, openTab, pressButton } from '@test/support/interactions';
import { listItemRowLabels } from '@test/support/userFlows';

import {
  goBack,
  importReport,
  launchOnCart,
  launchWithReport,
  listGroupCounts,
  pickFile,
} from './importFlows';

const FOREIGN_FILE =
  'Kod,Nazwa,Jednostka,Stan,Zamówienie\n230410,Bow shackle,PCS,1,4\n190210,Gloves,PRS,3,12';

async function chooseColumn(fieldLabel: string, optionLabel: string) {
  await pressButton(new RegExp(`^${fieldLabel}, `));
  await chooseAction(optionLabel);
  await pressButton('Check list');
}

it('opens with a guess for a table without headings', async () => {
  await pickFile(await launchOnCart(), '230410,Bow shackle,PCS,4\n190210,Gloves,PRS,12');

  expect(await screen.findByRole('button', { name: 'Quantity, 4, 12, D' })).toBeOnTheScreen();
});

it('reads the column that the user chooses', async () => {
  await pickFile(await launchOnCart(), FOREIGN_FILE);

  await chooseColumn('Quantity', 'E · Zamówienie: 4, 12');
  await importReport();

  expect(listItemRowLabels()).toEqual([
    `${SHACKLE.name}, 230410, 4 PCS`,
    `${GLOVES.name}, 190210, 12 PRS`,
  ]);
});

it('remembers the choice for the same headings after a restart', async () => {
  const device = await launchOnCart();
  await pickFile(device, FOREIGN_FILE);
  await chooseColumn('Quantity', 'E · Zamówienie: 4, 12');
  await screen.findByText('stores.csv');
  await relaunchApp(device);
  await openTab('Cart');

  await pickFile(device, FOREIGN_FILE);

  expect(await screen.findByLabelText(/^Row 2, .*230410, 4 PCS/)).toBeOnTheScreen();
});

it('rejects a choice without a code or description', async () => {
  await pickFile(await launchOnCart(), 'IMPA,Qty\n230410,4');
  await pressButton('Choose columns');

  await chooseColumn('IMPA code', 'None');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Choose a column for the code or the description.',
  );
});

it('replaces the report from which it was opened', async () => {
  await launchWithReport('230410,Shackle,PCS,4,6');
  await pressButton('Choose columns');

  await chooseColumn('Quantity', 'E · Remarks: 6');
  await importReport();

  expect(listItemRowLabels()).toEqual([`${SHACKLE.name}, 230410, 6 PCS`]);
});

it("keeps the report's fixes on Back", async () => {
  await launchWithReport('230499,Bow shackle 22 mm,PCS,6');
  await pressButton(/^Use 230411/);
  await pressButton('Choose columns');

  await goBack();

  expect(listGroupCounts()).toEqual(['OK: 1']);
});

it('reads only the sheets that are ticked', async () => {
  const content = await createWorkbookFile({
    Deck: [
      ['IMPA', 'Qty'],
      ['230410', 4],
    ],
    'Last year': [
      ['IMPA', 'Qty'],
      ['190210', 12],
    ],
  });
  await pickFile(await launchOnCart(), content);
  await pressButton('Choose columns');

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Read “Last year”' }));
  await pressButton('Check list');
  await importReport();

  expect(listItemRowLabels()).toEqual([`${SHACKLE.name}, 230410, 4 PCS`]);
});
