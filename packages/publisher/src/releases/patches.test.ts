import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { applyPatch } from '@forepeak/domain/patch/applyPatch';
import { RELEASE_FILE_NAME_PATTERN } from '@forepeak/domain/release';

import {
  createBoltRows,
  createDiagram,
  createTestPublisher,
  HOOK,
  LEEKS,
  SHACKLE,
} from '@test/support/testPublisher';

import { compressDatabase } from './compressDatabase';
import { computeSha256 } from './files';

let publisher;

beforeEach(() => {
  publisher = createTestPublisher();
});

/** Publishes versions 1 to `versionCount`, each with one more item, and returns their releases. */
async function publishVersions(versionCount) {
  const releases = [];
  for (let number = 1; number <= versionCount; number += 1) {
    const { release } = await publisher.publishRows(createBoltRows(500 + number), {
      version: String(number),
    });
    releases.push(release);
  }
  return releases;
}

function listBaseChecksums(release) {
  return release.patches.map(patch => patch.baseSha256);
}

function createSource(bytes) {
  return {
    sizeBytes: bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

it('turns the previous database into the new one', async () => {
  const [baseRelease, release] = await publishVersions(2);
  const base = publisher.readFile(baseRelease);
  const patch = unzipSync(publisher.readFile(release.patches[0]))['catalogue.delta'];
  const chunks = [];

  await applyPatch(createSource(base), createSource(patch), async chunk => chunks.push(chunk));

  expect(computeSha256(Buffer.concat(chunks))).toBe(release.sha256);
});

it('states the URL, size and checksum of the file', async () => {
  const [baseRelease, release] = await publishVersions(2);

  const bytes = publisher.readFile(release.patches[0]);
  expect(release.patches).toEqual([
    {
      baseSha256: baseRelease.sha256,
      url: expect.stringMatching(RELEASE_FILE_NAME_PATTERN),
      sizeBytes: bytes.length,
      sha256: computeSha256(bytes),
      addedImages: [],
    },
  ]);
});

it('lists the added and the replaced images of each category', async () => {
  const diagrams = { 'leeks.svg': createDiagram(1), 'shackle.svg': createDiagram(2) };
  const imagesDirectory = publisher.writeImages(diagrams);
  const rows = [`${LEEKS}leeks.svg`, `${SHACKLE}shackle.svg`];
  await publisher.publishRows(rows, { imagesDirectory });
  publisher.writeImages({ 'shackle.svg': createDiagram(3), 'hook.svg': createDiagram(4) });

  const { release } = await publisher.publishRows([...rows, `${HOOK}hook.svg`], {
    version: '2',
    imagesDirectory,
  });

  expect(release.patches[0].addedImages).toEqual([
    { categoryId: '23', imageCount: 2, sizeBytes: 2 * createDiagram(3).length },
  ]);
});

it('is written from each of the last five releases', async () => {
  const [release, ...earlierReleases] = (await publishVersions(7)).reverse();

  expect(listBaseChecksums(release)).toEqual(
    earlierReleases.slice(0, 5).map(({ sha256 }) => sha256),
  );
});

it('is written once for versions with the same database', async () => {
  const first = await publisher.publishRows([SHACKLE]);
  await publisher.publishRows([SHACKLE], { version: '2' });

  const { release } = await publisher.publishRows([SHACKLE, HOOK], { version: '3' });

  expect(listBaseChecksums(release)).toEqual([first.release.sha256]);
});

it('is written from the withdrawn release in a rollback', async () => {
  const [, withdrawnRelease] = await publishVersions(2);

  const [release] = await publishVersions(1);

  expect(listBaseChecksums(release)).toEqual([withdrawnRelease.sha256]);
});

it.each([
  ['missing', filePath => rmSync(filePath)],
  ['corrupt', filePath => writeFileSync(filePath, readFileSync(filePath).subarray(0, -1))],
])('is not written from a %s database', async (_state, invalidateFile) => {
  const [firstRelease, secondRelease] = await publishVersions(2);
  invalidateFile(publisher.getFilePath(firstRelease));

  const { release } = await publisher.publishRows(createBoltRows(503), { version: '3' });

  expect(listBaseChecksums(release)).toEqual([secondRelease.sha256]);
});

it('is omitted if it is not smaller than the archive', async () => {
  await publishVersions(1);
  const unrelatedBytes = Buffer.from('Shares no range with the base');

  const { patches } = await compressDatabase(
    publisher.releasesDirectory,
    unrelatedBytes,
    computeSha256(unrelatedBytes),
    { imagesByKey: new Map(), imageKeysByCategory: new Map() },
  );

  expect(patches).toEqual([]);
});
