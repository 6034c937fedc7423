import fs from 'node:fs';

import { screen } from '@testing-library/react-native';

import { getCatalogueDirectory, getDatabasePath } from '@app/data/catalogue/catalogueFiles';
import { INSTALLED_RELEASE_ENTRY } from '@app/data/catalogue/catalogueMeta';
import { serializeValue } from '@app/data/persistence/storedEntry';
import { SHACKLE } from '@test/factories/items';
import { killApp, launchApp, launchWithCatalogue, setIsConnected } from '@test/support/app';
import { openTab, pressButton } from '@test/support/interactions';
import type { TestDevice } from '@test/support/testDevice';
import { addItem } from '@test/support/userFlows';

import {
  expectHomeScreen,
  expectOnlyDatabase,
  getFileRequests,
  setUnknownUserVersion,
} from './support';

const DAMAGED_TITLE = 'The catalogue is missing or damaged';
const UNREADABLE_TITLE = 'The catalogue could not be opened';
const HOME_SUMMARY = /^Version 2027\.1 .* 8 items$/;

async function installAndKillApp(runSession = async () => {}) {
  const { backend, device } = await launchWithCatalogue();
  await expectOnlyDatabase(device, backend.firstRelease);
  await runSession();
  await killApp();
  backend.requests.length = 0;
  const { fileSystem } = device.services;
  return {
    backend,
    device,
    fileSystem,
    databasePath: getDatabasePath(fileSystem, backend.firstRelease),
  };
}

/** Makes the first query for the categories fail, after calling `beforeFailure`. */
function failCategoriesQuery({ services: { sqlDriver } }: TestDevice, beforeFailure = () => {}) {
  const { openReadOnly } = sqlDriver;
  let hasFailed = false;
  sqlDriver.openReadOnly = async filePath => {
    const connection = await openReadOnly(filePath);
    return {
      ...connection,
      async queryRows(sql, parameters) {
        if (hasFailed || !sql.includes('FROM categories'))
          return connection.queryRows(sql, parameters);
        hasFailed = true;
        beforeFailure();
        throw new Error('disk I/O error');
      },
    };
  };
}

it('opens a healthy database without hashing it, and closes it on unmount', async () => {
  const { device, fileSystem } = await installAndKillApp();
  const computeSha256 = jest.spyOn(fileSystem, 'computeSha256');
  const openReadOnly = jest.spyOn(device.services.sqlDriver, 'openReadOnly');

  await launchApp(device);
  await screen.findByText(HOME_SUMMARY);
  const closeConnection = jest.spyOn(await openReadOnly.mock.results[0]!.value, 'close');
  await screen.unmount();

  expect(computeSha256).not.toHaveBeenCalled();
  expect(closeConnection).toHaveBeenCalledTimes(1);
});

it('finds a database that has moved inside the data directory', async () => {
  const { backend, device, fileSystem, databasePath } = await installAndKillApp();
  fs.mkdirSync(`${fileSystem.dataDirectory}/restored`);
  fs.renameSync(databasePath, `${fileSystem.dataDirectory}/restored/renamed.db`);

  await launchApp(device);

  expect(await screen.findByText(HOME_SUMMARY)).toBeOnTheScreen();
  await expectOnlyDatabase(device, backend.firstRelease);
});

it.each<[string, (path: string) => void]>([
  ['missing', path => fs.rmSync(path)],
  ['truncated', path => fs.truncateSync(path, fs.statSync(path).size - 1)],
  ['overwritten', path => fs.writeFileSync(path, fs.readFileSync(path).fill(7))],
])(
  'returns to the download screen if the database is %s, and keeps the cart',
  async (_name, damageFile) => {
    const { device, databasePath } = await installAndKillApp(() => addItem(SHACKLE, '2'));
    damageFile(databasePath);

    await launchApp(device);
    await screen.findByText(DAMAGED_TITLE);
    await setIsConnected(device, true);
    await pressButton('Download');
    await openTab('Cart');

    expect(await screen.findByText(SHACKLE.name)).toBeOnTheScreen();
  },
);

it('returns to the download screen if a later query detects corruption', async () => {
  const { device, databasePath } = await installAndKillApp();
  failCategoriesQuery(device, () =>
    fs.writeFileSync(databasePath, fs.readFileSync(databasePath).fill(7)),
  );

  await launchApp(device);

  expect(await screen.findByText(DAMAGED_TITLE)).toBeOnTheScreen();
});

it('keeps an intact database after a failed query', async () => {
  const { backend, device } = await installAndKillApp();
  failCategoriesQuery(device);
  await launchApp(device);

  await pressButton('Try again');

  expect(await screen.findByText(HOME_SUMMARY)).toBeOnTheScreen();
  await expectOnlyDatabase(device, backend.firstRelease);
});

it('keeps a database after a transient open error', async () => {
  const { device } = await installAndKillApp();
  const openReadOnly = jest.spyOn(device.services.sqlDriver, 'openReadOnly');
  openReadOnly.mockRejectedValue(new Error('unable to open database file'));
  await launchApp(device);
  await screen.findByText(UNREADABLE_TITLE);

  openReadOnly.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText(HOME_SUMMARY)).toBeOnTheScreen();
});

it('reinstalls without a download if only the stored record is corrupt', async () => {
  const { backend, device } = await installAndKillApp();
  device.storedValues.set(INSTALLED_RELEASE_ENTRY.key, '{');
  device.setIsConnected(true);
  await launchApp(device);

  await pressButton('Install');

  await expectHomeScreen();
  expect(getFileRequests(backend)).toEqual([]);
});

it('asks for a new catalogue if an app update has changed the schema version', async () => {
  const { backend, device, fileSystem, databasePath } = await installAndKillApp();
  const database = fs.readFileSync(databasePath);
  const release = { ...backend.firstRelease, ...setUnknownUserVersion(database) };
  fs.writeFileSync(getDatabasePath(fileSystem, release), database);
  device.storedValues.set(
    INSTALLED_RELEASE_ENTRY.key,
    serializeValue(INSTALLED_RELEASE_ENTRY, release),
  );

  await launchApp(device);

  expect(await screen.findByText('This version needs a new catalogue')).toBeOnTheScreen();
});

it('removes stale files from its own directory only', async () => {
  const { backend, device, fileSystem } = await installAndKillApp();
  const directory = getCatalogueDirectory(fileSystem);
  fs.mkdirSync(`${directory}/downloads/abc`, { recursive: true });
  fs.writeFileSync(`${directory}/old.sqlite`, 'old');
  fs.writeFileSync(`${fileSystem.dataDirectory}/other.txt`, 'other');

  await launchApp(device);

  await screen.findByText(HOME_SUMMARY);
  await expectOnlyDatabase(device, backend.firstRelease);
  expect(fs.existsSync(`${fileSystem.dataDirectory}/other.txt`)).toBe(true);
});
