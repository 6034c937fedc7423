import { truncate, writeFile } from 'node:fs/promises';

import { screen, waitFor } from '@testing-library/react-native';

import { serializeBackup } from '@forepeak/domain/backup/backupFile';

import { createBackup } from '@test/factories/backups';
import { GLOVES, ROPE } from '@test/factories/items';
import {
  addDelivery,
  createLine,
  createTestRequisition,
  markExported,
} from '@test/factories/requisitions';
import { killApp, launchWithCatalogue, relaunchApp } from '@test/support/app';
import { createTemporaryDirectory } from '@test/support/cleanup';
import { openTab, pressButton } from '@test/support/interactions';
import { launchWithCart } from '@test/support/storedRequisitions';
import type { TestDevice } from '@test/support/testDevice';
import { matchRow, saveForm } from '@test/support/userFlows';

const CART = createTestRequisition([createLine(ROPE)], { reference: 'MINE' });
const DRAFT = createTestRequisition([createLine(ROPE)], { reference: 'DRAFT' });
const RECEIVED = addDelivery(
  markExported(createTestRequisition([createLine(GLOVES)], { reference: 'OLD' })),
  [1],
);
const BACKUP_TEXT = serializeBackup(createBackup([DRAFT, RECEIVED]));

async function openSettings(): Promise<void> {
  await openTab('Catalogue');
  await pressButton('Settings');
}

async function launchWithFile(text: string): Promise<TestDevice> {
  const { device } = await launchWithCart(CART);
  device.pickedFilePath = `${createTemporaryDirectory()}/backup.json`;
  await writeFile(device.pickedFilePath, text);
  return device;
}

async function chooseFile(): Promise<void> {
  await openSettings();
  await pressButton('Restore');
  await pressButton('Choose file');
}

async function startRestore(): Promise<void> {
  await chooseFile();
  await screen.findByText('Requisitions to add');
  await pressButton('Restore');
}

async function restoreFile(): Promise<void> {
  await startRestore();
  await screen.findByText(/^Restored\./);
}

/** Returns the reference and the last badge of each requisition. */
async function listRequisitionsAfterKill(device: TestDevice): Promise<string[]> {
  await relaunchApp(device);
  await openTab('Cart');
  await pressButton('Requisitions');
  await screen.findByText('Other requisitions');
  return screen
    .getAllByLabelText(/ · \d lines?, /)
    .map(row => row.props.accessibilityLabel.replace(/, .*,/, ':'))
    .sort();
}

/** Replaces the first write of the requisition `RECEIVED`, which is the second to be restored. */
function interceptSecondWrite(
  { services, storedValues }: TestDevice,
  runWrite: () => Promise<void>,
): void {
  const setItem = jest.spyOn(services.keyValueStorage, 'setItem');
  setItem.mockImplementation(async (key, value) => {
    if (!key.endsWith(RECEIVED.id)) return void storedValues.set(key, value);
    setItem.mockRestore();
    return runWrite();
  });
}

it('moves requisitions, receipts, favourites and the vessel to another phone', async () => {
  const { device: oldPhone } = await launchWithCart(CART, RECEIVED);
  const savedItems = JSON.stringify({
    formatVersion: 1,
    value: { recentCodes: [], favouriteCodes: [GLOVES.code] },
  });
  oldPhone.storedValues.set('savedItems', savedItems);
  await relaunchApp(oldPhone);
  await openSettings();
  await pressButton(matchRow('Default vessel'));
  await saveForm({ 'Vessel name': 'Åland' });
  await pressButton('Save everything');
  await waitFor(() => expect(oldPhone.sharedFiles).toHaveLength(1));
  await killApp();
  const { device: newPhone } = await launchWithCatalogue();
  newPhone.pickedFilePath = oldPhone.sharedFiles[0]!.filePath;

  await restoreFile();

  expect(await listRequisitionsAfterKill(newPhone)).toEqual([
    'MINE: Draft',
    'OLD: Received',
    'Untitled: Draft',
  ]);
  expect(newPhone.storedValues.get('savedItems')).toBe(savedItems);
  expect(newPhone.storedValues.get('settings')).toContain('Åland');
});

it('writes nothing while it shows the preview', async () => {
  const device = await launchWithFile(BACKUP_TEXT);
  const initialValues = new Map(device.storedValues);

  await chooseFile();

  expect(await screen.findByText('OLD')).toBeOnTheScreen();
  expect(device.storedValues).toEqual(initialValues);
});

it('adds a different version of a requisition as a copy', async () => {
  const device = await launchWithFile(
    serializeBackup(createBackup([{ ...CART, lines: [createLine(GLOVES)] }])),
  );

  await restoreFile();

  expect(await listRequisitionsAfterKill(device)).toEqual(['MINE: Draft', 'MINE: Restored copy']);
});

it('has nothing to restore the second time', async () => {
  const device = await launchWithFile(BACKUP_TEXT);
  await restoreFile();
  await relaunchApp(device);

  await chooseFile();

  expect(await screen.findByText('Everything in this file is already here')).toBeOnTheScreen();
});

it.each([
  ['This backup is damaged', BACKUP_TEXT.slice(0, -40)],
  [
    'This backup is from a newer Forepeak',
    BACKUP_TEXT.replace('"formatVersion":1', '"formatVersion":2'),
  ],
  ['This is not a Forepeak backup', 'code,quantity'],
])('says %j and changes nothing', async (expectedText, text) => {
  const device = await launchWithFile(text);
  const initialValues = new Map(device.storedValues);

  await chooseFile();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(device.storedValues).toEqual(initialValues);
});

it('rejects a file over the size limit', async () => {
  const device = await launchWithFile(BACKUP_TEXT);
  await truncate(device.pickedFilePath!, 50_000_001);

  await chooseFile();

  expect(await screen.findByText('This file is too large')).toBeOnTheScreen();
});

it('adds the rest when a restore is repeated after a failed write', async () => {
  const device = await launchWithFile(BACKUP_TEXT);
  interceptSecondWrite(device, () => Promise.reject(new Error('disk full')));
  await startRestore();
  await screen.findByText(/^The restore did not finish/);

  await pressButton('Restore');
  await screen.findByText(/^Restored\./);

  expect(await listRequisitionsAfterKill(device)).toEqual([
    'DRAFT: Draft',
    'MINE: Draft',
    'OLD: Received',
  ]);
});

it('adds the rest when a restore is repeated after a kill', async () => {
  const device = await launchWithFile(BACKUP_TEXT);
  interceptSecondWrite(device, () => new Promise(() => {}));
  await startRestore();
  await waitFor(() => expect(device.storedValues.has(`requisition/${DRAFT.id}`)).toBe(true));
  await relaunchApp(device);

  await restoreFile();

  expect(await listRequisitionsAfterKill(device)).toEqual([
    'DRAFT: Draft',
    'MINE: Draft',
    'OLD: Received',
  ]);
});

it('does not share a backup that was not written whole', async () => {
  const { device } = await launchWithCart(CART);
  jest
    .spyOn(device.services.fileSystem, 'writeText')
    .mockImplementationOnce(filePath => writeFile(filePath, '{'));
  await openSettings();

  await pressButton('Save everything');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(device.sharedFiles).toEqual([]);
});

it('says that the backup lacks an unreadable requisition', async () => {
  const { device } = await launchWithCart(CART, DRAFT);
  device.storedValues.set(`requisition/${DRAFT.id}`, '{"corrupt');
  await openSettings();

  await pressButton('Save everything');

  expect(await screen.findByText('1 requisition could not be read')).toBeOnTheScreen();
});
