import { spawn } from 'node:child_process';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { readLatestRelease } from '@forepeak/publisher/releases/latestCatalogue';

import { startDevBackend } from './backend/devBackend';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PROJECT_DIRECTORY } from './expoCli';
import { startPreviewServer } from './preview/previewServer';
import { publishSampleCatalogue } from './sample/publishSample';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const BACKEND_PORT = 8090;
const METRO_URL = `http://localhost:${METRO_PORT}`;
const METRO_POLL_INTERVAL_MS = 250;

/** Returns `RELEASES_DIRECTORY`, or else the sample catalogue's directory, publishing it if absent. */
async function prepareReleasesDirectory(): Promise<string> {
  const { RELEASES_DIRECTORY, INIT_CWD = '.' } = process.env;
  const releasesDirectory = RELEASES_DIRECTORY
    ? path.resolve(INIT_CWD, RELEASES_DIRECTORY)
    : path.join(PROJECT_DIRECTORY, '.cache/releases');
  if (await readLatestRelease(releasesDirectory)) return releasesDirectory;
  if (RELEASES_DIRECTORY)
    throw new Error(`RELEASES_DIRECTORY holds no release: ${releasesDirectory}`);

  console.error('Publishing the sample catalogue…');
  await publishSampleCatalogue(releasesDirectory);
  return releasesDirectory;
}

async function waitUntilMetroResponds(): Promise<void> {
  while (!(await fetch(`${METRO_URL}/status`).catch(() => null)))
    await delay(METRO_POLL_INTERVAL_MS);
}

async function runDevServers(): Promise<void> {
  const { HOST: host } = process.env;
  const catalogueUrl = `http://${host ?? 'localhost'}:${BACKEND_PORT}`;
  await startDevBackend({
    releasesDirectory: await prepareReleasesDirectory(),
    host,
    port: BACKEND_PORT,
  });
  const preview = await startPreviewServer({
    catalogueUrl,
    metroUrl: METRO_URL,
    port: PREVIEW_PORT,
  });

  const metro = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', String(METRO_PORT)], {
    cwd: PROJECT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_CATALOGUE_URL: catalogueUrl },
    stdio: ['ignore', process.stderr, process.stderr],
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill());
  // The backend and the preview run in this process, so they stop with Metro.
  metro.on('exit', exitCode => process.exit(exitCode));

  await waitUntilMetroResponds();
  console.log(`
Preview    ${preview.url}
Storybook  ${preview.url}/storybook
Backend    ${catalogueUrl} (for Android: adb reverse tcp:${BACKEND_PORT} tcp:${BACKEND_PORT})
Metro      ${METRO_URL}

Ctrl-C stops all.`);
}

runDevServers().catch((error: Error) => {
  console.error(`error: ${error.message}`);
  process.exit(1);
});
