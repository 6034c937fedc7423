import { screen } from '@testing-library/react-native';

import { ROPE, SHACKLE } from '@test/factories/items';
import { relaunchApp, setIsConnected } from '@test/support/app';
import {
  chooseAction,
  openTab,
  pressButton,
  readActionSheetText,
} from '@test/support/interactions';
import { addItem, matchRow, searchCatalogue } from '@test/support/userFlows';

import {
  downloadFortyPercent,
  expectOnlyDatabase,
  getFileRequests,
  getSentFileBytes,
  launchOnSettings,
} from './support';
import { launchWithOfferedUpdate, OFFER_ROW, UP_TO_DATE_TEXT, UPDATE } from './updateFlows';

it('does not report the catalogue as up to date before a check', async () => {
  await launchOnSettings();

  expect(screen.queryByText(UP_TO_DATE_TEXT)).toBeNull();
});

it('offers nothing if the installed catalogue is the latest', async () => {
  await launchOnSettings();

  await pressButton('Check for update');

  expect(await screen.findByText(UP_TO_DATE_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText('Download update')).toBeNull();
});

it('shows "No connection" for a check while offline', async () => {
  const { device } = await launchOnSettings();
  await setIsConnected(device, false);

  await pressButton('Check for update');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

it('installs an update, and removes the old database', async () => {
  const { device, release } = await launchWithOfferedUpdate();

  await pressButton(OFFER_ROW);

  expect(await screen.findByText(UP_TO_DATE_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('2027.2')).toBeOnTheScreen();
  await expectOnlyDatabase(device, release);
});

it('flags the lines of an open cart whose item was removed or has another unit', async () => {
  await launchWithOfferedUpdate();
  await addItem(SHACKLE, '2');
  await addItem(ROPE, '50');
  await openTab('Cart');
  await openTab('Catalogue');

  await pressButton(OFFER_ROW);
  await openTab('Cart');

  expect(await screen.findByLabelText(/^Bow shackle.*Not in current catalogue$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Polypropylene rope.*50 MTR.*C\/L/)).toBeOnTheScreen();
});

it('keeps the installed catalogue usable while an update downloads', async () => {
  const { backend, patch } = await launchWithOfferedUpdate();
  await downloadFortyPercent(backend, patch, OFFER_ROW);

  await searchCatalogue(SHACKLE.code);

  expect(await screen.findByLabelText(matchRow(SHACKLE.name))).toBeOnTheScreen();
});

it('resumes a killed update at the next launch', async () => {
  const { backend, device, patch } = await launchWithOfferedUpdate();
  await downloadFortyPercent(backend, patch, OFFER_ROW);

  await relaunchApp(device);

  expect(await screen.findByText(/^Version 2027\.2/)).toBeOnTheScreen();
  expect(getSentFileBytes(backend)).toBe(patch.sizeBytes);
});

it('keeps the installed catalogue if an update fails its checksum', async () => {
  const { backend, device } = await launchOnSettings();
  await backend.publishRelease(UPDATE);
  backend.setFaults({ wrongChecksum: true, requiredFieldsOnly: true });
  await pressButton('Check for update');

  await pressButton(OFFER_ROW);
  await screen.findByText('Checksum mismatch');
  await relaunchApp(device);

  expect(await screen.findByText(/^Version 2027\.1 .* 8 items$/)).toBeOnTheScreen();
});

it('downloads nothing for an update whose database is the installed one', async () => {
  const { backend } = await launchOnSettings();
  await backend.publishRelease({ version: '2027.2' });
  await pressButton('Check for update');

  await pressButton(/^Install, .*Nothing to download$/);

  expect(await screen.findByText('2027.2')).toBeOnTheScreen();
  expect(getFileRequests(backend)).toEqual([]);
});

it('warns before deleting the catalogue', async () => {
  await launchOnSettings();

  await pressButton('Delete catalogue and re-download');

  expect(await readActionSheetText()).toMatch('cannot use Forepeak until a catalogue is installed');
});

it('keeps the catalogue if its deletion is cancelled', async () => {
  const { backend, device } = await launchOnSettings();

  await pressButton('Delete catalogue and re-download');
  await chooseAction('Cancel');

  expect(screen.getByText('2027.1')).toBeOnTheScreen();
  await expectOnlyDatabase(device, backend.firstRelease);
});
