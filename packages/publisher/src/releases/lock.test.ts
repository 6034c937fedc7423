import { existsSync, mkdirSync, readdirSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { addCleanupTask } from '@test/support/cleanup';
import { createTestPublisher, HOOK, SHACKLE } from '@test/support/testPublisher';

import { readLatestRelease } from './latestCatalogue';
import { lockReleasesDirectory } from './lock';

let publisher;

beforeEach(() => {
  publisher = createTestPublisher();
});

it('rejects a run while another publisher holds the lock', async () => {
  addCleanupTask(await lockReleasesDirectory(publisher.releasesDirectory));

  await expect(publisher.publishRows([SHACKLE])).rejects.toThrow('Another publisher is writing');
  expect(readdirSync(publisher.releasesDirectory)).toEqual(['.publish.lock']);
});

it('gives a version to only one of two concurrent runs', async () => {
  const outcomes = await Promise.allSettled([
    publisher.publishRows([SHACKLE]),
    publisher.publishRows([HOOK]),
  ]);

  const publishedReleases = outcomes.flatMap(outcome => outcome.value?.release ?? []);
  expect(publishedReleases).toEqual([await readLatestRelease(publisher.releasesDirectory)]);
});

it('rejects a run during which the latest release changed', async () => {
  const { release } = await publisher.publishRows([SHACKLE]);
  const manifestPath = path.join(publisher.releasesDirectory, 'latest.json');
  const replaceManifest = () =>
    writeFileSync(manifestPath, JSON.stringify({ ...release, version: '3' }));

  await expect(
    publisher.publishRows([SHACKLE], { version: '2', onProgress: replaceManifest }),
  ).rejects.toThrow('Another publisher changed');
});

it('takes over the expired lock of a killed publisher', async () => {
  const lockPath = path.join(publisher.releasesDirectory, '.publish.lock');
  const renewalTime = new Date(Date.now() - 31_000);
  mkdirSync(lockPath, { recursive: true });
  utimesSync(lockPath, renewalTime, renewalTime);

  await publisher.publishRows([SHACKLE]);

  expect(await publisher.readItems()).toHaveLength(1);
});

it('releases the lock after a failed write', async () => {
  mkdirSync(publisher.releasesDirectory);
  writeFileSync(path.join(publisher.releasesDirectory, 'catalogue'), 'not a directory');

  await expect(publisher.publishRows([SHACKLE])).rejects.toMatchObject({ code: 'ENOTDIR' });
  expect(readdirSync(publisher.releasesDirectory)).toEqual(['catalogue']);
});

function createEmptyFile(relativePath) {
  const filePath = path.join(publisher.releasesDirectory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, '');
  return filePath;
}

it.each(['.', 'catalogue', 'images', 'versions'])(
  'removes a stale temporary file from %j',
  async directory => {
    const filePath = createEmptyFile(`${directory}/.3f2b8c1e-7a4d-4e0b-9c55-0d6e1f2a3b4c.tmp`);

    await publisher.publishRows([SHACKLE]);

    expect(existsSync(filePath)).toBe(false);
  },
);

it('keeps the temporary file of another program', async () => {
  const filePath = createEmptyFile('.notes.tmp');

  await publisher.publishRows([SHACKLE]);

  expect(existsSync(filePath)).toBe(true);
});
