import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { GLOVES, LARGE_SHACKLE, ONIONS, ROPE, SHACKLE } from '@test/factories/items';
import { createTemporaryDirectory } from '@test/support/cleanup';
import type { ReleaseOptions, TestBackend } from '@test/support/testBackend';

const DIAGRAM_NAMES = ['front', 'side', 'large', 'rope', 'added'];

/** The description does not compress, so that an archive is large enough to be interrupted. */
function createDiagram(name: string): string {
  const description = createHash('shake256', { outputLength: 6_000 }).update(name).digest('base64');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300"><desc>${description}</desc><circle cx="200" cy="150" r="90" fill="none" stroke="black"/></svg>`;
}

/**
 * Returns a release in which `SHACKLE` has two diagrams and a raster image, `LARGE_SHACKLE` (in the
 * same category) and `ROPE` one diagram each, `GLOVES` a raster image, and `ONIONS` none.
 */
export async function createIllustratedRelease(
  largeShackleImages = 'large.svg',
): Promise<ReleaseOptions> {
  const imagesDirectory = createTemporaryDirectory();
  for (const name of DIAGRAM_NAMES) {
    await writeFile(`${imagesDirectory}/${name}.svg`, createDiagram(name));
  }
  for (const background of ['gray', 'brown']) {
    await sharp({ create: { width: 400, height: 300, channels: 3, background } }).toFile(
      `${imagesDirectory}/${background}.png`,
    );
  }
  const items = [
    ONIONS,
    { ...GLOVES, image: 'brown.png' },
    { ...ROPE, image: 'rope.svg' },
    { ...SHACKLE, image: 'front.svg;side.svg;gray.png' },
    { ...LARGE_SHACKLE, image: largeShackleImages },
  ];
  return { items, imagesDirectory };
}

/** Returns the first release's archive with images, which its manifest does not list. */
export function getArchiveWithImagesPath({ releasesDirectory, firstRelease }: TestBackend): string {
  const directory = `${releasesDirectory}/catalogue`;
  const prefix = `forepeak-with-images-${firstRelease.version}-`;
  return `${directory}/${readdirSync(directory).find(name => name.startsWith(prefix))}`;
}

export function getImageRequests(backend: TestBackend): TestBackend['requests'] {
  return backend.requests.filter(request => request.url.startsWith('/images/'));
}

export function getArchiveRequests(backend: TestBackend): TestBackend['requests'] {
  return backend.requests.filter(request => request.url.startsWith('/catalogue/images-'));
}
