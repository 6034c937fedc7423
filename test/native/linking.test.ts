import { readdirSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@dev/expoCli';
import { createTemporaryDirectory } from '@test/support/cleanup';

import packageManifest from '../../package.json';
import { listLinkedPackages, readProjectFile, resolveProjectPath, runProgram } from './project';

/** The native packages that `expo` and `expo-image` bring with them. */
const EXPO_RUNTIME_PACKAGES = [
  'expo-asset',
  'expo-constants',
  'expo-file-system',
  'expo-font',
  'expo-modules-core',
  'expo-modules-jsi',
  'expo-observe-interface',
];

const nativeDependencies = Object.keys(packageManifest.dependencies).filter(packageName =>
  readdirSync(resolveProjectPath('node_modules', packageName)).includes('android'),
);

function getCodegenName(packageName) {
  return JSON.parse(readProjectFile('node_modules', packageName, 'package.json')).codegenConfig
    ?.name;
}

describe.each(['android', 'ios'])('%s', platform => {
  it('links every native dependency and no development package', async () => {
    const linkedPackages = await listLinkedPackages(platform);

    expect(linkedPackages.filter(name => !EXPO_RUNTIME_PACKAGES.includes(name))).toEqual(
      nativeDependencies.toSorted(),
    );
  });

  it('generates the native interfaces of every library', async () => {
    const outputDirectory = createTemporaryDirectory();

    await runProgram(process.execPath, [
      resolveProjectPath('node_modules/react-native/scripts/generate-codegen-artifacts.js'),
      `--path=${PROJECT_DIRECTORY}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
      '--forceOutputPath',
    ]);

    const generatedNames = readdirSync(outputDirectory, { recursive: true }).map(filePath =>
      path.basename(filePath, '.h'),
    );
    const expectedNames = nativeDependencies.map(getCodegenName).filter(Boolean);
    expect(expectedNames.filter(name => !generatedNames.includes(name))).toEqual([]);
  });
});

it('compiles SQLite with FTS5, which op-sqlite omits by default', () => {
  expect(packageManifest['op-sqlite']).toEqual({ fts5: true });
});

it('has a version that maps to a build number for both stores', () => {
  expect(packageManifest.version).toMatch(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
});
