import { statSync, utimesSync, writeFileSync } from 'node:fs';

import { isNewerRelease } from '@forepeak/domain/release';

import { createTestPublisher, HOOK, LEEKS, SHACKLE } from '@test/support/testPublisher';

import { computeSha256 } from './files';
import { readLatestRelease } from './latestCatalogue';

let publisher;

beforeEach(() => {
  publisher = createTestPublisher();
});

it.each(['', ' ', 'a'.repeat(41), '1\n2'])('rejects the version %j', async version => {
  await expect(publisher.publishRows([SHACKLE], { version })).rejects.toThrow('1 to 40 characters');
});

it('gives safe file names to any version', async () => {
  const { release } = await publisher.publishRows([SHACKLE], { version: '../8th ed. #2' });

  expect(release.url).toMatch(/^forepeak---8th-ed\.-2-\w{16}\.sqlite$/);
});

it('rejects different content under an earlier version', async () => {
  await publisher.publishRows([SHACKLE]);
  await publisher.publishRows([SHACKLE, HOOK], { version: '2' });

  await expect(publisher.publishRows([LEEKS])).rejects.toThrow('Version 1 is already published');
});

it('changes nothing when a run is repeated', async () => {
  const { release } = await publisher.publishRows([SHACKLE]);

  await publisher.publishRows([SHACKLE]);

  expect(await readLatestRelease(publisher.releasesDirectory)).toEqual(release);
});

it('offers an earlier version as an update when it is published again', async () => {
  await publisher.publishRows([SHACKLE]);
  const second = await publisher.publishRows(['230410,Dee shackle,PCS,'], { version: '2' });

  const { release } = await publisher.publishRows([SHACKLE]);

  expect(isNewerRelease(release, second.release)).toBe(true);
});

it('is newer than the latest release even if the clock is behind', async () => {
  const first = await publisher.publishRows([SHACKLE], { publishedAt: '2999-01-01T00:00:00Z' });

  const { release } = await publisher.publishRows([SHACKLE, HOOK], { version: '2' });

  expect(isNewerRelease(release, first.release)).toBe(true);
});

it('does not replace an intact file when a run is repeated', async () => {
  const { release } = await publisher.publishRows([SHACKLE]);
  utimesSync(publisher.getFilePath(release.archive), 0, 0);

  await publisher.publishRows([SHACKLE]);

  expect(statSync(publisher.getFilePath(release.archive)).mtimeMs).toBe(0);
});

it('restores a corrupt database when a run is repeated', async () => {
  const { release } = await publisher.publishRows([SHACKLE]);
  writeFileSync(publisher.getFilePath(release), 'corrupt');

  await publisher.publishRows([SHACKLE]);

  expect(computeSha256(publisher.readFile(release))).toBe(release.sha256);
});
