import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { strFromU8, unzipSync } from 'fflate';

import { createTestPublisher, HOOK, LEEKS, SHACKLE } from '@test/support/testPublisher';

import { computeSha256 } from './releases/files';
import { readLatestRelease } from './releases/latestCatalogue';

let publisher;

beforeEach(() => {
  publisher = createTestPublisher();
});

describe('a release', () => {
  it('holds the items in code order', async () => {
    await publisher.publishRows([SHACKLE, LEEKS]);

    expect(await publisher.readItems()).toMatchObject([
      { code: '000140', name: 'Leeks', unit: 'KG' },
      { code: '230410', name: 'Bow shackle', unit: 'PCS' },
    ]);
  });

  it('holds a name from a wrapped cell on one line', async () => {
    await publisher.publishRows(['230410,"Bow shackle\n16 mm",PCS,']);

    expect(await publisher.readItems()).toMatchObject([{ name: 'Bow shackle 16 mm' }]);
  });

  it('states the size and checksum of its files', async () => {
    const { release } = await publisher.publishRows([SHACKLE]);

    for (const file of [release, release.archive]) {
      const bytes = publisher.readFile(file);
      expect(file).toMatchObject({ sizeBytes: bytes.length, sha256: computeSha256(bytes) });
    }
  });

  it('has an archive with the database and its manifest', async () => {
    const { release } = await publisher.publishRows([SHACKLE]);

    const entries = unzipSync(publisher.readFile(release.archive));
    const { url, archive, imageArchives, patches, ...expectedManifest } = release;
    expect(JSON.parse(strFromU8(entries['manifest.json']))).toEqual(expectedManifest);
    expect(computeSha256(entries['catalogue.sqlite'])).toBe(release.sha256);
  });

  it('has the same database for the same items', async () => {
    const first = await publisher.publishRows([SHACKLE, LEEKS]);
    const second = await publisher.publishRows([LEEKS, SHACKLE], { version: '2' });

    expect(second.release.sha256).toBe(first.release.sha256);
  });

  it('keeps the files of earlier releases', async () => {
    const { release } = await publisher.publishRows([SHACKLE]);

    await publisher.publishRows([SHACKLE, HOOK], { version: '2' });

    expect(computeSha256(publisher.readFile(release.archive))).toBe(release.archive.sha256);
  });

  it('does not become the latest if a file cannot be written', async () => {
    mkdirSync(publisher.releasesDirectory);
    writeFileSync(path.join(publisher.releasesDirectory, 'catalogue'), 'not a directory');

    await expect(publisher.publishRows([SHACKLE])).rejects.toMatchObject({ code: 'ENOTDIR' });
    expect(await readLatestRelease(publisher.releasesDirectory)).toBeNull();
  });
});

it.each(['', ' '])('rejects the releases directory %j', async releasesDirectory => {
  await expect(publisher.publishRows([SHACKLE], { releasesDirectory })).rejects.toThrow(
    '--releases-directory is empty',
  );
});

it('reports the added, changed and removed items', async () => {
  await publisher.publishRows([SHACKLE, HOOK]);

  const { changes } = await publisher.publishRows([LEEKS, '230410,Bow shackle,SET,'], {
    version: '2',
    allowRemovals: true,
  });

  expect(changes).toMatchObject({
    added: [{ code: '000140' }],
    changed: [{ item: { code: '230410' }, fields: ['unit'] }],
    removed: [{ code: '230599' }],
  });
});
