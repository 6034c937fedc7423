import { statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const DEFAULT_HOST = '127.0.0.1';
const DEFAULT_PORT = 8080;

interface ServerConfig {
  releasesDirectory: string;
  basePath: string;
  host: string;
  port: number;
}

const BASE_PATH_PATTERN = /^(?:\/[\w-]+)*$/;

const portSchema = z.coerce.number().int().min(0).max(65_535);

/** Reads the server's settings. An empty variable counts as unset. */
export function readServerConfig(environment: Record<string, string | undefined>): ServerConfig {
  const { RELEASES_DIRECTORY, BASE_PATH = '', HOST, PORT, INIT_CWD } = environment;
  if (!RELEASES_DIRECTORY) {
    throw new Error('RELEASES_DIRECTORY must name the directory that `catalogue publish` writes.');
  }

  // npm runs scripts in the project root, and sets INIT_CWD to the directory where it was called.
  const releasesDirectory = path.resolve(INIT_CWD ?? '', RELEASES_DIRECTORY);
  if (!statSync(releasesDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`RELEASES_DIRECTORY is not a directory: ${releasesDirectory}`);
  }

  if (!BASE_PATH_PATTERN.test(BASE_PATH)) {
    throw new Error(
      'BASE_PATH must be "/" followed by letters, digits, "-" or "_", with no "/" at the end.',
    );
  }

  const port = portSchema.safeParse(PORT || DEFAULT_PORT);
  if (!port.success) throw new Error(`PORT must be an integer from 0 to 65535, got "${PORT}".`);

  return { releasesDirectory, basePath: BASE_PATH, host: HOST || DEFAULT_HOST, port: port.data };
}
