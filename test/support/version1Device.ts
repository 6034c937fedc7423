import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type DevBackend, startDevBackend } from '@dev/backend/devBackend';

import { addCleanupTask } from './cleanup';
import { createTestDevice, type TestDevice } from './testDevice';

/** Written by the app and the publisher of version 1.0.0. Never edit it: add a migration. */
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/version1');

/** Holds releases 2027.1 and 2027.2, with images. Copy it before publishing into it. */
export const VERSION_1_RELEASES_DIRECTORY = path.join(FIXTURE_DIRECTORY, 'releases');

/**
 * Returns an offline device with catalogue 2027.1, two requisitions, an export, two cached images
 * and a paused image archive. The app was killed at 40% of the update to 2027.2.
 */
export async function createVersion1Device(): Promise<{ device: TestDevice; backend: DevBackend }> {
  const backend = await startDevBackend({ releasesDirectory: VERSION_1_RELEASES_DIRECTORY });
  addCleanupTask(() => backend.close());

  const device = createTestDevice(backend.url);
  device.setIsConnected(false);
  cpSync(path.join(FIXTURE_DIRECTORY, 'documents'), device.services.fileSystem.documentDirectory, {
    recursive: true,
  });
  const storedValues: Record<string, string> = JSON.parse(
    readFileSync(path.join(FIXTURE_DIRECTORY, 'storedValues.json'), 'utf8'),
  );
  for (const [key, text] of Object.entries(storedValues)) device.storedValues.set(key, text);
  return { device, backend };
}
