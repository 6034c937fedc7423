import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, launchWithCatalogue } from '@test/support/app';
import { pressButton } from '@test/support/interactions';
import { startTestBackend } from '@test/support/testBackend';
import { createTestDevice } from '@test/support/testDevice';

it('keeps the screen on until a download is cancelled', async () => {
  const backend = await startTestBackend();
  backend.setFaults({ stallAfterBytes: 100, filesOnly: true });
  await launchApp(createTestDevice(backend.url));

  await pressButton('Download');
  expect(screen.getByTestId('wakeLock')).toBeOnTheScreen();

  await pressButton('Cancel');
  expect(screen.queryByTestId('wakeLock')).not.toBeOnTheScreen();
});

it('lets the screen lock once the catalogue is installed', async () => {
  await launchWithCatalogue();

  await waitFor(() => expect(screen.queryByTestId('wakeLock')).not.toBeOnTheScreen());
});
