import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, launchWithCatalogue } from '@test/support/app';
import { pressButton } from '@test/support/interactions';
import { startTestBackend } from '@test/support/testBackend';
import { createTestDevice } from '@test/support/testDevice';

async function startStalledDownload() {
  const backend = await startTestBackend();
  backend.setFaults({ stallAfterBytes: 100, filesOnly: true });
  await launchApp(createTestDevice(backend.url));
  await pressButton('Download');
}

it('holds the wake lock during a download', async () => {
  await startStalledDownload();

  expect(screen.getByTestId('wakeLock')).toBeOnTheScreen();
});

it('releases the wake lock when a download is cancelled', async () => {
  await startStalledDownload();

  await pressButton('Cancel');

  expect(screen.queryByTestId('wakeLock')).not.toBeOnTheScreen();
});

it('releases the wake lock once the catalogue is installed', async () => {
  await launchWithCatalogue();

  await waitFor(() => expect(screen.queryByTestId('wakeLock')).not.toBeOnTheScreen());
});
