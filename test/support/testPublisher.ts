import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Item } from '@forepeak/domain/catalogue/types';
import { formatCode } from '@forepeak/domain/codes';
import { listAllItems } from '@forepeak/publisher/items/compareItems';
import { publishCatalogue, type PublishResult } from '@forepeak/publisher/publishCatalogue';
import type { PublishOptions } from '@forepeak/publisher/publishOptions';
import {
  getReleaseFilePath,
  openLatestCatalogue,
} from '@forepeak/publisher/releases/latestCatalogue';

import { createTemporaryDirectory } from './cleanup';

// CSV rows whose last cell, the image, is empty.
export const LEEKS = '000140,Leeks,KG,';
export const SHACKLE = '230410,Bow shackle,PCS,';
export const HOOK = '230599,Eye hook,PCS,';

interface TestPublisher {
  releasesDirectory: string;
  /** Publishes as version 1, unless `options` gives another. */
  publishRows(rows: string[], options?: Partial<PublishOptions>): Promise<PublishResult>;
  /** Returns the images directory. */
  writeImages(contentsByName: Record<string, string>): string;
  /** Writes an input file, and returns its path. */
  writeFile(name: string, content: string | Uint8Array): string;
  getFilePath(file: { url: string }): string;
  readFile(file: { url: string }): Buffer;
  readItems(): Promise<Item[]>;
  readNotice(): Promise<string | null>;
}

export function createBoltRows(rowCount: number): string[] {
  return Array.from(
    { length: rowCount },
    (_, index) => `${formatCode(690100 + index)},Bolt ${index + 1} mm,PCS,`,
  );
}

export function createDiagram(radius: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"><circle r="${radius}"/></svg>`;
}

/** Runs the real publisher in a directory that is removed after the current test. */
export function createTestPublisher(): TestPublisher {
  const directory = createTemporaryDirectory();
  const releasesDirectory = path.join(directory, 'releases');
  const imagesDirectory = path.join(directory, 'images');

  return {
    releasesDirectory,
    publishRows(rows, options) {
      const itemsFile = path.join(createTemporaryDirectory(), 'items.csv');
      writeFileSync(itemsFile, ['code,name,unit,image', ...rows].join('\n'));
      return publishCatalogue({ itemsFile, version: '1', releasesDirectory, ...options });
    },
    writeImages(contentsByName) {
      for (const [name, content] of Object.entries(contentsByName)) {
        mkdirSync(path.dirname(path.join(imagesDirectory, name)), { recursive: true });
        writeFileSync(path.join(imagesDirectory, name), content);
      }
      return imagesDirectory;
    },
    writeFile(name, content) {
      writeFileSync(path.join(directory, name), content);
      return path.join(directory, name);
    },
    getFilePath: ({ url }) => getReleaseFilePath(releasesDirectory, url),
    readFile: ({ url }) => readFileSync(getReleaseFilePath(releasesDirectory, url)),
    async readItems() {
      const catalogue = await openLatestCatalogue(releasesDirectory);
      return listAllItems(catalogue).finally(() => catalogue.close());
    },
    async readNotice() {
      const catalogue = await openLatestCatalogue(releasesDirectory);
      return (await catalogue.getInfo().finally(() => catalogue.close())).notice;
    },
  };
}
