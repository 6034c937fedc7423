import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { unzipSync } from 'fflate';

import {
  createDiagram,
  createTestPublisher,
  HOOK,
  LEEKS,
  SHACKLE,
} from '@test/support/testPublisher';

import { assertImagesFitInArchive } from './prepareImages';

let publisher;

beforeEach(() => {
  publisher = createTestPublisher();
});

it.each(['deck/Bow.svg', 'DECK\\BOW.SVG', 'bow.SVG', 'bow'])(
  'finds deck/Bow.svg as %s',
  async name => {
    const imagesDirectory = publisher.writeImages({ 'deck/Bow.svg': createDiagram(1) });

    await publisher.publishRows([SHACKLE + name], { imagesDirectory });

    const [{ imageKeys }] = await publisher.readItems();
    expect(
      readFileSync(path.join(publisher.releasesDirectory, 'images', imageKeys[0]), 'utf8'),
    ).toBe(createDiagram(1));
  },
);

it('stores equal images once', async () => {
  const imagesDirectory = publisher.writeImages({
    'a.svg': createDiagram(1),
    'b.svg': createDiagram(1),
  });

  await publisher.publishRows([`${SHACKLE}a.svg;b.svg`, `${HOOK}b.svg`], { imagesDirectory });

  expect(readdirSync(path.join(publisher.releasesDirectory, 'images'))).toHaveLength(1);
});

it('archives the images of each category', async () => {
  const imagesDirectory = publisher.writeImages({
    'a.svg': createDiagram(1),
    'b.svg': createDiagram(2),
  });

  const { release } = await publisher.publishRows([`${LEEKS}a.svg`, `${SHACKLE}a.svg;b.svg`], {
    imagesDirectory,
  });

  const [, shackle] = await publisher.readItems();
  expect(release.imageArchives).toMatchObject([
    { categoryId: '00', imageCount: 1 },
    { categoryId: '23', imageCount: 2, extractedBytes: 2 * createDiagram(1).length },
  ]);
  expect(Object.keys(unzipSync(publisher.readFile(release.imageArchives[1])))).toEqual(
    shackle.imageKeys.sort(),
  );
});

it.each([
  ['missing.svg', 'not found'],
  ['../items.csv', 'not found'],
  ['text.jpg', 'unsupported image format'],
  ['twin.svg', 'matches a/twin.svg and b/twin.svg'],
])('reports %s with its rows, and publishes the rest', async (imageName, expectedMessage) => {
  const imagesDirectory = publisher.writeImages({
    'text.jpg': 'text',
    'a/twin.svg': createDiagram(1),
    'b/twin.svg': createDiagram(2),
  });

  const { images } = await publisher.publishRows([SHACKLE + imageName, LEEKS, HOOK + imageName], {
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
  const imagesDirectory = publisher.writeImages({
    'a.svg': createDiagram(1),
    'b.svg': createDiagram(2),
  });
  await publisher.publishRows(rows, { imagesDirectory });
  publisher.writeImages({ 'b.svg': createDiagram(3) });

  const { images } = await publisher.publishRows(rows, { imagesDirectory, version: '2' });

  expect(images).toMatchObject({ imageCount: 2, convertedCount: 1 });
});

it('replaces a published image that is corrupt', async () => {
  const imagesDirectory = publisher.writeImages({ 'a.svg': createDiagram(1) });
  await publisher.publishRows([`${SHACKLE}a.svg`], { imagesDirectory });
  const [{ imageKeys }] = await publisher.readItems();
  const imagePath = path.join(publisher.releasesDirectory, 'images', imageKeys[0]);
  writeFileSync(imagePath, 'corrupt');

  await publisher.publishRows([`${SHACKLE}a.svg`], { imagesDirectory });

  expect(readFileSync(imagePath, 'utf8')).toBe(createDiagram(1));
});

it.each([
  [65_001, 1_000_000],
  [1, 3_000_000_001],
])('rejects %d images of %d bytes, which exceed the limits of a zip', (imageCount, outputBytes) => {
  expect(() => assertImagesFitInArchive(imageCount, outputBytes)).toThrow(
    'the limits are 65000 images and 3000 MB',
  );
});

describe('the archive with images', () => {
  it('has the entries of the catalogue archive, and each image once', async () => {
    const imagesDirectory = publisher.writeImages({
      'a.svg': createDiagram(1),
      'b.svg': createDiagram(2),
    });

    const { release, archiveWithImages } = await publisher.publishRows(
      [`${LEEKS}a.svg`, `${SHACKLE}a.svg;b.svg`],
      { imagesDirectory },
    );

    const [, { imageKeys }] = await publisher.readItems();
    expect(unzipSync(publisher.readFile(archiveWithImages))).toEqual({
      ...unzipSync(publisher.readFile(release.archive)),
      [`images/${imageKeys[0]}`]: new Uint8Array(Buffer.from(createDiagram(1))),
      [`images/${imageKeys[1]}`]: new Uint8Array(Buffer.from(createDiagram(2))),
    });
  });

  it('is not written for a release without images', async () => {
    expect(await publisher.publishRows([SHACKLE])).toMatchObject({ archiveWithImages: null });
  });
});
