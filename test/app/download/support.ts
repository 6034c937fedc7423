import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { expect } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import type { Release } from '@forepeak/domain/release';
import { getReleaseFilePath } from '@forepeak/publisher/releases/latestCatalogue';

import { getCatalogueDirectory } from '@app/data/catalogue/catalogueFiles';
import { getFullDownload } from '@app/data/catalogue/catalogueMeta';
import type { DevBackend, LoggedRequest } from '@dev/backend/devBackend';
import type { Faults } from '@dev/backend/faults';
import { launchApp, launchWithCatalogue, setIsConnected } from '@test/support/app';
import { openTab, pressButton } from '@test/support/interactions';
import { startTestBackend, type TestBackend } from '@test/support/testBackend';
import { createTestDevice, type TestDevice } from '@test/support/testDevice';

export const FIRST_RETRY_DELAY_MS = 2_000;

/** The offset of `PRAGMA user_version` in a SQLite file's header. */
const USER_VERSION_OFFSET = 60;

export interface Session {
  backend: TestBackend;
  device: TestDevice;
}

export function getFileRequests(backend: DevBackend): LoggedRequest[] {
  return backend.requests.filter(request => !request.url.startsWith('/catalogue/latest'));
}

export function getSentFileBytes(backend: DevBackend): number {
  return getFileRequests(backend).reduce((total, request) => total + request.sentBytes, 0);
}

export function getArchiveBytes(release: Release, fraction = 1): number {
  return Math.ceil(getFullDownload(release).sizeBytes * fraction);
}

export function getArchivePath(backend: TestBackend, release: Release): string {
  return getReleaseFilePath(backend.releasesDirectory, getFullDownload(release).url);
}

export function listCatalogueFiles(device: TestDevice): string[] {
  return readdirSync(getCatalogueDirectory(device.services.fileSystem));
}

/** Changes `database` in place, and returns its new checksum. */
export function setUnknownUserVersion(database: Buffer): { sha256: string } {
  database.writeUInt32BE(99, USER_VERSION_OFFSET);
  return { sha256: createHash('sha256').update(database).digest('hex') };
}

export async function expectHomeScreen(): Promise<void> {
  expect(await screen.findByRole('heading', { name: 'Categories' })).toBeTruthy();
}

export async function expectOnlyDatabase(device: TestDevice, release: Release): Promise<void> {
  await waitFor(() => expect(listCatalogueFiles(device)).toEqual([`${release.sha256}.sqlite`]));
}

/** Launches a fresh install, and waits until the download screen shows the release. */
export async function launchFirstRun(faults: Faults = {}): Promise<Session> {
  const backend = await startTestBackend();
  const device = createTestDevice(backend.url);
  backend.setFaults({ ...faults, filesOnly: true });
  await launchApp(device);
  await screen.findByRole('heading', { name: /^Catalogue 2027\.1/ });
  return { backend, device };
}

/** Presses `buttonName`, and lets the download stall at 40%. Later requests have no fault. */
export async function downloadFortyPercent(
  backend: TestBackend,
  file = getFullDownload(backend.firstRelease),
  buttonName: string | RegExp = 'Download',
): Promise<void> {
  backend.setFaults({ stallAfterBytes: Math.ceil(0.4 * file.sizeBytes), filesOnly: true });
  await pressButton(buttonName);
  await screen.findByText('40%');
  backend.setFaults({});
}

export async function installFile(device: TestDevice, filePath: string): Promise<void> {
  device.pickedFilePath = filePath;
  await pressButton('Install from file');
}

export async function openSettings(): Promise<void> {
  await openTab('Catalogue');
  await pressButton('Settings');
}

/** Installs a catalogue, and leaves the app online on Settings with an empty request log. */
export async function launchOnSettings(): Promise<Session> {
  const { backend, device } = await launchWithCatalogue();
  await expectOnlyDatabase(device, backend.firstRelease);
  await setIsConnected(device, true);
  await pressButton('Settings');
  backend.requests.length = 0;
  return { backend, device };
}
