import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@jest/globals';

import { listLinkedPackages, readProjectFile, resolveProjectPath } from './project';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const SOURCE_DIRECTORY = 'android/app/src/main/java/app/forepeak';

const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const buildScript = readProjectFile('android/app/build.gradle');

function listPermissions(manifestText) {
  return [...manifestText.matchAll(/<uses-permission[^>]+>/g)].map(([element]) => ({
    name: element.match(/android:name="([^"]+)"/)[1],
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

/** Returns identifiers such as "mipmap/ic_launcher" and "color/app_primary". */
function listDefinedResources(filePath) {
  const resourceType = path.dirname(filePath).split('-')[0];
  if (resourceType !== 'values') return [`${resourceType}/${path.parse(filePath).name}`];
  const definitions = readProjectFile(RESOURCE_DIRECTORY, filePath).matchAll(
    /<(\w+) name="(\w+)"/g,
  );
  return [...definitions].map(([, type, name]) => `${type}/${name}`);
}

it('has only the network permissions after merging the manifests of its libraries', async () => {
  const libraryManifests = [
    'react-native/ReactAndroid',
    ...(await listLinkedPackages('android')).map(name => `${name}/android`),
  ]
    .map(directory => resolveProjectPath('node_modules', directory, 'src/main/AndroidManifest.xml'))
    .filter(filePath => existsSync(filePath))
    .map(filePath => readProjectFile(filePath));

  const permissions = [...libraryManifests, manifest].flatMap(listPermissions);
  const mergedNames = new Set(permissions.map(({ name }) => name));
  permissions.filter(({ isRemoved }) => isRemoved).forEach(({ name }) => mergedNames.delete(name));

  expect([...mergedNames].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
  ]);
});

it('registers only content URIs of spreadsheet, zip and JSON types', () => {
  const values = [...manifest.matchAll(/<data android:\w+="([^"]+)"/g)].map(([, value]) => value);

  expect(values.filter(value => !/sheet|excel|csv|separated|zip|json/.test(value))).toEqual([
    'content',
  ]);
});

it('turns backups off', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

it('lets the build type decide whether cleartext is allowed', () => {
  expect(manifest).toContain('android:usesCleartextTraffic="${usesCleartextTraffic}"');
});

it('pings HTTP/2 connections, so that a retry does not reuse a dead one', () => {
  expect(readProjectFile(SOURCE_DIRECTORY, 'MainApplication.kt')).toContain(
    '.pingInterval(30, TimeUnit.SECONDS)',
  );
});

it('reads its version from package.json', () => {
  expect(buildScript).toMatch(/def appVersion = .*package\.json.*\.version/);
  expect(buildScript.match(/^ *version(Code|Name) .*/gm).map(line => line.trim())).toEqual([
    'versionCode appVersionCode',
    'versionName appVersion',
  ]);
});

it('defines every resource that it references, apart from those of AppCompat', () => {
  const resourcePaths = readdirSync(resolveProjectPath(RESOURCE_DIRECTORY), {
    recursive: true,
  }).filter(filePath => path.extname(filePath));
  const xmlTexts = resourcePaths
    .filter(filePath => filePath.endsWith('.xml'))
    .map(filePath => readProjectFile(RESOURCE_DIRECTORY, filePath));

  const references = [manifest, ...xmlTexts].join('').match(/(?<=@)\w+\/(?!abc_)\w+/g);

  expect(resourcePaths.flatMap(listDefinedResources)).toEqual(expect.arrayContaining(references));
});
