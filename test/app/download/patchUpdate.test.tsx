import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { ARCHIVE_PATCH_NAME, LATEST_MANIFEST_FILE_NAME } from '@forepeak/domain/release';
import { computeSha256 } from '@forepeak/publisher/releases/files';
import { getReleaseFilePath } from '@forepeak/publisher/releases/latestCatalogue';

import { formatBytes } from '@app/text/format';
import { relaunchApp } from '@test/support/app';
import { pressButton } from '@test/support/interactions';

import { expectOnlyDatabase, getFileRequests, launchOnSettings, openSettings } from './support';
import { launchWithOfferedUpdate, OFFER_ROW, UPDATE } from './updateFlows';

const FAILURE_TITLE = 'The small update did not work';

type UpdateSession = Awaited<ReturnType<typeof launchWithOfferedUpdate>>;

function listRequestedFiles(backend) {
  return getFileRequests(backend).map(request => request.url.replace('/catalogue/', ''));
}

function writeManifest(backend, release) {
  writeFileSync(
    `${backend.releasesDirectory}/${LATEST_MANIFEST_FILE_NAME}`,
    JSON.stringify(release),
  );
}

function getPatchPath({ backend, patch }: UpdateSession) {
  return getReleaseFilePath(backend.releasesDirectory, patch.url);
}

/** Serves `bytes` as the patch, with their own size and checksum. */
function replacePatch(session: UpdateSession, bytes: Uint8Array) {
  writeFileSync(getPatchPath(session), bytes);
  const patch = { ...session.patch, sizeBytes: bytes.length, sha256: computeSha256(bytes) };
  writeManifest(session.backend, { ...session.release, patches: [patch] });
}

function zipDelta(delta: string) {
  return zipSync({ [ARCHIVE_PATCH_NAME]: Uint8Array.from(strToU8(delta)) });
}

async function expectOfferedSize(sizeBytes: number) {
  const name = new RegExp(`^Download update, .* ${formatBytes(sizeBytes)}$`);
  expect(await screen.findByRole('button', { name })).toBeEnabled();
}

async function failPatchUpdate() {
  const session = await launchWithOfferedUpdate();
  rmSync(getPatchPath(session));
  await pressButton(OFFER_ROW);
  await screen.findByText(FAILURE_TITLE);
  return session;
}

it('offers the size of the patch', async () => {
  const { patch } = await launchWithOfferedUpdate();

  await expectOfferedSize(patch.sizeBytes);
});

it('downloads only the patch', async () => {
  const { backend, device, release, patch } = await launchWithOfferedUpdate();

  await pressButton(OFFER_ROW);

  await expectOnlyDatabase(device, release);
  expect(listRequestedFiles(backend)).toEqual([patch.url]);
});

it('offers the size of the archive if no patch has the installed base', async () => {
  const { backend } = await launchOnSettings();
  const release = await backend.publishRelease(UPDATE);
  const patches = [{ ...release.patches![0], baseSha256: '0'.repeat(64) }];
  writeManifest(backend, { ...release, patches });

  await pressButton('Check for update');

  await expectOfferedSize(release.archive!.sizeBytes);
});

it('offers the archive, and downloads nothing, if the patch was unlisted after the check', async () => {
  const { backend, release } = await launchWithOfferedUpdate();
  writeManifest(backend, { ...release, patches: [] });

  await pressButton(OFFER_ROW);

  await expectOfferedSize(release.archive!.sizeBytes);
  expect(listRequestedFiles(backend)).toEqual([]);
});

it.each<[string, (session: UpdateSession) => void]>([
  ['is missing', session => rmSync(getPatchPath(session))],
  [
    'fails its checksum',
    session => writeFileSync(getPatchPath(session), readFileSync(getPatchPath(session)).reverse()),
  ],
  ['is not a zip', session => replacePatch(session, strToU8('not a zip'))],
  ['is malformed', session => replacePatch(session, zipDelta('?'))],
  ['yields another database', session => replacePatch(session, zipDelta('3\n3:abc0;'))],
])(
  'keeps the catalogue, and offers the archive without downloading it, if the patch %s',
  async (_state, invalidatePatch) => {
    const session = await launchWithOfferedUpdate();
    invalidatePatch(session);

    await pressButton(OFFER_ROW);

    expect(await screen.findByText(FAILURE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('2027.1')).toBeOnTheScreen();
    await expectOfferedSize(session.release.archive!.sizeBytes);
    expect(listRequestedFiles(session.backend)).toEqual([session.patch.url]);
  },
);

it('installs the archive on request after the patch has failed', async () => {
  const { device, release } = await failPatchUpdate();

  await pressButton('Download');

  await expectOnlyDatabase(device, release);
});

it('still offers the archive after a relaunch', async () => {
  const { device, release } = await failPatchUpdate();

  await relaunchApp(device);
  await openSettings();

  await expectOfferedSize(release.archive!.sizeBytes);
});

it('reports a full disk, and keeps the patch, if the disk fills while it is applied', async () => {
  const { device } = await launchWithOfferedUpdate();
  device.services.fileSystem.appendBytes = async () => {
    device.freeBytes = 0;
    throw new Error('ENOSPC');
  };

  await pressButton(OFFER_ROW);

  expect(await screen.findByText('Free 1 MB to continue')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Retry, .*Nothing to download$/)).toBeOnTheScreen();
});
