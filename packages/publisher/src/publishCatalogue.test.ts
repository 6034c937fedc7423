import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { strFromU8, unzipSync } from 'fflate';

import { isNewerRelease } from '@forepeak/domain/release';

import { createTemporaryDirectory } from '@test/support/cleanup';

import { listAllItems } from './items/compareItems';
import { publishCatalogue } from './publishCatalogue';
import { computeSha256 } from './releases/files';
import {
  getReleaseFilePath,
  openLatestCatalogue,
  readLatestRelease,
} from './releases/latestCatalogue';

const LEEKS = '000140,Leeks,KG,';
const SHACKLE = '230410,Bow shackle,PCS,';
const HOOK = '230599,Eye hook,PCS,';

let directory;
let releasesDirectory;

beforeEach(() => {
  directory = createTemporaryDirectory();
  releasesDirectory = path.join(directory, 'releases');
});

function publishRows(rows, options = {}) {
  const itemsFile = path.join(directory, 'items.csv');
  writeFileSync(itemsFile, ['code,name,unit,image', ...rows].join('\n'));
  return publishCatalogue({ itemsFile, version: '1', releasesDirectory, ...options });
}

function readReleaseFile({ url }) {
  return readFileSync(getReleaseFilePath(releasesDirectory, url));
}

async function readPublishedItems() {
  const catalogue = await openLatestCatalogue(releasesDirectory);
  return listAllItems(catalogue).finally(() => catalogue.close());
}

describe('a release', () => {
  it('holds the items in code order', async () => {
    await publishRows([SHACKLE, LEEKS]);

    expect(await readPublishedItems()).toMatchObject([
      { code: '000140', name: 'Leeks', unit: 'KG' },
      { code: '230410', name: 'Bow shackle', unit: 'PCS' },
    ]);
  });

  it('holds a name from a wrapped cell on one line', async () => {
    await publishRows(['230410,"Bow shackle\n16 mm",PCS,']);

    expect(await readPublishedItems()).toMatchObject([{ name: 'Bow shackle 16 mm' }]);
  });

  it('states the size and checksum of its files', async () => {
    const { release } = await publishRows([SHACKLE]);

    for (const file of [release, release.archive]) {
      const bytes = readReleaseFile(file);
      expect(file).toMatchObject({ sizeBytes: bytes.length, sha256: computeSha256(bytes) });
    }
  });

  it('has an archive with the database and its manifest', async () => {
    const { release } = await publishRows([SHACKLE]);

    const entries = unzipSync(readReleaseFile(release.archive));
    const { url, archive, imageArchives, ...expectedManifest } = release;
    expect(JSON.parse(strFromU8(entries['manifest.json']))).toEqual(expectedManifest);
    expect(computeSha256(entries['catalogue.sqlite'])).toBe(release.sha256);
  });

  it('has the same database for the same items', async () => {
    const first = await publishRows([SHACKLE, LEEKS]);
    const second = await publishRows([LEEKS, SHACKLE], { version: '2' });

    expect(second.release.sha256).toBe(first.release.sha256);
  });

  it('leaves the files of earlier releases in place', async () => {
    const { release } = await publishRows([SHACKLE]);

    await publishRows([HOOK], { version: '2' });

    expect(computeSha256(readReleaseFile(release.archive))).toBe(release.archive.sha256);
  });

  it('does not become the latest if a file cannot be written', async () => {
    mkdirSync(releasesDirectory);
    writeFileSync(path.join(releasesDirectory, 'catalogue'), 'not a directory');

    await expect(publishRows([SHACKLE])).rejects.toMatchObject({ code: 'ENOTDIR' });

    expect(await readLatestRelease(releasesDirectory)).toBeNull();
  });
});

