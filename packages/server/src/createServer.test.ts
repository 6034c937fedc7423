import { once } from 'node:events';
import { mkdirSync, symlinkSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { addCleanupTask, createTemporaryDirectory } from '@test/support/cleanup';

import { createServer } from './createServer';

const ARCHIVE_PATH = 'catalogue/forepeak-1-0123456789abcdef.zip';
const IMAGE_PATH = 'images/0123456789abcdef.svg';

let releasesDirectory;
let server;
let logText;

function writeReleaseFile(relativePath, content) {
  const filePath = path.join(releasesDirectory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

beforeEach(() => {
  releasesDirectory = path.join(createTemporaryDirectory(), '.hidden', 'releases');
  writeReleaseFile(ARCHIVE_PATH, '0123456789');
  logText = '';
  server = createServer({ releasesDirectory, logStream: { write: line => (logText += line) } });
  addCleanupTask(() => server.close());
});

it('reports its health', async () => {
  expect((await server.inject('/health')).json()).toEqual({ status: 'ok' });
});

describe('the manifest', () => {
  it('is not found before the first release', async () => {
    expect((await server.inject('/catalogue/latest')).statusCode).toBe(404);
  });

  it('changes without a restart', async () => {
    writeReleaseFile('latest.json', '{"version":"1"}');
    await server.inject('/catalogue/latest?appVersion=1.0.0');

    writeReleaseFile('latest.json', '{"version":"2"}');

    expect((await server.inject('/catalogue/latest?appVersion=1.0.0')).json()).toEqual({
      version: '2',
    });
  });

  it('may not be cached', async () => {
    writeReleaseFile('latest.json', '{}');

    expect((await server.inject('/catalogue/latest')).headers['cache-control']).toBe('no-store');
  });
});

describe('a release file', () => {
  it('is served as immutable', async () => {
    expect(await server.inject(`/${ARCHIVE_PATH}`)).toMatchObject({
      body: '0123456789',
      headers: { 'content-length': '10', 'cache-control': 'public, max-age=31536000, immutable' },
    });
  });

  it('is served from the start of a range', async () => {
    const response = await server.inject({
      url: `/${ARCHIVE_PATH}`,
      headers: { range: 'bytes=4-' },
    });

    expect(response).toMatchObject({
      statusCode: 206,
      body: '456789',
      headers: { 'content-range': 'bytes 4-9/10' },
    });
  });

  it('rejects a range past its end', async () => {
    const response = await server.inject({
      url: `/${ARCHIVE_PATH}`,
      headers: { range: 'bytes=10-' },
    });

    expect(response.statusCode).toBe(416);
  });
});

describe('a download that the client does not read', () => {
  /** More than the kernel's socket buffers hold. */
  const FILE_BYTES = 100_000_000;

  async function startDownload() {
    truncateSync(path.join(releasesDirectory, ARCHIVE_PATH), FILE_BYTES);
    const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
    addCleanupTask(() => server.server.closeAllConnections());
    const [[socket], response] = await Promise.all([
      once(server.server, 'connection'),
      fetch(`${serverUrl}/${ARCHIVE_PATH}`),
    ]);
    return { socket, response };
  }

  it('has an inactivity timeout of five minutes', async () => {
    const { socket } = await startDownload();

    expect(socket.timeout).toBe(300_000);
  });

  it('is aborted at that timeout', async () => {
    const { socket, response } = await startDownload();

    // A fake clock does not reach the timers of Node's sockets.
    socket.emit('timeout');

    await expect(response.arrayBuffer()).rejects.toMatchObject({ name: 'TypeError' });
  });
});

it('does not follow a symbolic link', async () => {
  writeReleaseFile('../outside.zip', 'private');
  symlinkSync('../../outside.zip', path.join(releasesDirectory, 'catalogue/link.zip'));

  expect((await server.inject('/catalogue/link.zip')).statusCode).toBe(404);
});

it('serves an image with its media type', async () => {
  writeReleaseFile(IMAGE_PATH, '<svg/>');

  expect((await server.inject(`/${IMAGE_PATH}`)).headers['content-type']).toContain(
    'image/svg+xml',
  );
});

it.each([
  '/catalogue/',
  '/catalogue/missing.zip',
  '/catalogue/.partial.tmp',
  '/conversions.json',
  '/catalogue/..%2F..%2Foutside.zip',
  '/images/..%2F..%2Foutside.zip',
])('does not serve %s', async url => {
  for (const file of ['../outside.zip', 'conversions.json', 'catalogue/.partial.tmp'])
    writeReleaseFile(file, 'private');

  expect((await server.inject(url)).statusCode).toBe(404);
});

it.each([`/${ARCHIVE_PATH}`, '/missing'])(
  'logs a request for %s without the client address',
  async url => {
    await server.inject({
      url,
      remoteAddress: '192.0.2.7',
      headers: { 'x-forwarded-for': '192.0.2.8' },
    });

    expect(logText).toContain(url);
    expect(logText).not.toContain('192.0.2.');
  },
);

describe('with a base path', () => {
  const BASE_PATH = '/4f1c9a7e';

  beforeEach(() => {
    writeReleaseFile('latest.json', '{}');
    writeReleaseFile(IMAGE_PATH, '<svg/>');
    const logStream = { write: line => (logText += line) };
    server = createServer({ releasesDirectory, basePath: BASE_PATH, logStream });
  });

  describe.each(['catalogue/latest', ARCHIVE_PATH, IMAGE_PATH])('%s', relativePath => {
    it('is served under that path', async () => {
      expect((await server.inject(`${BASE_PATH}/${relativePath}`)).statusCode).toBe(200);
    });

    it('is not served without it', async () => {
      expect((await server.inject(`/${relativePath}`)).statusCode).toBe(404);
    });
  });

  it.each(['catalogue/latest', 'missing'])('logs %s without that path', async relativePath => {
    await server.inject(`${BASE_PATH}/${relativePath}`);

    expect(logText).toContain(`"/${relativePath}"`);
    expect(logText).not.toContain(BASE_PATH);
  });
});
