import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH, PROJECT_DIRECTORY } from '@dev/expoCli';
import { createTemporaryDirectory } from '@test/support/cleanup';

import { resolveProjectPath, runProgram } from './project';

const CATALOGUE_URL = 'https://catalogue.example.com';
const BUNDLE_DIRECTORY = resolveProjectPath('.cache/release-bundles');
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';

// Metro takes minutes on two cores when its cache is cold.
jest.setTimeout(20 * 60 * 1000);

/** Runs the command that Gradle and Xcode run, and returns the bundle's text. */
async function buildBundle({ platform, bundlePath, catalogueUrl, entryFile = 'index.js' }) {
  await runProgram(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export:embed',
      ...['--platform', platform],
      ...['--entry-file', resolveProjectPath(entryFile)],
      ...['--bundle-output', bundlePath],
      ...['--sourcemap-output', `${bundlePath}.map`],
      ...['--dev', 'false'],
      ...['--minify', 'false'],
    ],
    { EXPO_NO_DOTENV: '1', EXPO_PUBLIC_CATALOGUE_URL: catalogueUrl },
  );
  return readFileSync(bundlePath, 'utf8');
}

function getHermesCompilerPath() {
  const directoryName = { darwin: 'osx-bin', linux: 'linux64-bin' }[process.platform];
  return resolveProjectPath('node_modules/hermes-compiler/hermesc', directoryName, 'hermesc');
}

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  const bundlePath = path.join(BUNDLE_DIRECTORY, `${platform}.js`);
  let bundleText;
  let sourcePaths;

  beforeAll(async () => {
    mkdirSync(BUNDLE_DIRECTORY, { recursive: true });
    bundleText = await buildBundle({ platform, bundlePath, catalogueUrl: CATALOGUE_URL });
    const { sections } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    sourcePaths = sections
      .flatMap(section => section.map.sources)
      .map(sourcePath => sourcePath.replace(PROJECT_DIRECTORY, ''));
  });

  it('contains the app and the phone adapters', () => {
    expect(sourcePaths).toEqual(
      expect.arrayContaining(['/app/App.tsx', '/app/platform/services.ts']),
    );
  });

  it('contains no development, test or server code', () => {
    const excludedPattern = /^\/(bench|dev|packages|test)\/|\.(stories|test)\.tsx?$|storybook/;

    expect(sourcePaths.filter(sourcePath => excludedPattern.test(sourcePath))).toEqual([]);
  });

  it('contains the catalogue URL', () => {
    expect(bundleText.includes(CATALOGUE_URL)).toBe(true);
  });

  // hermes-compiler has no binary for Linux on Arm.
  if (process.platform === 'darwin' || process.arch === 'x64') {
    it('compiles to Hermes bytecode', async () => {
      const bytecodePath = path.join(BUNDLE_DIRECTORY, `${platform}.hbc`);

      await runProgram(getHermesCompilerPath(), [
        '-emit-binary',
        '-O',
        '-w',
        '-out',
        bytecodePath,
        bundlePath,
      ]);

      expect(readFileSync(bytecodePath).toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC);
    });
  }
});

describe('the catalogue URL', () => {
  function createBundleOptions(catalogueUrl, entryFile) {
    const bundlePath = path.join(createTemporaryDirectory(), 'bundle.js');
    return { platform: 'android', bundlePath, catalogueUrl, entryFile };
  }

  it.each(['', 'http://catalogue.example.com', 'https://catalogue.example.com/?fleet=1'])(
    'fails a release build when it is "%s"',
    async catalogueUrl => {
      await expect(buildBundle(createBundleOptions(catalogueUrl))).rejects.toThrow(
        'requires an HTTPS base URL',
      );
    },
  );

  it('is not read from the cache of an earlier build', async () => {
    const entryFile = 'app/platform/config.ts';
    await buildBundle(createBundleOptions(CATALOGUE_URL, entryFile));

    const bundleText = await buildBundle(
      createBundleOptions('https://other.example.com', entryFile),
    );

    expect(bundleText.match(/https:\/\/\w+\.example\.com/g)).toEqual(['https://other.example.com']);
  });
});