describe('validation', () => {
  it.each([
    ['1502XX,Pillow,PCS,', 'Row 3: code "1502XX" is not a six-digit IMPA code'],
    [',Pillow,PCS,', 'Row 3: the code is empty'],
    ['150201,,PCS,', 'Row 3: item 150201 has no name'],
    ['150201,Pillow,,', 'Row 3: item 150201 has no unit'],
    [
      '230410,Dee shackle,PCS,',
      'Row 3: code 230410 is already listed with a different name (Row 2)',
    ],
  ])('rejects the row %s', async (row, expectedMessage) => {
    await expect(publishRows([SHACKLE, row])).rejects.toThrow(expectedMessage);
  });

  it.each([
    ['name', `150201,${'a'.repeat(501)},PCS,`, 'has 501 characters; the limit is 500'],
    ['unit', `150201,Pillow,${'a'.repeat(21)},`, 'has 21 characters; the limit is 20'],
  ])('rejects a %s that a cart line cannot hold', async (_field, row, expectedMessage) => {
    await expect(publishRows([SHACKLE, row])).rejects.toThrow(expectedMessage);
  });

  it('writes nothing after an invalid row', async () => {
    await expect(publishRows([SHACKLE, '1502XX,Pillow,PCS,'])).rejects.toThrow('1 invalid row');

    expect(existsSync(releasesDirectory)).toBe(false);
  });

  it('merges identical duplicates', async () => {
    expect(await publishRows([SHACKLE, SHACKLE])).toMatchObject({
      itemCount: 1,
      mergedDuplicateCount: 1,
    });
  });

  it('keeps the first row of a code when skipping invalid rows', async () => {
    await publishRows([SHACKLE, '230410,Dee shackle,PCS,'], { skipInvalid: true });

    expect(await readPublishedItems()).toMatchObject([{ name: 'Bow shackle' }]);
  });

  it('rejects a list of which every row is skipped', async () => {
    await expect(publishRows(['1502XX,Pillow,PCS,'], { skipInvalid: true })).rejects.toThrow(
      'no valid items',
    );
  });

  it('rejects a notice that a print footer cannot hold', async () => {
    await expect(publishRows([SHACKLE], { notice: 'a'.repeat(201) })).rejects.toThrow(
      'the limit is 200',
    );
  });

  it('reports unknown units', async () => {
    const result = await publishRows([SHACKLE, '230411,Oakum,FATHOM,']);

    expect([...result.itemCountsByUnknownUnit]).toEqual([['FATHOM', 1]]);
  });
});

describe('versions', () => {
  it.each(['', ' ', 'a'.repeat(41), '1\n2'])('rejects the version %j', async version => {
    await expect(publishRows([SHACKLE], { version })).rejects.toThrow('1 to 40 characters');
  });

  it('gives safe file names to any version', async () => {
    const { release } = await publishRows([SHACKLE], { version: '../8th ed. #2' });

    expect(release.url).toMatch(/^forepeak---8th-ed\.-2-\w{16}\.sqlite$/);
  });

  it('rejects different content under an earlier version', async () => {
    await publishRows([SHACKLE]);
    await publishRows([HOOK], { version: '2' });

    await expect(publishRows([LEEKS])).rejects.toThrow('Version 1 is already published');
  });

  it('changes nothing when a run is repeated', async () => {
    const { release } = await publishRows([SHACKLE]);

    await publishRows([SHACKLE]);

    expect(await readLatestRelease(releasesDirectory)).toEqual(release);
  });

  it('offers an earlier version as an update when it is published again', async () => {
    await publishRows([SHACKLE]);
    const second = await publishRows([HOOK], { version: '2' });

    const { release } = await publishRows([SHACKLE]);

    expect(isNewerRelease(release, second.release)).toBe(true);
  });

  it('is newer than the latest release even if the clock is behind', async () => {
    const first = await publishRows([SHACKLE], { publishedAt: '2999-01-01T00:00:00Z' });

    const { release } = await publishRows([HOOK], { version: '2' });

    expect(isNewerRelease(release, first.release)).toBe(true);
  });
});

describe('changes', () => {
  it('lists the added, changed and removed items', async () => {
    await publishRows([SHACKLE, HOOK]);

    const { changes } = await publishRows([LEEKS, '230410,Bow shackle,SET,'], { version: '2' });

    expect(changes).toMatchObject({
      added: [{ code: '000140' }],
      changed: [{ item: { code: '230410' }, fields: ['unit'] }],
      removed: [{ code: '230599' }],
    });
  });

  it('are unknown if the previous database is lost', async () => {
    const { release } = await publishRows([SHACKLE]);
    rmSync(getReleaseFilePath(releasesDirectory, release.url));

    expect(await publishRows([HOOK], { version: '2' })).toMatchObject({ changes: null });
  });
});

