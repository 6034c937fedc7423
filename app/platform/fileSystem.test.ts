import { Platform } from 'react-native';

import { blobUtilModule } from '@test/native/fakeNativeModules';

import { createFileSystem } from './fileSystem';

/** Makes the native module report these files. Both platforms give sizes as strings. */
function setFileSizes(fileSizes) {
  blobUtilModule.exists.mockImplementation((path, callback) => callback(path in fileSizes, false));
  blobUtilModule.stat.mockImplementation((path, callback) =>
    path in fileSizes
      ? callback(null, { path, size: String(fileSizes[path]), type: 'file' })
      : callback(`failed to stat path \`${path}\` because it does not exist or it is not a folder`),
  );
}

let fileSystem;

beforeEach(async () => {
  setFileSizes({});
  blobUtilModule.excludeFromBackupKey.mockResolvedValue([null]);
  fileSystem = await createFileSystem();
});

describe('dataDirectory', () => {
  it('is created in the private directory of the platform', () => {
    const expectedPath = Platform.select({ ios: '/app/Library/data', android: '/app/files/data' });

    expect(fileSystem.dataDirectory).toBe(expectedPath);
    expect(blobUtilModule.mkdir).toHaveBeenCalledWith(expectedPath);
  });

  it('is excluded from backups by a call on iOS only', () => {
    expect(blobUtilModule.excludeFromBackupKey.mock.calls).toEqual(
      Platform.select({ ios: [['file:///app/Library/data']], android: [] }),
    );
  });
});

describe('getFileSize', () => {
  it.each([0, 2_430_000])('returns a size of %d as a number', async sizeBytes => {
    setFileSizes({ '/file': sizeBytes });

    expect(await fileSystem.getFileSize('/file')).toBe(sizeBytes);
  });

  it('returns null for a missing file', async () => {
    expect(await fileSystem.getFileSize('/missing')).toBeNull();
  });
});

describe('listDirectory', () => {
  it('converts the native entries, skipping one that was deleted meanwhile', async () => {
    blobUtilModule.lstat.mockImplementation((_path, callback) =>
      callback(null, [
        { filename: 'images', size: '4096', type: 'directory' },
        null,
        { filename: 'a.sqlite', size: '12', type: 'file' },
      ]),
    );

    expect(await fileSystem.listDirectory('/directory')).toEqual([
      { name: 'images', isDirectory: true, sizeBytes: 4096 },
      { name: 'a.sqlite', isDirectory: false, sizeBytes: 12 },
    ]);
  });

  it('returns no entries for a missing directory', async () => {
    blobUtilModule.lstat.mockImplementation((_path, callback) => callback('failed to lstat path'));

    expect(await fileSystem.listDirectory('/missing')).toEqual([]);
  });
});

describe('createDirectory', () => {
  beforeEach(() => blobUtilModule.mkdir.mockRejectedValue(new Error('already exists')));

  it('accepts an existing directory', async () => {
    blobUtilModule.exists.mockImplementation((_path, callback) => callback(true, true));

    await expect(fileSystem.createDirectory('/directory')).resolves.toBeUndefined();
  });

  it('rejects when the path is a file', async () => {
    setFileSizes({ '/file': 1 });

    await expect(fileSystem.createDirectory('/file')).rejects.toThrow('already exists');
  });
});

describe('removePath', () => {
  beforeEach(() =>
    blobUtilModule.unlink.mockImplementation((_path, callback) =>
      callback('Failed to delete', false),
    ),
  );

  it('accepts a missing path, which Android reports as a failure', async () => {
    await expect(fileSystem.removePath('/missing')).resolves.toBeUndefined();
  });

  it('rejects when the file remains', async () => {
    setFileSizes({ '/file': 1 });

    await expect(fileSystem.removePath('/file')).rejects.toThrow('Failed to delete');
  });
});

describe('appendFile', () => {
  function setSizeAfterAppend(sizeBytes) {
    setFileSizes({ '/segment': 40, '/partial': 100 });
    // iOS resolves with the count of bytes read, whatever was written.
    blobUtilModule.writeFile.mockImplementation(async () => {
      setFileSizes({ '/segment': 40, '/partial': sizeBytes });
      return 40;
    });
  }

  it('appends the source to the destination natively', async () => {
    setSizeAfterAppend(140);

    await fileSystem.appendFile('/segment', '/partial');

    expect(blobUtilModule.writeFile).toHaveBeenCalledWith(
      '/partial',
      'uri',
      '/segment',
      false,
      true,
    );
  });

  it('rejects after a short write that the library does not report', async () => {
    setSizeAfterAppend(110);

    await expect(fileSystem.appendFile('/segment', '/partial')).rejects.toThrow(
      'expected 140 bytes, got 110',
    );
  });

  it('rejects when the source is missing', async () => {
    await expect(fileSystem.appendFile('/missing', '/partial')).rejects.toThrow('/missing');
  });
});

describe('file contents', () => {
  it('writes only the bytes of a view into a larger buffer', async () => {
    await fileSystem.writeBytes('/file', Uint8Array.of(9, 0, 128, 255, 9).subarray(1, 4));

    expect(blobUtilModule.writeFile).toHaveBeenCalledWith('/file', 'base64', 'AID/', false, false);
  });

  it('appends bytes', async () => {
    await fileSystem.appendBytes('/file', Uint8Array.of(0, 128, 255));

    expect(blobUtilModule.writeFile).toHaveBeenCalledWith('/file', 'base64', 'AID/', false, true);
  });

  it('reads bytes above 127', async () => {
    blobUtilModule.readFile.mockResolvedValue('AID/');

    expect([...(await fileSystem.readBytes('/file'))]).toEqual([0, 128, 255]);
  });

  it('rejects text that iOS cannot decode', async () => {
    blobUtilModule.readFile.mockResolvedValue(undefined);

    await expect(fileSystem.readText('/file')).rejects.toThrow('not valid UTF-8');
  });
});

describe('readRange', () => {
  beforeEach(() => {
    blobUtilModule.readFile.mockResolvedValue('AID/');
    blobUtilModule.unlink.mockImplementation((_path, callback) => callback(null, true));
  });

  it('reads a temporary slice of the file, and removes it', async () => {
    const bytes = await fileSystem.readRange('/file', 10, 3);

    const [slicePath] = blobUtilModule.readFile.mock.lastCall;
    expect([...bytes]).toEqual([0, 128, 255]);
    expect(blobUtilModule.slice).toHaveBeenCalledWith('/file', slicePath, 10, 13);
    expect(blobUtilModule.unlink).toHaveBeenCalledWith(slicePath, expect.any(Function));
  });

  it('rejects a short slice, which iOS does not report', async () => {
    await expect(fileSystem.readRange('/file', 10, 4)).rejects.toThrow('Expected 4 bytes');
  });
});

it('reads the free space of the internal storage as a number', async () => {
  const usage = Platform.select({
    ios: { free: 5_000_000_000, total: 64_000_000_000 },
    android: { internal_free: '5000000000', internal_total: '64000000000', external_free: '-1' },
  });
  blobUtilModule.df.mockImplementation(callback => callback(null, usage));

  expect(await fileSystem.getFreeBytes()).toBe(5_000_000_000);
});
