import { writeFileSync } from 'node:fs';

import { AppState } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { formatBytes } from '@app/text/format';
import { SHACKLE } from '@test/factories/items';
import { killApp, launchApp, relaunchApp, setIsConnected } from '@test/support/app';
import { installFakeClock } from '@test/support/fakeClock';
import { doubleTap, pressButton } from '@test/support/interactions';
import { startTestBackend } from '@test/support/testBackend';
import { createTestDevice } from '@test/support/testDevice';

import {
  downloadFortyPercent,
  expectHomeScreen,
  expectOnlyDatabase,
  FIRST_RETRY_DELAY_MS,
  getArchiveBytes,
  getFileRequests,
  getSentFileBytes,
  launchFirstRun,
} from './support';

const STALL_TIMEOUT_MS = 60_000;

describe('before the download', () => {
  it('shows the download size, the installed size and the free storage, and fetches no file', async () => {
    const { backend } = await launchFirstRun();

    expect(screen.getByText(formatBytes(getArchiveBytes(backend.firstRelease)))).toBeOnTheScreen();
    expect(screen.getByText(formatBytes(backend.firstRelease.sizeBytes))).toBeOnTheScreen();
    expect(await screen.findByText('8.0 GB')).toBeOnTheScreen();
    expect(getFileRequests(backend)).toEqual([]);
  });

  it('shows the sizes when the network returns', async () => {
    const backend = await startTestBackend();
    const device = createTestDevice(backend.url);
    device.setIsConnected(false);
    await launchApp(device);
    await screen.findByText(/^The sizes appear/);

    await setIsConnected(device, true);

    expect(await screen.findByText(formatBytes(backend.firstRelease.sizeBytes))).toBeOnTheScreen();
  });
});

describe('a download', () => {
  it('sends one request for the release and one for the archive, even after a double tap', async () => {
    const { backend } = await launchFirstRun();
    backend.requests.length = 0;

    await doubleTap('Download');

    await expectHomeScreen();
    expect(backend.requests.map(request => request.url)).toEqual([
      '/catalogue/latest?appVersion=1.2.3',
      `/catalogue/${backend.firstRelease.archive!.url}`,
    ]);
  });

  it('fetches the database itself from a backend that offers no archive', async () => {
    const { backend, device } = await launchFirstRun({ requiredFieldsOnly: true });

    await pressButton('Download');

    await expectHomeScreen();
    await expectOnlyDatabase(device, backend.firstRelease);
    expect(getSentFileBytes(backend)).toBe(backend.firstRelease.sizeBytes);
  });
});

describe('a failure', () => {
  it.each([
    ['No connection', { failConnection: true }],
    ['No connection', { loginPage: true }],
    ['Server refused', { errorStatus: 503 }],
    ['Checksum mismatch', { wrongChecksum: true }],
  ])('shows "%s" for %j, and Retry completes', async (title, faults) => {
    const { backend } = await launchFirstRun(faults);
    await pressButton('Download');
    await screen.findByText(title);

    const retryButton = screen.getByRole('button', { name: 'Retry' });
    backend.setFaults({});
    await fireEvent.press(retryButton);

    await expectHomeScreen();
  });

  async function resumeWithShortfall(shortfallBytes: number) {
    const { backend, device } = await launchFirstRun();
    await downloadFortyPercent(backend);
    await pressButton('Cancel');
    const requiredBytes = 2.5 * backend.firstRelease.sizeBytes - getSentFileBytes(backend);
    device.freeBytes = requiredBytes - shortfallBytes;
    await pressButton('Resume');
    return device;
  }

  it('rounds a space shortfall up to 1 MB', async () => {
    await resumeWithShortfall(1);

    expect(await screen.findByText('Free 1 MB to continue')).toBeOnTheScreen();
  });

  it('requires no free space for the bytes that are already downloaded', async () => {
    const device = await resumeWithShortfall(1);
    await screen.findByText('Not enough space');

    device.freeBytes += 1;
    await pressButton('Retry');

    await expectHomeScreen();
  });

  it('asks for an app update, and fetches no file, if the schema version is unknown', async () => {
    const backend = await startTestBackend();
    const release = { ...backend.firstRelease, schemaVersion: 99 };
    writeFileSync(`${backend.releasesDirectory}/latest.json`, JSON.stringify(release));
    await launchApp(createTestDevice(backend.url));

    await pressButton('Download');

    expect(await screen.findByText('Update the app first')).toBeOnTheScreen();
    expect(getFileRequests(backend)).toEqual([]);
  });
});

