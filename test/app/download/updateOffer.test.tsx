import { screen } from '@testing-library/react-native';

import { SHACKLE } from '@test/factories/items';
import { relaunchApp, setIsConnected } from '@test/support/app';
import { addCleanupTask } from '@test/support/cleanup';
import { installFakeClock } from '@test/support/fakeClock';
import { pressButton } from '@test/support/interactions';

import { downloadFortyPercent, getFileRequests, launchOnSettings } from './support';
import { launchWithOfferedUpdate, OFFER_ROW, UP_TO_DATE_TEXT } from './updateFlows';

const WITHDRAWN_TITLE = 'The update was withdrawn';
const MINUTE_MS = 60_000;

function withdrawUpdate(backend) {
  return backend.publishRelease({ version: '2027.1' });
}

/** The offered database is the installed one. */
async function launchWithCompleteUpdate() {
  const session = await launchOnSettings();
  await session.backend.publishRelease({ version: '2027.2' });
  await pressButton('Check for update');
  await screen.findByText('Install');
  return session;
}

describe('a withdrawn update', () => {
  it('is not downloaded', async () => {
    const { backend } = await launchWithOfferedUpdate();
    await withdrawUpdate(backend);

    await pressButton(OFFER_ROW);

    expect(await screen.findByText(WITHDRAWN_TITLE)).toBeOnTheScreen();
    expect(getFileRequests(backend)).toEqual([]);
  });

  it('is not installed even if it needs no download', async () => {
    const { backend } = await launchWithCompleteUpdate();
    await withdrawUpdate(backend);

    await pressButton(/^Install, /);

    expect(await screen.findByText(WITHDRAWN_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('2027.1')).toBeOnTheScreen();
  });

  it('is not resumed at the next launch', async () => {
    const { backend, device, patch } = await launchWithOfferedUpdate();
    await downloadFortyPercent(backend, patch, OFFER_ROW);
    await withdrawUpdate(backend);

    await relaunchApp(device);

    expect(await screen.findByText(WITHDRAWN_TITLE)).toBeOnTheScreen();
  });

  it('is not resumed when the link returns after an hour', async () => {
    const { backend, device, patch } = await launchWithOfferedUpdate();
    await downloadFortyPercent(backend, patch, OFFER_ROW);
    await setIsConnected(device, false);
    await screen.findByText('Waiting for a connection');
    await withdrawUpdate(backend);
    const { now } = Date;
    const nowSpy = jest.spyOn(Date, 'now').mockImplementation(() => now() + 60 * MINUTE_MS);
    addCleanupTask(() => nowSpy.mockRestore());

    await setIsConnected(device, true);

    expect(await screen.findByText(WITHDRAWN_TITLE)).toBeOnTheScreen();
  });
});

it('offers a release that was published after the check, and does not download it', async () => {
  const { backend } = await launchWithOfferedUpdate();
  await backend.publishRelease({ version: '2027.3', items: [SHACKLE] });

  await pressButton(OFFER_ROW);

  expect(await screen.findByText('The update has changed')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Download update, Version 2027\.3/)).toBeEnabled();
  expect(getFileRequests(backend)).toEqual([]);
});

it('installs a complete update offline, and does not report it as up to date', async () => {
  const { device } = await launchWithCompleteUpdate();
  await setIsConnected(device, false);

  await pressButton(/^Install, /);

  expect(await screen.findByText('2027.2')).toBeOnTheScreen();
  expect(screen.queryByText(UP_TO_DATE_TEXT)).toBeNull();
});

it('stops reporting the catalogue as up to date a minute after the check', async () => {
  await launchOnSettings();
  const clock = installFakeClock();
  await pressButton('Check for update');
  await screen.findByText(UP_TO_DATE_TEXT);

  await clock.advanceTime(MINUTE_MS);

  expect(screen.queryByText(UP_TO_DATE_TEXT)).toBeNull();
});

it('removes "No connection" when the device reconnects, and sends no request', async () => {
  const { backend, device } = await launchOnSettings();
  await setIsConnected(device, false);
  await pressButton('Check for update');
  await screen.findByText('No connection');

  await setIsConnected(device, true);

  expect(screen.queryByText('No connection')).toBeNull();
  expect(backend.requests).toEqual([]);
});

describe('Home', () => {
  async function relaunchDuringUpdate(faults) {
    const { backend, device, patch } = await launchWithOfferedUpdate();
    await downloadFortyPercent(backend, patch, OFFER_ROW);
    backend.setFaults(faults);
    await relaunchApp(device);
  }

  it('shows the progress of an update', async () => {
    await relaunchDuringUpdate({ stallConnection: true });

    expect(await screen.findByText('40%')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Downloading update' })).toBeOnTheScreen();
  });

  it('shows the failure of an update, with Retry', async () => {
    await relaunchDuringUpdate({ errorStatus: 503 });

    expect(await screen.findByText('Server refused')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('cancels an update', async () => {
    await relaunchDuringUpdate({ stallConnection: true });

    await pressButton('Cancel');

    expect(screen.queryByRole('progressbar', { name: 'Downloading update' })).toBeNull();
    expect(screen.queryByTestId('wakeLock')).toBeNull();
  });
});
