import { readdirSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { ONIONS, ROPE, SHACKLE } from '@test/factories/items';
import {
  createLine,
  createLines,
  createNonCatalogueLine,
  createTestRequisition,
} from '@test/factories/requisitions';
import { chooseAction, doubleTap, enterText, pressButton } from '@test/support/interactions';
import { launchWithCart } from '@test/support/storedRequisitions';
import { exportCart, listVisibleCodes, matchRow, saveForm } from '@test/support/userFlows';

async function launchWithLines(lines = [createLine(ROPE)]) {
  const { device } = await launchWithCart(createTestRequisition(lines, { reference: 'Q1' }));
  return device;
}

function listExportedCodes(rows) {
  return rows.filter(([lineNumber]) => typeof lineNumber === 'number').map(([, code]) => code);
}

function listSavedFileNames(device) {
  return readdirSync(device.services.fileSystem.documentDirectory).filter(name =>
    name.endsWith('.xlsx'),
  );
}

it('exports the lines in the order shown, with no code for a non-catalogue line', async () => {
  const device = await launchWithLines([
    createLine(SHACKLE),
    createNonCatalogueLine(),
    createLine(ONIONS),
  ]);
  await pressButton('Sort: as added');
  await chooseAction('By IMPA code');

  const rows = await exportCart(device);

  expect(listVisibleCodes()).toEqual([ONIONS.code, SHACKLE.code, undefined]);
  expect(listExportedCodes(rows)).toEqual([ONIONS.code, SHACKLE.code, null]);
});

it('exports every line while a filter is on', async () => {
  const device = await launchWithLines([...createLines(9), createLine(ROPE)]);
  await enterText('Filter lines', 'rope');

  expect(listExportedCodes(await exportCart(device))).toHaveLength(10);
});

it('does not overwrite an earlier export', async () => {
  const device = await launchWithLines();

  await exportCart(device);
  await exportCart(device);

  expect(listSavedFileNames(device)).toHaveLength(2);
});

it('exports once for a double tap', async () => {
  const device = await launchWithLines();
  const { fileSystem, shareSheet } = device.services;
  const shareFile = jest
    .spyOn(shareSheet, 'shareFile')
    .mockReturnValue(new Promise(() => undefined));
  const writeBytes = jest.spyOn(fileSystem, 'writeBytes');

  await doubleTap('Export to Excel');

  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(writeBytes).toHaveBeenCalledTimes(1);
});

it('says that the requisition has changed since its export', async () => {
  await exportCart(await launchWithLines());
  await screen.findByText(/^Exported \d/);

  await pressButton(matchRow(ROPE.name));
  await saveForm({ Quantity: '9' });

  expect(screen.getByText(/^Changed since the export of /)).toBeOnTheScreen();
});

it('reports a file that could not be saved, and does not count it as exported', async () => {
  const device = await launchWithLines();
  jest.spyOn(device.services.fileSystem, 'writeBytes').mockRejectedValue(new Error('disk full'));

  await pressButton('Export to Excel');

  expect(await screen.findByText(/^The file could not be saved/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Exported \d/)).not.toBeOnTheScreen();
});

it('keeps the file when the share sheet fails', async () => {
  const device = await launchWithLines();
  jest.spyOn(device.services.shareSheet, 'shareFile').mockRejectedValue(new Error('no activity'));

  await pressButton('Export to Excel');

  expect(await screen.findByText(/^The file is saved, but/)).toBeOnTheScreen();
  expect(listSavedFileNames(device)).toHaveLength(1);
});

describe('Exported files', () => {
  async function openFileMenu() {
    const device = await launchWithLines();
    await exportCart(device);
    await pressButton('Exported files');
    await pressButton(matchRow('Q1'));
    return device;
  }

  it('shares a file again', async () => {
    const device = await openFileMenu();

    await chooseAction('Share again');

    expect(device.sharedFiles).toEqual([device.sharedFiles[0], device.sharedFiles[0]]);
  });

  it('deletes a file after confirmation', async () => {
    const device = await openFileMenu();

    await chooseAction('Delete');
    await chooseAction('Delete file');

    expect(await screen.findByText('No exported files')).toBeOnTheScreen();
    expect(listSavedFileNames(device)).toEqual([]);
  });
});
