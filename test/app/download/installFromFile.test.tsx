import { readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { ARCHIVE_DATABASE_NAME, ARCHIVE_MANIFEST_NAME } from '@forepeak/domain/release';

import { SHACKLE } from '@test/factories/items';
import { launchApp, relaunchApp, setIsConnected } from '@test/support/app';
import { createTemporaryDirectory } from '@test/support/cleanup';
import { chooseAction, pressButton } from '@test/support/interactions';
import { startTestBackend } from '@test/support/testBackend';
import { createTestDevice } from '@test/support/testDevice';

import {
  expectHomeScreen,
  expectOnlyDatabase,
  getArchivePath,
  installFile,
  launchFirstRun,
  launchOnSettings,
  setUnknownUserVersion,
} from './support';

function writeTemporaryFile(bytes: Uint8Array) {
  const filePath = `${createTemporaryDirectory()}/catalogue.zip`;
  writeFileSync(filePath, bytes);
  return filePath;
}

/** `editDatabase` changes the bytes in place, and returns the changes to the manifest. */
function editArchive(archive: Uint8Array, editDatabase: (database: Buffer) => object) {
  const entries = unzipSync(archive);
  const database = Buffer.from(entries[ARCHIVE_DATABASE_NAME]!);
  const manifest = {
    ...JSON.parse(strFromU8(entries[ARCHIVE_MANIFEST_NAME]!)),
    ...editDatabase(database),
  };
  return zipSync({
    [ARCHIVE_DATABASE_NAME]: Uint8Array.from(database),
    [ARCHIVE_MANIFEST_NAME]: Uint8Array.from(strToU8(JSON.stringify(manifest))),
  });
}

function damageDatabase(database: Buffer) {
  database.fill(1, 200, 300);
  return {};
}

it('installs the first catalogue with no network, and leaves no copy', async () => {
  const backend = await startTestBackend();
  const device = createTestDevice(backend.url);
  device.setIsConnected(false);
  await launchApp(device);

  await installFile(device, getArchivePath(backend, backend.firstRelease));

  await expectHomeScreen();
  await expectOnlyDatabase(device, backend.firstRelease);
  expect(readdirSync(device.services.fileSystem.cacheDirectory)).toEqual([]);
});

it.each([
  ['Install older version', '2027.1'],
  ['Cancel', '2027.2'],
])('asks before installing an older version, and "%s" leaves %s', async (action, version) => {
  const { backend, device } = await launchOnSettings();
  const newerRelease = await backend.publishRelease({ version: '2027.2', items: [SHACKLE] });
  const expectedRelease = [backend.firstRelease, newerRelease].find(
    release => release.version === version,
  )!;
  await installFile(device, getArchivePath(backend, newerRelease));
  await screen.findByText('Catalogue 2027.2 installed');

  await installFile(device, getArchivePath(backend, backend.firstRelease));
  await chooseAction(action);

  await expectOnlyDatabase(device, expectedRelease);
  expect(await screen.findByText(version)).toBeOnTheScreen();
});

it('opens the installed file after a relaunch', async () => {
  const { backend, device } = await launchOnSettings();
  const release = await backend.publishRelease({ version: '2027.2', items: [SHACKLE] });
  await installFile(device, getArchivePath(backend, release));
  await screen.findByText('Catalogue 2027.2 installed');

  await relaunchApp(device);

  expect(await screen.findByText(/^Version 2027\.2/)).toBeOnTheScreen();
});

it.each<[string, string, (archive: Buffer) => Uint8Array]>([
  ['an empty file', 'The file is damaged', () => new Uint8Array()],
  ['a text file', 'Not a catalogue file', () => strToU8('code,name,unit')],
  ['another zip', 'Not a catalogue file', () => zipSync({ 'photo.jpg': new Uint8Array(10) })],
  ['a truncated archive', 'The file is damaged', archive => archive.subarray(0, 500)],
  ['a damaged database', 'The file is damaged', archive => editArchive(archive, damageDatabase)],
  [
    'an unknown schemaVersion',
    'Update the app first',
    archive => editArchive(archive, () => ({ schemaVersion: 99 })),
  ],
  [
    'an unknown user_version',
    'Update the app first',
    archive => editArchive(archive, setUnknownUserVersion),
  ],
])('rejects %s with "%s", and keeps the installed catalogue', async (_name, title, createFile) => {
  const { backend, device } = await launchOnSettings();
  const archive = readFileSync(getArchivePath(backend, backend.firstRelease));

  await installFile(device, writeTemporaryFile(createFile(archive)));

  expect(await screen.findByText(title)).toBeOnTheScreen();
  await expectOnlyDatabase(device, backend.firstRelease);
});

it('clears a pending update that the file has installed', async () => {
  const { backend, device } = await launchOnSettings();
  const release = await backend.publishRelease({ version: '2027.2', items: [SHACKLE] });
  await pressButton('Check for update');
  await screen.findByText('Download update');

  await installFile(device, getArchivePath(backend, release));

  await screen.findByText('Catalogue 2027.2 installed');
  expect(screen.queryByText('Download update')).toBeNull();
});

it('requests the release again for a download after the installed file was deleted', async () => {
  const { backend, device } = await launchFirstRun();
  await setIsConnected(device, false);
  await installFile(device, getArchivePath(backend, backend.firstRelease));
  await pressButton('Settings');
  await pressButton('Delete catalogue and re-download');
  await chooseAction('Delete catalogue');

  await pressButton('Download');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

it('does not pause a download that is waiting for the link when a wrong file is picked', async () => {
  const { device } = await launchFirstRun();
  await setIsConnected(device, false);
  await pressButton('Download');
  await screen.findByText('Waiting for a connection');
  await installFile(device, writeTemporaryFile(strToU8('code,name,unit')));
  await screen.findByText('Not a catalogue file');

  await setIsConnected(device, true);

  await expectHomeScreen();
});

it('rejects an oversized file', async () => {
  const { device } = await launchOnSettings();
  const filePath = writeTemporaryFile(new Uint8Array());
  truncateSync(filePath, 600_000_000);

  await installFile(device, filePath);

  expect(await screen.findByText('The file is too large')).toBeOnTheScreen();
});

it('checks the free space before it extracts the file', async () => {
  const { backend, device } = await launchOnSettings();
  device.freeBytes = backend.firstRelease.sizeBytes - 1;

  await installFile(device, getArchivePath(backend, backend.firstRelease));

  expect(await screen.findByText('Free 1 MB to continue')).toBeOnTheScreen();
});
