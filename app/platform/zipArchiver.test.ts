import { zipModule } from '@test/native/fakeNativeModules';

import { zipArchiver } from './zipArchiver';

it('sums the uncompressed sizes of the entries', async () => {
  zipModule.listContents.mockResolvedValue([
    { path: 'catalogue.sqlite', size: 9000, compressedSize: 2000, isDirectory: false },
    { path: 'manifest.json', size: 150, compressedSize: 120, isDirectory: false },
  ]);

  expect(await zipArchiver.getUncompressedSize('/archive.zip')).toBe(9150);
});

it('rejects a file in which the library finds no entries', async () => {
  zipModule.listContents.mockResolvedValue([]);

  await expect(zipArchiver.getUncompressedSize('/empty')).rejects.toThrow('no zip entries');
});

it('extracts every entry into the output directory', async () => {
  await zipArchiver.extractArchive('/archive.zip', '/output');

  expect(zipModule.unzip).toHaveBeenCalledWith('/archive.zip', '/output', 'UTF-8', null);
});

it('zips the contents of a directory at the default compression level', async () => {
  await zipArchiver.createArchive('/source', '/archive.zip');

  expect(zipModule.zipFolder).toHaveBeenCalledWith('/source', '/archive.zip', -1);
});
