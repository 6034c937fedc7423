import { act, render, screen } from '@testing-library/react-native';

import { App } from '@app/App';

import { type AppProcess, startAppProcess } from './appProcess';
import { addCleanupTask } from './cleanup';
import { pressButton } from './interactions';
import { type ReleaseOptions, startTestBackend, type TestBackend } from './testBackend';
import { createTestDevice, type TestDevice } from './testDevice';

let runningProcess: AppProcess | undefined;

export async function launchApp(device: TestDevice): Promise<void> {
  runningProcess = startAppProcess(device.services);
  addCleanupTask(runningProcess.killProcess);
  await render(<App services={runningProcess.services} />);
}

/** Force-quits the app: it gets no chance to save or clean up. */
export async function killApp(): Promise<void> {
  runningProcess?.killProcess();
  await screen.unmount();
}

export async function relaunchApp(device: TestDevice): Promise<void> {
  await killApp();
  await launchApp(device);
}

export async function setIsConnected(device: TestDevice, isConnected: boolean): Promise<void> {
  await act(() => device.setIsConnected(isConnected));
}

/** Installs a catalogue through the download screen, and leaves the app offline on Home. */
export async function launchWithCatalogue(
  options?: ReleaseOptions,
): Promise<{ device: TestDevice; backend: TestBackend }> {
  const backend = await startTestBackend(options);
  const device = createTestDevice(backend.url);
  await launchApp(device);
  await pressButton('Download');
  await screen.findByRole('heading', { name: 'Categories' });
  await setIsConnected(device, false);
  return { device, backend };
}
