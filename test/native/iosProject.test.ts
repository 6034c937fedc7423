import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { expect } from '@jest/globals';
import sharp from 'sharp';
import xcode from 'xcode';

import { createTemporaryDirectory } from '@test/support/cleanup';

import { version } from '../../package.json';
import { readProjectFile, resolveProjectPath, runProgram } from './project';

const ASSET_DIRECTORY = resolveProjectPath('ios/Forepeak/Images.xcassets');

const project = xcode
  .project(resolveProjectPath('ios/Forepeak.xcodeproj/project.pbxproj'))
  .parseSync();
const sections = project.hash.project.objects;
const infoPlist = plist.parse(readProjectFile('ios/Forepeak/Info.plist'));

/** The parser stores each object's comment beside it, as a string. */
function listObjects(sectionName) {
  return Object.values(sections[sectionName]).filter(value => typeof value === 'object');
}

describe('the Xcode project', () => {
  it('defines every object that it references', () => {
    const referencedIds = JSON.stringify(sections).match(/\b[0-9A-F]{24}\b/g);

    expect(Object.values(sections).flatMap(Object.keys)).toEqual(
      expect.arrayContaining(referencedIds),
    );
  });

  it('references exactly the files in ios/Forepeak', () => {
    const referencedPaths = listObjects('PBXFileReference')
      .map(reference => reference.path.replaceAll('"', ''))
      .filter(filePath => filePath.startsWith('Forepeak/'));

    const fileNames = readdirSync(resolveProjectPath('ios/Forepeak')).filter(
      name => !name.startsWith('.'),
    );

    expect(referencedPaths.sort()).toEqual(fileNames.map(name => `Forepeak/${name}`).sort());
  });
});

describe('the build phase that completes Info.plist', () => {
  /** Runs the phase with a `plutil` that prints its arguments, and returns that output. */
  function runBuildPhase(configuration) {
    const toolDirectory = createTemporaryDirectory();
    writeFileSync(path.join(toolDirectory, 'plutil'), '#!/bin/sh\necho "$@"\n', { mode: 0o755 });
    const phase = listObjects('PBXShellScriptBuildPhase').find(
      ({ name }) => name === '"Complete Info.plist"',
    );
    return runProgram(phase.shellPath, ['-c', JSON.parse(phase.shellScript)], {
      CONFIGURATION: configuration,
      INFOPLIST_PATH: 'Forepeak.app/Info.plist',
      PATH: `${toolDirectory}:${process.env.PATH}`,
      SRCROOT: resolveProjectPath('ios'),
      TARGET_BUILD_DIR: toolDirectory,
    });
  }

  it('reads the version and the build number from package.json', async () => {
    const output = await runBuildPhase('Release');

    expect(output).toContain(`CFBundleShortVersionString -string ${version} `);
    expect(output).toContain(`CFBundleVersion -string ${version} `);
  });

  it('allows local cleartext in a debug build', async () => {
    expect(await runBuildPhase('Debug')).toContain('NSAllowsLocalNetworking');
  });

  it('leaves a release build without a cleartext exception', async () => {
    expect(infoPlist).not.toHaveProperty('NSAppTransportSecurity');
    expect(await runBuildPhase('Release')).not.toContain('NSAppTransportSecurity');
  });
});

describe('the asset catalog', () => {
  it.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])('has every image of %s', setName => {
    const { images } = JSON.parse(readProjectFile(ASSET_DIRECTORY, setName, 'Contents.json'));

    expect(
      images.filter(({ filename }) => !existsSync(path.join(ASSET_DIRECTORY, setName, filename))),
    ).toEqual([]);
  });

  it('has an App Store icon of 1024 pixels without an alpha channel', async () => {
    const icon = sharp(path.join(ASSET_DIRECTORY, 'AppIcon.appiconset/AppIcon.png'));

    expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});

it('registers the fonts of the icon library', () => {
  const fontDirectory = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

  expect(infoPlist.UIAppFonts).toEqual(readdirSync(resolveProjectPath(fontDirectory)));
});

it('patches blob-util to a serial delegate queue, so that a body is complete when it resolves', () => {
  const sourcePath = 'node_modules/react-native-blob-util/ios/ReactNativeBlobUtilNetwork.mm';

  expect(readProjectFile(sourcePath)).toContain('maxConcurrentOperationCount = 1;');
});

it('registers as an alternate viewer of spreadsheets, zip and JSON only', () => {
  const [{ LSHandlerRank, LSItemContentTypes }] = infoPlist.CFBundleDocumentTypes;

  expect(LSHandlerRank).toBe('Alternate');
  expect(LSItemContentTypes.filter(type => !/sheet|excel|separated/.test(type))).toEqual([
    'public.zip-archive',
    'public.json',
  ]);
});

it('shows the documents directory in the Files app', () => {
  expect(infoPlist).toMatchObject({
    LSSupportsOpeningDocumentsInPlace: true,
    UIFileSharingEnabled: true,
  });
});

it('declares no data collection and no tracking', () => {
  expect(plist.parse(readProjectFile('ios/Forepeak/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});