describe('images', () => {
  function createDiagram(radius) {
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"><circle r="${radius}"/></svg>`;
  }

  function writeImages(contentsByName) {
    const imagesDirectory = path.join(directory, 'images');
    for (const [name, content] of Object.entries(contentsByName)) {
      mkdirSync(path.dirname(path.join(imagesDirectory, name)), { recursive: true });
      writeFileSync(path.join(imagesDirectory, name), content);
    }
    return imagesDirectory;
  }

  it.each(['deck/Bow.svg', 'DECK\\BOW.SVG', 'bow.SVG', 'bow'])(
    'finds deck/Bow.svg as %s',
    async name => {
      const imagesDirectory = writeImages({ 'deck/Bow.svg': createDiagram(1) });

      await publishRows([SHACKLE + name], { imagesDirectory });

      const [{ imageKeys }] = await readPublishedItems();
      expect(readFileSync(path.join(releasesDirectory, 'images', imageKeys[0]), 'utf8')).toBe(
        createDiagram(1),
      );
    },
  );

  it('stores equal images once', async () => {
    const imagesDirectory = writeImages({ 'a.svg': createDiagram(1), 'b.svg': createDiagram(1) });

    await publishRows([`${SHACKLE}a.svg;b.svg`, `${HOOK}b.svg`], { imagesDirectory });

    expect(readdirSync(path.join(releasesDirectory, 'images'))).toHaveLength(1);
  });

  it('archives the images of each category', async () => {
    const imagesDirectory = writeImages({ 'a.svg': createDiagram(1), 'b.svg': createDiagram(2) });

    const { release } = await publishRows([`${LEEKS}a.svg`, `${SHACKLE}a.svg;b.svg`], {
      imagesDirectory,
    });

    const [, shackle] = await readPublishedItems();
    expect(release.imageArchives).toMatchObject([
      { categoryId: '00', imageCount: 1 },
      { categoryId: '23', imageCount: 2, extractedBytes: 2 * createDiagram(1).length },
    ]);
    expect(Object.keys(unzipSync(readReleaseFile(release.imageArchives[1])))).toEqual(
      shackle.imageKeys.sort(),
    );
  });

  it.each([
    ['missing.svg', 'not found'],
    ['../items.csv', 'not found'],
    ['text.jpg', 'unsupported image format'],
    ['twin.svg', 'matches a/twin.svg and b/twin.svg'],
  ])('reports %s with its rows, and publishes the rest', async (imageName, expectedMessage) => {
    const imagesDirectory = writeImages({
      'text.jpg': 'text',
      'a/twin.svg': createDiagram(1),
      'b/twin.svg': createDiagram(2),
    });

    const { images } = await publishRows([SHACKLE + imageName, LEEKS, HOOK + imageName], {
      imagesDirectory,
    });

    expect(images.errors).toMatchObject([
      {
        imageName,
        message: expect.stringContaining(expectedMessage),
        rows: [{ rowNumber: 2 }, { rowNumber: 4 }],
      },
    ]);
  });

  it('converts only the images that changed', async () => {
    const rows = [`${SHACKLE}a.svg;b.svg`];
    const imagesDirectory = writeImages({ 'a.svg': createDiagram(1), 'b.svg': createDiagram(2) });
    await publishRows(rows, { imagesDirectory });
    writeImages({ 'b.svg': createDiagram(3) });

    const { images } = await publishRows(rows, { imagesDirectory, version: '2' });

    expect(images).toMatchObject({ imageCount: 2, convertedCount: 1 });
  });

  it('replaces a published image that is corrupt', async () => {
    const imagesDirectory = writeImages({ 'a.svg': createDiagram(1) });
    await publishRows([`${SHACKLE}a.svg`], { imagesDirectory });
    const [{ imageKeys }] = await readPublishedItems();
    const imagePath = path.join(releasesDirectory, 'images', imageKeys[0]);
    writeFileSync(imagePath, 'corrupt');

    await publishRows([`${SHACKLE}a.svg`], { imagesDirectory });

    expect(readFileSync(imagePath, 'utf8')).toBe(createDiagram(1));
  });
});
