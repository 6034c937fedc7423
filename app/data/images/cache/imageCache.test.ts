import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import fc from 'fast-check';

import type { FileSystem } from '@app/services/types';
import { createNodeFileSystem } from '@test/fakes/nodeFileSystem';
import { addCleanupTask, createTemporaryDirectory } from '@test/support/cleanup';

import { ImageCache, INDEX_WRITE_DELAY_MS } from './imageCache';

const IMAGE_BYTES = 100;
const CAPACITY_BYTES = 3 * IMAGE_BYTES;
const IMAGE_NAMES = ['a', 'b', 'c', 'd', 'e'];

let fileSystem: FileSystem;

function resetFileSystem() {
  fileSystem = createNodeFileSystem(createTemporaryDirectory(), () => Infinity);
}

beforeEach(resetFileSystem);

function getImageKey(name: string, sizeBytes = IMAGE_BYTES) {
  return `${createHash('sha256').update(name.repeat(sizeBytes)).digest('hex').slice(0, 16)}.webp`;
}

function writeSourceFile(content: string) {
  const sourcePath = `${fileSystem.cacheDirectory}/${randomUUID()}`;
  writeFileSync(sourcePath, content);
  return sourcePath;
}

function addImage(cache: ImageCache, name: string, sizeBytes = IMAGE_BYTES) {
  return cache.addFile(getImageKey(name, sizeBytes), writeSourceFile(name.repeat(sizeBytes)));
}

/** Opens the cache as a launch of the app does, and adds `names` in order. */
async function openCache(names: string[] = []) {
  const cache = new ImageCache(fileSystem, CAPACITY_BYTES);
  addCleanupTask(() => cache.flushIndex());
  await cache.loadEntries();
  for (const name of names) await addImage(cache, name);
  return cache;
}

function getIndexPath() {
  return `${fileSystem.dataDirectory}/images/index.json`;
}

function expectCachedImages(cache: ImageCache, expectedNames: string[]) {
  const isOnDisk = (name: string) => existsSync(cache.getFilePath(getImageKey(name)));
  expect(IMAGE_NAMES.filter(name => cache.hasImage(getImageKey(name)))).toEqual(expectedNames);
  expect(IMAGE_NAMES.filter(isOnDisk)).toEqual(expectedNames);
}

describe('adding', () => {
  it('has a capacity of 200 MB', () => {
    expect(new ImageCache(fileSystem).capacityBytes).toBe(200_000_000);
  });

  it('stores a file under its key', async () => {
    const cache = await openCache(['a']);

    expect(readFileSync(cache.getFilePath(getImageKey('a')), 'utf8')).toBe('a'.repeat(100));
  });

  it.each([
    ['a truncated file', 'a'.repeat(99)],
    ['an empty file', ''],
    ['a login page', '<html>Sign in</html>'],
  ])('rejects %s', async (_description, content) => {
    const cache = await openCache();

    expect(await cache.addFile(getImageKey('a'), writeSourceFile(content))).toBe(false);
    expectCachedImages(cache, []);
  });

  it('counts an image once when it is added twice concurrently', async () => {
    const cache = await openCache();

    await Promise.all([addImage(cache, 'a'), addImage(cache, 'a')]);

    expect(cache.getTotalBytes()).toBe(IMAGE_BYTES);
    expect(readdirSync(fileSystem.cacheDirectory)).toEqual([]);
  });

  it('rejects only the image whose move failed', async () => {
    const cache = await openCache();
    jest.spyOn(fileSystem, 'moveFile').mockRejectedValueOnce(new Error('EIO'));

    const error = await addImage(cache, 'a').catch(moveError => moveError);
    await addImage(cache, 'b');

    expect(error).toEqual(new Error('EIO'));
    expectCachedImages(cache, ['b']);
  });

  it('accepts an image after all were removed', async () => {
    const cache = await openCache(['a', 'b']);
    await cache.removeAllImages();

    await addImage(cache, 'c');

    expectCachedImages(cache, ['c']);
    expect(cache.getTotalBytes()).toBe(IMAGE_BYTES);
  });
});

