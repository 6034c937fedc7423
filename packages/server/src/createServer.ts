import { lstat } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';

import {
  IMAGE_KEY_PATTERN,
  IMAGES_DIRECTORY_NAME,
  LATEST_MANIFEST_FILE_NAME,
  RELEASE_FILE_NAME_PATTERN,
  RELEASE_FILES_DIRECTORY_NAME,
} from '@forepeak/domain/release';

interface ServerOptions {
  releasesDirectory: string;
  /** Precedes every path except `/health`. It is a secret, so it is not logged. */
  basePath?: string;
  /** Receives one line of JSON per log record. Without it, nothing is logged. */
  logStream?: { write(line: string): void };
}

/**
 * A connection that transfers nothing for this long is closed; its total duration has no limit. This
 * is much longer than the app's own timeout, because the kernel accepts data in batches, so minutes
 * can pass between two writes to a slow link.
 */
const STALL_TIMEOUT_MS = 5 * 60_000;

/** Keeps an SVG diagram inert if it is opened in a browser. */
const SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none'; img-src data:; style-src 'unsafe-inline'",
  'x-content-type-options': 'nosniff',
};

/** The names that each subdirectory serves. No other path is looked up. */
const FILE_NAME_PATTERNS = {
  [RELEASE_FILES_DIRECTORY_NAME]: RELEASE_FILE_NAME_PATTERN,
  [IMAGES_DIRECTORY_NAME]: IMAGE_KEY_PATTERN,
};

/** Returns false for a symbolic link, which could lead out of the releases directory. */
async function isRegularFile(filePath: string): Promise<boolean> {
  try {
    return (await lstat(filePath)).isFile();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return false;
    throw new Error('The releases directory cannot be read', { cause: error });
  }
}

/** Creates the backend. It reads `releasesDirectory` on every request and keeps no state. */
export function createServer({
  releasesDirectory,
  basePath = '',
  logStream,
}: ServerOptions): FastifyInstance {
  const server = Fastify({
    connectionTimeout: STALL_TIMEOUT_MS,
    logger: logStream && {
      stream: logStream,
      // The default serializer logs the client's address and port.
      serializers: {
        req: ({ method, url }: FastifyRequest) => ({ method, url: url.replace(basePath, '') }),
      },
    },
  });

  server.register(fastifyStatic, { root: path.resolve(releasesDirectory), serve: false });
  server.addHook('onRequest', async (_request, reply) => {
    reply.headers(SECURITY_HEADERS);
  });

  // The default handler logs the whole path.
  server.setNotFoundHandler((_request, reply) => reply.code(404).send({ error: 'Not Found' }));
  server.get('/health', { logLevel: 'warn' }, async () => ({ status: 'ok' }));
  server.get(`${basePath}/catalogue/latest`, (_request, reply) =>
    reply.header('cache-control', 'no-store').sendFile(LATEST_MANIFEST_FILE_NAME, {
      cacheControl: false,
      etag: false,
      lastModified: false,
    }),
  );
  for (const [directoryName, fileNamePattern] of Object.entries(FILE_NAME_PATTERNS)) {
    server.get<{ Params: { name: string } }>(
      `${basePath}/${directoryName}/:name`,
      async (request, reply) => {
        const relativePath = `${directoryName}/${request.params.name}`;
        const isServed =
          fileNamePattern.test(request.params.name) &&
          (await isRegularFile(path.join(releasesDirectory, relativePath)));
        return isServed
          ? reply.sendFile(relativePath, { maxAge: '1y', immutable: true })
          : reply.callNotFound();
      },
    );
  }

  return server;
}
