import { writeFileSync } from 'node:fs';

import { expect } from '@jest/globals';

import {
  createBoltRows,
  createDiagram,
  createTestPublisher,
  HOOK,
  LEEKS,
  SHACKLE,
} from '@test/support/testPublisher';

let publisher;

beforeEach(() => {
  publisher = createTestPublisher();
});

describe('removing items', () => {
  it('is accepted up to 5%', async () => {
    await publisher.publishRows(createBoltRows(100));

    await publisher.publishRows(createBoltRows(95), { version: '2' });

    expect(await publisher.readItems()).toHaveLength(95);
  });

  it('is rejected above 5%, and the previous release stays the latest', async () => {
    await publisher.publishRows(createBoltRows(100));

    await expect(publisher.publishRows(createBoltRows(94), { version: '2' })).rejects.toThrow(
      '6 of 100 items',
    );
    expect(await publisher.readItems()).toHaveLength(100);
  });

  it('is not offset by added items', async () => {
    await publisher.publishRows([SHACKLE]);

    await expect(publisher.publishRows([HOOK, LEEKS], { version: '2' })).rejects.toThrow(
      '1 of 1 item',
    );
  });

  it('is accepted above 5% with allowRemovals', async () => {
    await publisher.publishRows(createBoltRows(100));

    await publisher.publishRows(createBoltRows(1), { version: '2', allowRemovals: true });

    expect(await publisher.readItems()).toHaveLength(1);
  });
});

describe('removing images', () => {
  const IMAGE_NUMBERS = Array.from({ length: 20 }, (_, index) => index + 1);

  /** Publishes one item for each of `imageNumbers`. Null is an item without an image. */
  function publishImages(imageNumbers, options = {}) {
    const imagesDirectory = publisher.writeImages(
      Object.fromEntries(
        imageNumbers.filter(Boolean).map(number => [`${number}.svg`, createDiagram(number)]),
      ),
    );
    const rows = createBoltRows(imageNumbers.length).map(
      (row, index) => row + (imageNumbers[index] ?? ''),
    );
    return publisher.publishRows(rows, { imagesDirectory, ...options });
  }

  it('is rejected if the images directory is omitted', async () => {
    await publishImages([1, 2]);

    await expect(
      publishImages([1, 2], { version: '2', imagesDirectory: undefined }),
    ).rejects.toThrow('2 of 2 image files');
  });

  it('is accepted up to 5%', async () => {
    await publishImages(IMAGE_NUMBERS);

    const { images } = await publishImages(IMAGE_NUMBERS.with(0, null), { version: '2' });

    expect(images.imageCount).toBe(19);
  });

  it('is rejected for one file that over 5% of the items share', async () => {
    await publishImages([...IMAGE_NUMBERS, 21, 21]);

    await expect(publishImages([...IMAGE_NUMBERS, null, null], { version: '2' })).rejects.toThrow(
      'images from 2 of 22 illustrated items',
    );
  });

  it('is rejected for over 5% of the files, even if few items use them', async () => {
    await publishImages([...Array(20).fill(1), 2]);

    await expect(publishImages([...Array(20).fill(1), null], { version: '2' })).rejects.toThrow(
      '1 of 2 image files',
    );
  });

  it('does not include a replaced image', async () => {
    await publishImages([1]);

    expect(await publishImages([2], { version: '2' })).toMatchObject({ excessiveRemovals: [] });
  });
});

describe('a release whose database is corrupt', () => {
  beforeEach(async () => {
    const { release } = await publisher.publishRows([SHACKLE]);
    writeFileSync(publisher.getFilePath(release), 'corrupt');
  });

  it('is not replaced by default, because the removals are unknown', async () => {
    await expect(
      publisher.publishRows([HOOK], { version: '2', notice: null, formFile: null }),
    ).rejects.toThrow('or pass --allow-removals.');
  });

  it('is replaced with allowRemovals', async () => {
    await publisher.publishRows([HOOK], {
      version: '2',
      notice: null,
      formFile: null,
      allowRemovals: true,
    });

    expect(await publisher.readItems()).toMatchObject([{ name: 'Eye hook' }]);
  });
});
