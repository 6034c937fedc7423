import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { createNodeFileSystem } from '@test/fakes/nodeFileSystem';
import { addCleanupTask, createTemporaryDirectory } from '@test/support/cleanup';

import { ImageCache } from './cache/imageCache';
import { importImages } from './importImages';
import { imagesSlice, selectCategoryChoice, setChoice } from './slice';

const IMAGE_BYTES = 100;

/** Imports categories 19, 21 and 23, of one image each, into a cache that holds two. */
async function importThreeCategories(choice: string[]) {
  const directory = createTemporaryDirectory();
  const categories = ['19', '21', '23'].map(id => {
    const content = id.padEnd(IMAGE_BYTES);
    const imageKey = `${createHash('sha256').update(content).digest('hex')}.svg`;
    writeFileSync(`${directory}/${imageKey}`, content);
    return { id, name: id, imageKeys: [imageKey] };
  });
  const fileSystem = createNodeFileSystem(createTemporaryDirectory(), () => Infinity);
  const cache = new ImageCache(fileSystem, 2 * IMAGE_BYTES);
  addCleanupTask(() => cache.flushIndex());
  const extraArgument = { services: { fileSystem }, imageServices: { cache } };
  const store = configureStore({
    reducer: combineSlices(imagesSlice),
    middleware: getDefaultMiddleware => getDefaultMiddleware({ thunk: { extraArgument } }),
  });
  store.dispatch(setChoice(choice));

  const counts = await store.dispatch(importImages(directory, categories, () => undefined));
  const cachedIds = categories
    .filter(({ imageKeys }) => cache.hasImage(imageKeys[0]!))
    .map(({ id }) => id);
  return { counts, cachedIds, choice: selectCategoryChoice(store.getState()) };
}

it('counts the images that exceed the cache as not saved', async () => {
  const { counts } = await importThreeCategories([]);

  expect(counts).toEqual({ includedImageCount: 3, savedImageCount: 2 });
});

it('saves the chosen categories first', async () => {
  const { cachedIds } = await importThreeCategories(['23']);

  expect(cachedIds).toEqual(['19', '23']);
});

it('keeps an existing choice', async () => {
  const { choice } = await importThreeCategories(['23']);

  expect(choice).toEqual(['23']);
});

it('chooses only the complete categories', async () => {
  const { choice } = await importThreeCategories([]);

  expect(choice).toEqual(['19', '21']);
});
