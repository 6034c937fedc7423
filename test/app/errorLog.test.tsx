import { readFileSync } from 'node:fs';

import { expect } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { flushErrorLog } from '@app/log/errorLog';
import { ROPE } from '@test/factories/items';
import { createLine, createTestRequisition } from '@test/factories/requisitions';
import { launchWithCatalogue, relaunchApp, setIsConnected } from '@test/support/app';
import { pressButton } from '@test/support/interactions';
import { launchWithCart } from '@test/support/storedRequisitions';

import { launchFirstRun, openSettings } from './download/support';

const CART = createTestRequisition([createLine(ROPE)], { reference: 'Rotterdam' });

async function failExport() {
  const session = await launchWithCart(CART);
  jest
    .spyOn(session.device.services.fileSystem, 'moveFile')
    .mockImplementation(async (_sourcePath, destinationPath) => {
      throw new Error(`EIO: cannot write "${ROPE.name}" to ${destinationPath}`);
    });
  await pressButton('Export to Excel');
  await screen.findByText(/^The file could not be saved/);
  await flushErrorLog();
  return session;
}

async function shareErrorLog(device) {
  await pressButton(/^Share error log/);
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  return readFileSync(device.sharedFiles[0].filePath, 'utf8');
}

it('shares nothing if the log is empty', async () => {
  const { device } = await launchWithCatalogue();
  await openSettings();

  await pressButton(/^Share error log/);

  expect(await screen.findByText('No errors have been recorded')).toBeOnTheScreen();
  expect(device.sharedFiles).toEqual([]);
});

it('shares an error of an earlier launch, without requisition text', async () => {
  const { device } = await failExport();
  await relaunchApp(device);
  await openSettings();

  const logText = await shareErrorLog(device);

  expect(logText).toMatch(/^Forepeak 1\.2\.3\n\n\S+ export Error: EIO cannot write/);
  expect(logText).not.toMatch(/Polypropylene|Rotterdam/);
});

it('neither sends nor shares the log without a tap', async () => {
  const { device, backend } = await failExport();
  backend.requests.length = 0;

  await setIsConnected(device, true);
  await relaunchApp(device);
  await openSettings();

  expect(backend.requests).toEqual([]);
  expect(device.sharedFiles).toEqual([]);
});

describe('an unknown error in the first download', () => {
  async function failDownload() {
    const { device } = await launchFirstRun();
    jest
      .spyOn(device.services.zipArchiver, 'extractArchive')
      .mockRejectedValue(new TypeError('undefined is not a function'));
    await pressButton('Download');
    return device;
  }

  it('is shown without a cause', async () => {
    await failDownload();

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(
      screen.getByText('Try again. If it happens again, send the error log to your office.'),
    ).toBeOnTheScreen();
  });

  it('can be shared from the download screen', async () => {
    const device = await failDownload();

    const logText = await shareErrorLog(device);

    expect(logText).toContain('download catalogue TypeError: undefined is not a function');
  });
});
