import { writeFileSync } from 'node:fs';

import type { TransferRequest } from '@app/services/types';
import { createTestDevice } from '@test/support/testDevice';

import { createCatalogueApi } from './catalogueApi';

const RELEASE = {
  version: '1',
  publishedAt: '2027-01-01',
  sizeBytes: 5,
  sha256: 'a'.repeat(64),
  url: 'catalogue.sqlite',
};

function createApi(body: string, headers: Record<string, string> = {}) {
  const { services } = createTestDevice('https://backend.test/fleet');
  const requestedUrls: string[] = [];
  async function downloadToFile({ url, destinationPath, onResponse }: TransferRequest) {
    requestedUrls.push(url);
    onResponse({ status: 200, headers });
    if (body) writeFileSync(destinationPath, body);
  }
  const api = createCatalogueApi({ ...services, fileTransfer: { downloadToFile } });
  return { api, requestedUrls, destinationPath: `${services.fileSystem.cacheDirectory}/file` };
}

describe('getLatestRelease', () => {
  it('accepts a manifest with only the required fields', async () => {
    expect(await createApi(JSON.stringify(RELEASE)).api.getLatestRelease()).toEqual(RELEASE);
  });

  it.each([
    ['', 'noConnection'],
    ['Sign in first', 'noConnection'],
    ['{"version": "1", "publ', 'noConnection'],
    ['{"version": "1"}', 'serverRefused'],
    ['null', 'serverRefused'],
    ['{"schemaVersion": 99}', 'unsupportedSchema'],
  ])('rejects the body %j as %s', async (body, reason) => {
    await expect(createApi(body).api.getLatestRelease()).rejects.toMatchObject({
      failure: { reason },
    });
  });
});

describe('downloadRange', () => {
  it.each([
    ['a b.zip', 'https://backend.test/fleet/catalogue/a%20b.zip'],
    ['/files/a.zip', 'https://backend.test/files/a.zip'],
    ['https://cdn.test/a.zip', 'https://cdn.test/a.zip'],
  ])('resolves the url %s to %s', async (url, expectedUrl) => {
    const { api, requestedUrls, destinationPath } = createApi('12345');

    await api.downloadRange({
      file: { ...RELEASE, url },
      startByte: 0,
      destinationPath,
      signal: new AbortController().signal,
      onAccept: jest.fn(),
      onProgress: jest.fn(),
    });

    expect(requestedUrls).toEqual([expectedUrl]);
  });
});

describe('downloadImage', () => {
  it('resolves for a whole body', async () => {
    const { api, destinationPath } = createApi('12345', { 'content-length': '5' });

    await expect(api.downloadImage('key.png', destinationPath)).resolves.toBeUndefined();
  });

  it.each(['', '123'])('rejects the short body %j', async body => {
    const { api, destinationPath } = createApi(body, { 'content-length': '5' });

    await expect(api.downloadImage('key.png', destinationPath)).rejects.toMatchObject({
      failure: { reason: 'noConnection' },
    });
  });
});
