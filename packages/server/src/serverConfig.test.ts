import path from 'node:path';

import { readServerConfig } from './serverConfig';

it('listens on loopback by default', () => {
  expect(readServerConfig({ RELEASES_DIRECTORY: __dirname })).toEqual({
    releasesDirectory: __dirname,
    basePath: '',
    host: '127.0.0.1',
    port: 8080,
  });
});

it('reads HOST and PORT', () => {
  expect(readServerConfig({ RELEASES_DIRECTORY: __dirname, HOST: '::', PORT: '0' })).toMatchObject({
    host: '::',
    port: 0,
  });
});

it('reads BASE_PATH', () => {
  const config = readServerConfig({ RELEASES_DIRECTORY: __dirname, BASE_PATH: '/stores/4f1c' });

  expect(config.basePath).toBe('/stores/4f1c');
});

it('resolves a relative directory from where npm was called', () => {
  const config = readServerConfig({ RELEASES_DIRECTORY: 'src', INIT_CWD: path.dirname(__dirname) });

  expect(config.releasesDirectory).toBe(__dirname);
});

it.each([
  ['RELEASES_DIRECTORY must name', {}],
  ['RELEASES_DIRECTORY is not a directory', { RELEASES_DIRECTORY: __filename }],
  ['BASE_PATH must be', { RELEASES_DIRECTORY: __dirname, BASE_PATH: '/' }],
  ['BASE_PATH must be', { RELEASES_DIRECTORY: __dirname, BASE_PATH: '/:any' }],
  ['PORT must be an integer', { RELEASES_DIRECTORY: __dirname, PORT: 'http' }],
])('fails with "%s"', (expectedMessage, environment) => {
  expect(() => readServerConfig(environment)).toThrow(expectedMessage);
});
