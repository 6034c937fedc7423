import { screen } from '@testing-library/react-native';

import { GLOVES, ROPE, SHACKLE } from '@test/factories/items';
import { doubleTap, enterText, pressButton, readActionSheetText } from '@test/support/interactions';
import { listItemRowLabels } from '@test/support/userFlows';

import { chooseCartCommand, goBack, HEADINGS, importReport, launchOnCart } from './importFlows';

async function openPasteScreen(clipboardText = '') {
  const device = await launchOnCart();
  device.clipboardText = clipboardText;
  await chooseCartCommand('Paste a list');
}

async function checkTypedList(text: string) {
  await enterText('Your list', text);
  await pressButton('Check list');
}

it('imports a list typed like the example in the empty field', async () => {
  await openPasteScreen();

  await checkTypedList(
    screen.getByLabelText('Your list').props.placeholder.replace('For example:', ''),
  );
  await pressButton(/^Use 230410/);
  await importReport();

  expect(listItemRowLabels()).toEqual([
    `${GLOVES.name}, 190210, 24 PRS`,
    `${ROPE.name}, 210330, 50 MTR`,
    `${SHACKLE.name}, 230410, 4 PCS`,
  ]);
});

it('imports cells copied from a spreadsheet', async () => {
  await openPasteScreen('IMPA\tQty\tUnit\n230410\t4\tpcs\n');

  await pressButton('Paste');
  await pressButton('Check list');
  await importReport();

  expect(listItemRowLabels()).toEqual([`${SHACKLE.name}, 230410, 4 PCS`]);
});

it('pastes below the text that is already there', async () => {
  await openPasteScreen('230410 x 4');
  await enterText('Your list', '190210 x 24');

  await pressButton('Paste');

  expect(screen.getByLabelText('Your list').props.value).toBe('190210 x 24\n230410 x 4');
});

it('pastes once on a double tap', async () => {
  await openPasteScreen('230410 x 4');

  await doubleTap('Paste');

  expect(screen.getByLabelText('Your list')).toHaveDisplayValue('230410 x 4');
});

it('says what to do if the clipboard is empty', async () => {
  await openPasteScreen();

  await pressButton('Paste');

  expect(await screen.findByText(/Copy the list first/)).toBeOnTheScreen();
});

it('disables the check while the list is blank', async () => {
  await openPasteScreen();

  await enterText('Your list', ' \n');

  expect(screen.getByRole('button', { name: 'Check list' })).toBeDisabled();
});

it('keeps the text of a rejected list', async () => {
  await openPasteScreen();

  await checkTypedList(HEADINGS);

  expect(await screen.findByRole('alert')).toHaveTextContent(/No items were found/);
  expect(screen.getByLabelText('Your list')).toHaveDisplayValue(HEADINGS);
});

it('keeps the text when the user comes back from the report', async () => {
  await openPasteScreen();
  await checkTypedList('230410 x 4');
  await screen.findByText('Pasted list');

  await goBack();

  expect(screen.getByLabelText('Your list')).toHaveDisplayValue('230410 x 4');
});

it('asks before it discards typed text', async () => {
  await openPasteScreen();
  await enterText('Your list', '230410 x 4');

  await goBack();

  expect(await readActionSheetText()).toBe('Discard your changes?');
});

it('does not ask about text that is still on the clipboard', async () => {
  await openPasteScreen('230410 x 4');
  await pressButton('Paste');

  await goBack();

  expect(screen.getByText('The cart is empty')).toBeOnTheScreen();
});
