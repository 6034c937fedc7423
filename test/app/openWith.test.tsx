import { readFileSync, writeFileSync } from 'node:fs';

import { expect } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';

import { serializeBackup } from '@forepeak/domain/backup/backupFile';

import { createBackup } from '@test/factories/backups';
import { SHACKLE } from '@test/factories/items';
import { createLine, createTestRequisition } from '@test/factories/requisitions';
import { killApp, launchApp, launchWithCatalogue } from '@test/support/app';
import { createTemporaryDirectory } from '@test/support/cleanup';
import { chooseAction, enterText, openTab, pressButton } from '@test/support/interactions';
import { launchWithCart } from '@test/support/storedRequisitions';
import { startTestBackend } from '@test/support/testBackend';
import { createTestDevice } from '@test/support/testDevice';

import { getArchivePath } from './download/support';
import { loadStoredCart } from './import/importFlows';

const LIST_TEXT = `IMPA,Description,Unit,Qty\n${SHACKLE.code},,PCS,6`;
const REPORT_HEADLINE = '1 line, nothing to fix';

function createFile(content: string | Uint8Array) {
  const filePath = `${createTemporaryDirectory()}/attachment`;
  writeFileSync(filePath, content);
  return filePath;
}

function createBackupFile() {
  const requisitions = [createTestRequisition([createLine()], { reference: 'HANDOVER' })];
  return createFile(serializeBackup(createBackup(requisitions)));
}

/** Launches the app for the first time, by opening the file that `getFilePath` returns. */
async function launchByOpening(getFilePath) {
  const backend = await startTestBackend();
  const device = createTestDevice(backend.url);
  await device.openFile(getFilePath(backend));
  await launchApp(device);
  return { device, backend };
}

const getFirstArchivePath = backend => getArchivePath(backend, backend.firstRelease);

describe('a spreadsheet', () => {
  it('opens its report, and leaves the cart unchanged', async () => {
    const { device } = await launchWithCatalogue();

    await act(() => device.openFile(createFile(LIST_TEXT)));

    expect(await screen.findByText(REPORT_HEADLINE)).toBeOnTheScreen();
    expect((await loadStoredCart(device)).lines).toEqual([]);
  });

  it('opens its report on a cold start', async () => {
    const { device } = await launchWithCatalogue();
    await killApp();

    await device.openFile(createFile(LIST_TEXT));
    await launchApp(device);

    expect(await screen.findByText(REPORT_HEADLINE)).toBeOnTheScreen();
  });

  it('is checked once the first catalogue is downloaded', async () => {
    await launchByOpening(() => createFile(LIST_TEXT));
    await screen.findByText('Your list needs the catalogue');

    await pressButton('Download');

    expect(await screen.findByText(REPORT_HEADLINE)).toBeOnTheScreen();
  });

  it('is checked once a catalogue file that is opened next is installed', async () => {
    const { device, backend } = await launchByOpening(() => createFile(LIST_TEXT));
    await screen.findByText('Your list needs the catalogue');

    await act(() => device.openFile(getFirstArchivePath(backend)));
    await pressButton('Install');

    expect(await screen.findByText(REPORT_HEADLINE)).toBeOnTheScreen();
  });

  it('waits for a form whose changes the user keeps', async () => {
    const { device } = await launchWithCart(createTestRequisition());
    await pressButton('Edit requisition details');
    await enterText('Reference', 'D-12');
    await act(() => device.openFile(createFile(LIST_TEXT)));
    await chooseAction('Keep editing');

    await pressButton('Save');

    expect(await screen.findByText(REPORT_HEADLINE)).toBeOnTheScreen();
    expect((await loadStoredCart(device)).header.reference).toBe('D-12');
  });
});

describe('a catalogue file', () => {
  async function openUpdateFile() {
    const { device, backend } = await launchWithCatalogue();
    const release = await backend.publishRelease({ version: '2027.2', items: [SHACKLE] });
    await act(() => device.openFile(getArchivePath(backend, release)));
    await screen.findByText('Install this catalogue?');
  }

  it('installs as the first catalogue on request', async () => {
    await launchByOpening(getFirstArchivePath);

    await pressButton('Install');

    expect(await screen.findByText(/^Version 2027\.1/)).toBeOnTheScreen();
  });

  it('replaces the catalogue on request', async () => {
    await openUpdateFile();

    await pressButton('Install');

    expect(await screen.findByText(/^Version 2027\.2/)).toBeOnTheScreen();
  });

  it('changes nothing on Cancel', async () => {
    await openUpdateFile();

    await pressButton('Cancel');
    await pressButton('Settings');

    await screen.findByRole('button', { name: 'Install from file', disabled: false });
    expect(screen.getByText('2027.1')).toBeOnTheScreen();
  });

  it('is reported as corrupt if it is truncated', async () => {
    await launchByOpening(backend =>
      createFile(readFileSync(getFirstArchivePath(backend)).subarray(0, 500)),
    );

    expect(await screen.findByText('The file is damaged')).toBeOnTheScreen();
  });
});

describe('a backup', () => {
  it('is previewed without a write', async () => {
    const { device } = await launchWithCatalogue();

    await act(() => device.openFile(createBackupFile()));

    expect(await screen.findByText('HANDOVER')).toBeOnTheScreen();
    expect([...device.storedValues.values()].join()).not.toContain('HANDOVER');
  });

  it('is restored before a catalogue is installed', async () => {
    await launchByOpening(createBackupFile);

    await pressButton('Restore');
    await pressButton('Download');
    await openTab('Cart');
    await pressButton('Requisitions');

    expect(await screen.findByText('HANDOVER')).toBeOnTheScreen();
  });
});

it('reports a file that cannot be copied', async () => {
  const { device } = await launchWithCatalogue();
  const copyToCache = () => Promise.reject(new Error('permission denied'));

  await act(() => device.services.openedDocuments.openDocument({ copyToCache }));

  expect(await screen.findByText(/^The file could not be opened/)).toBeOnTheScreen();
});