describe('resume', () => {
  it('waits for a tap after Cancel and a relaunch, and does not request received bytes again', async () => {
    const { backend, device } = await launchFirstRun();
    await downloadFortyPercent(backend);
    await pressButton('Cancel');

    await relaunchApp(device);
    await screen.findByRole('progressbar', { name: 'Paused', value: { now: 40 } });
    await pressButton('Resume');

    await expectHomeScreen();
    expect(getSentFileBytes(backend)).toBe(getArchiveBytes(backend.firstRelease));
  });

  it('resumes automatically when the network returns', async () => {
    const { backend, device } = await launchFirstRun();
    installFakeClock();
    await downloadFortyPercent(backend);
    await setIsConnected(device, false);
    await screen.findByText('No connection');

    await setIsConnected(device, true);

    await expectHomeScreen();
    expect(getSentFileBytes(backend)).toBe(getArchiveBytes(backend.firstRelease));
  });

  it('resumes automatically after a disconnection, without requesting the release again', async () => {
    const { backend } = await launchFirstRun();
    backend.setFaults({ failAfterBytes: getArchiveBytes(backend.firstRelease, 0.6) });
    backend.requests.length = 0;
    const clock = installFakeClock();
    await pressButton('Download');
    await screen.findByText('Forepeak will try again by itself.');

    await clock.advanceTime(FIRST_RETRY_DELAY_MS);

    await expectHomeScreen();
    expect(backend.requests).toHaveLength(3);
  });

  it('resumes on return to the foreground, although no timer ran in the background', async () => {
    const { backend } = await launchFirstRun();
    backend.setFaults({ failAfterBytes: getArchiveBytes(backend.firstRelease, 0.6) });
    installFakeClock();
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    await pressButton('Download');
    await screen.findByText('No connection');

    await act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    await expectHomeScreen();
  });

  it('shows a stall, and Retry does not request received bytes again', async () => {
    const { backend } = await launchFirstRun();
    const clock = installFakeClock();
    await downloadFortyPercent(backend);

    await clock.advanceTime(STALL_TIMEOUT_MS);
    await screen.findByText('Connection stalled');
    await pressButton('Retry');

    await expectHomeScreen();
    expect(getSentFileBytes(backend)).toBe(getArchiveBytes(backend.firstRelease));
  });

  it('restarts at 0 if the server ignores Range', async () => {
    const { backend, device } = await launchFirstRun();
    await downloadFortyPercent(backend);
    backend.setFaults({ ignoreRange: true });

    await relaunchApp(device);

    await expectHomeScreen();
    expect(getFileRequests(backend)[1]!.sentBytes).toBe(getArchiveBytes(backend.firstRelease));
  });

  it('restarts cleanly if the release has changed', async () => {
    const { backend, device } = await launchFirstRun();
    await downloadFortyPercent(backend);
    const release = await backend.publishRelease({ version: '2027.2', items: [SHACKLE] });

    await relaunchApp(device);

    expect(await screen.findByText(/^Version 2027\.2 .* 1 item$/)).toBeOnTheScreen();
    await expectOnlyDatabase(device, release);
  });

  it('finishes offline if the app was killed during verification', async () => {
    const { device } = await launchFirstRun();
    jest
      .spyOn(device.services.zipArchiver, 'extractArchive')
      .mockReturnValue(new Promise(() => {}));
    await pressButton('Download');
    await screen.findByText('Verifying');
    await setIsConnected(device, false);

    await killApp();
    jest.mocked(device.services.zipArchiver.extractArchive).mockRestore();
    await launchApp(device);

    await expectHomeScreen();
  });
});

it('ends its transfer when the app unmounts', async () => {
  const { backend, device } = await launchFirstRun();
  const downloadToFile = jest.spyOn(device.services.fileTransfer, 'downloadToFile');
  await downloadFortyPercent(backend);

  await screen.unmount();

  expect(downloadToFile.mock.lastCall![0].signal.aborted).toBe(true);
});