describe('eviction', () => {
  it('evicts nothing when the cache is exactly full', async () => {
    expectCachedImages(await openCache(['a', 'b', 'c']), ['a', 'b', 'c']);
  });

  it('evicts the least recently used image', async () => {
    const cache = await openCache(['a', 'b', 'c']);
    cache.markUsed(getImageKey('a'));

    await addImage(cache, 'd');

    expectCachedImages(cache, ['a', 'c', 'd']);
  });

  it('does not count a lookup as a use', async () => {
    const cache = await openCache(['a', 'b', 'c']);
    cache.hasImage(getImageKey('a'));

    await addImage(cache, 'd');

    expectCachedImages(cache, ['b', 'c', 'd']);
  });

  it('evicts as many images as a large one needs', async () => {
    const cache = await openCache(['a', 'b', 'c']);

    await addImage(cache, 'z', 150);

    expectCachedImages(cache, ['c']);
    expect(cache.getTotalBytes()).toBe(250);
  });

  it('keeps the most recently used images through any sequence of uses and restarts', async () => {
    const steps = fc.array(fc.constantFrom(...IMAGE_NAMES, 'restart'), { maxLength: 15 });

    await fc.assert(
      fc.asyncProperty(steps, async stepNames => {
        resetFileSystem();
        let cache = await openCache();
        for (const stepName of stepNames) {
          if (stepName === 'restart') cache = await cache.flushIndex().then(() => openCache());
          else await addImage(cache, stepName);
        }

        const namesByRecency = new Set(stepNames.filter(name => name !== 'restart').reverse());
        expectCachedImages(cache, [...namesByRecency].slice(0, 3).sort());
      }),
      { numRuns: 30 },
    );
  });
});

describe('restart', () => {
  it('treats an image that was added after the last index write as recently used', async () => {
    const killedCache = await openCache(['c', 'b']);
    await killedCache.flushIndex();
    await addImage(killedCache, 'a');

    expectCachedImages(await openCache(['d', 'e']), ['a', 'd', 'e']);
  });

  it.each([
    ['missing', () => rmSync(getIndexPath())],
    ['truncated', () => writeFileSync(getIndexPath(), '{"version":1,"imageKe')],
    ['of an unknown version', () => writeFileSync(getIndexPath(), '{"version":2}')],
  ])('rebuilds an index that is %s from the directory', async (_description, damageIndex) => {
    await (await openCache(['a', 'b'])).flushIndex();
    damageIndex();

    const cache = await openCache();

    expectCachedImages(cache, ['a', 'b']);
    expect(cache.getTotalBytes()).toBe(2 * IMAGE_BYTES);
  });

  it('removes an indexed image whose file is missing', async () => {
    const previousCache = await openCache(['a', 'b']);
    await previousCache.flushIndex();
    rmSync(previousCache.getFilePath(getImageKey('a')));

    expectCachedImages(await openCache(), ['b']);
  });

  it('reads the directory again after a failed read', async () => {
    await openCache(['a']);
    const cache = new ImageCache(fileSystem, CAPACITY_BYTES);
    jest.spyOn(fileSystem, 'listDirectory').mockRejectedValueOnce(new Error('EIO'));

    const error = await cache.loadEntries().catch(readError => readError);
    await cache.loadEntries();

    expect(error).toEqual(new Error('EIO'));
    expectCachedImages(cache, ['a']);
  });
});

it('lists the remaining images after a failed removal of all', async () => {
  const cache = await openCache(['a', 'b']);
  jest.spyOn(fileSystem, 'removePath').mockImplementationOnce(async () => {
    rmSync(cache.getFilePath(getImageKey('a')));
    throw new Error('EIO');
  });

  await expect(cache.removeAllImages()).rejects.toThrow('EIO');

  expectCachedImages(cache, ['b']);
});

it('writes the index once for a burst of uses', async () => {
  const cache = await openCache(['a', 'b', 'c']);
  await cache.flushIndex();
  const writeText = jest.spyOn(fileSystem, 'writeText').mockResolvedValue();
  jest.useFakeTimers();
  addCleanupTask(() => jest.useRealTimers());

  for (const name of ['c', 'a', 'b', 'a']) cache.markUsed(getImageKey(name));
  await jest.advanceTimersByTimeAsync(INDEX_WRITE_DELAY_MS);

  const imageKeys = ['c', 'b', 'a'].map(name => getImageKey(name));
  expect(writeText.mock.calls).toEqual([
    [getIndexPath(), JSON.stringify({ version: 1, imageKeys })],
  ]);
});
