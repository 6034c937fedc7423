import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { SECTIONS_BY_CATEGORY } from './sectionsByCategory';

export const DIAGRAMS_DIRECTORY = path.join(__dirname, 'diagrams');

/** Renders the 400 x 300 diagrams at 1,600 x 1,200 px, which the publisher has to scale down. */
const RASTER_DENSITY_DPI = 288;

/** Writes every image that the sample item list names to `outputDirectory`. */
export async function writeSampleImages(outputDirectory: string): Promise<void> {
  const families = [...SECTIONS_BY_CATEGORY.values()].flat().flatMap(section => section.families);
  const imageNames = new Set(families.flatMap(family => family.images ?? []));
  await mkdir(outputDirectory, { recursive: true });
  for (const imageName of imageNames) {
    const { name, ext } = path.parse(imageName);
    const diagramFile = path.join(DIAGRAMS_DIRECTORY, `${name}.svg`);
    const outputFile = path.join(outputDirectory, imageName);
    if (ext === '.svg') {
      await copyFile(diagramFile, outputFile);
    } else {
      await sharp(diagramFile, { density: RASTER_DENSITY_DPI }).toFile(outputFile);
    }
  }
}
