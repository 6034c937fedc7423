import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { isSupportedSvg } from '@forepeak/domain/diagrams/svgSubset';

import { DIAGRAMS_DIRECTORY, writeSampleImages } from './sampleImages';
import { createSampleRows } from './sampleItemList';

const imageNames = [...new Set(createSampleRows().flatMap(row => row.images))];

describe('writeSampleImages', () => {
  let imagesDirectory;

  beforeAll(async () => {
    imagesDirectory = await mkdtemp(path.join(tmpdir(), 'forepeak-sample-images-'));
    await writeSampleImages(imagesDirectory);
  });

  afterAll(() => rm(imagesDirectory, { recursive: true }));

  it('writes exactly the images that items name', async () => {
    expect(new Set(await readdir(imagesDirectory))).toEqual(new Set(imageNames));
  });

  it('renders a .png name as a raster image', async () => {
    const metadata = await sharp(path.join(imagesDirectory, 'metricThread.png')).metadata();

    expect(metadata).toMatchObject({ format: 'png', width: 1600, height: 1200 });
  });
});

describe('diagrams', () => {
  it('are each used by an item', async () => {
    const usedFileNames = imageNames.map(name => name.replace('.png', '.svg'));

    expect(new Set(await readdir(DIAGRAMS_DIRECTORY))).toEqual(new Set(usedFileNames));
  });

  it('are all in the supported subset of SVG', async () => {
    const fileNames = await readdir(DIAGRAMS_DIRECTORY);
    const diagrams = await Promise.all(
      fileNames.map(name => readFile(path.join(DIAGRAMS_DIRECTORY, name), 'utf8')),
    );

    expect(diagrams.filter(diagram => !isSupportedSvg(diagram))).toEqual([]);
  });
});
