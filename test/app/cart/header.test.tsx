import { screen } from '@testing-library/react-native';

import { createTestRequisition } from '@test/factories/requisitions';
import { choosePickerOption, enterText, openTab, pressButton } from '@test/support/interactions';
import { launchWithCart } from '@test/support/storedRequisitions';
import { matchRow, saveForm } from '@test/support/userFlows';

async function openHeaderEditor() {
  await launchWithCart(createTestRequisition());
  await pressButton('Edit requisition details');
  await pressButton('More details');
}

async function setDefaultVessel() {
  await openTab('Catalogue');
  await pressButton('Settings');
  await pressButton(matchRow('Default vessel'));
  await saveForm({ 'Vessel name': 'MV Example', 'IMO number': '1234567' });
  await openTab('Cart');
}

it('limits the length of the vessel name, reference and note', async () => {
  await openHeaderEditor();

  const maxLengths = ['Vessel name', 'Reference', 'Note'].map(
    label => screen.getByLabelText(label).props.maxLength,
  );

  expect(maxLengths).toEqual([60, 30, 500]);
});

it('saves the optional fields', async () => {
  await openHeaderEditor();

  await choosePickerOption('Priority', 'urgent');
  await pressButton(matchRow('Required by'));
  await enterText('Calendar', '2027-03-15');
  await saveForm({
    'IMO number': 'IMO 1234567',
    'Delivery port': 'Rotterdam',
    'Requested by': 'Bosun',
    'Approved by': 'Master',
  });

  expect(
    screen.getByText(
      'Urgent · IMO 1234567 · Delivery at Rotterdam · Required by 15 Mar 2027 · Requested by Bosun · Approved by Master',
    ),
  ).toBeOnTheScreen();
});

it('rejects an IMO number with a wrong check digit', async () => {
  await openHeaderEditor();

  await enterText('IMO number', '1234568');
  await pressButton('Save');

  expect(await screen.findByText(/not a valid IMO number/)).toBeOnTheScreen();
});

it.each([
  ['', 'MV Example'],
  ['MV Other', 'MV Other'],
])(
  'changes the cart vessel "%s" to "%s" when a default is set',
  async (vesselName, expectedName) => {
    await launchWithCart(createTestRequisition([], { vesselName }));

    await setDefaultVessel();

    expect(screen.getByLabelText(`Vessel, ${expectedName}`)).toBeOnTheScreen();
  },
);

it('starts a new requisition with the default vessel', async () => {
  await launchWithCart(createTestRequisition([], { vesselName: 'MV Other' }));
  await setDefaultVessel();

  await pressButton('Requisitions');
  await pressButton('New requisition');

  expect(screen.getByLabelText('Vessel, MV Example')).toBeOnTheScreen();
  expect(screen.getByText('IMO 1234567')).toBeOnTheScreen();
});
