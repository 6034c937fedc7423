import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';

import {
  IMAGE_KEY_PATTERN,
  IMAGES_DIRECTORY_NAME,
  LATEST_MANIFEST_FILE_NAME,
  RELEASE_FILE_NAME_PATTERN,
  RELEASE_FILES_DIRECTORY_NAME,
} from '@forepeak/domain/release';

interface ServerOptions {
  releasesDirectory: string;
  /** Receives one line of JSON per log record. Without it, nothing is logged. */
  logStream?: { write(line: string): void };
}

/** Keeps an SVG diagram inert if it is opened in a browser. */
const SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none'; img-src data:; style-src 'unsafe-inline'",
  'x-content-type-options': 'nosniff',
};

/** Serves the files of one subdirectory whose names match `fileNamePattern`, and no other path. */
function addImmutableFileRoute(
  server: FastifyInstance,
  directoryName: string,
  fileNamePattern: RegExp,
): void {
  server.get<{ Params: { fileName: string } }>(`/${directoryName}/:fileName`, (request, reply) => {
    const { fileName } = request.params;
    if (!fileNamePattern.test(fileName)) return reply.callNotFound();
    return reply.sendFile(`${directoryName}/${fileName}`, { maxAge: '1y', immutable: true });
  });
}

/** Creates the backend. It reads `releasesDirectory` on every request and keeps no state. */
export function createServer({ releasesDirectory, logStream }: ServerOptions): FastifyInstance {
  const server = Fastify({
    logger: logStream && {
      stream: logStream,
      // The default serializer logs the client's address and port.
      serializers: { req: ({ method, url }) => ({ method, url }) },
    },
  });

  server.register(fastifyStatic, { root: path.resolve(releasesDirectory), serve: false });
  server.addHook('onRequest', async (_request, reply) => {
    reply.headers(SECURITY_HEADERS);
  });

  server.get('/health', { logLevel: 'warn' }, async () => ({ status: 'ok' }));
  server.get('/catalogue/latest', (_request, reply) =>
    reply.header('cache-control', 'no-store').sendFile(LATEST_MANIFEST_FILE_NAME, {
      cacheControl: false,
      etag: false,
      lastModified: false,
    }),
  );
  addImmutableFileRoute(server, RELEASE_FILES_DIRECTORY_NAME, RELEASE_FILE_NAME_PATTERN);
  addImmutableFileRoute(server, IMAGES_DIRECTORY_NAME, IMAGE_KEY_PATTERN);

  return server;
}
