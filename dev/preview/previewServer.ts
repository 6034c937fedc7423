import { readFile } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { BUNDLE_DIRECTORY, ENTRY_NAMES, getMetroBundlePath } from './bundles';

const STATIC_DIRECTORIES = {
  '/bundles/': BUNDLE_DIRECTORY,
  '/fonts/': getPackagePath('@react-native-vector-icons/material-design-icons', 'fonts'),
  '/sqlite/': getPackagePath('@sqlite.org/sqlite-wasm', 'dist'),
};

interface PreviewServerOptions {
  catalogueUrl: string;
  /** Without it, the pages load the files that `buildBundle` wrote. */
  metroUrl?: string;
  port?: number;
}

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

function getPackagePath(packageName: string, relativePath: string): string {
  return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), relativePath);
}

function readPage(fileName: string): Promise<string> {
  return readFile(path.join(__dirname, fileName), 'utf8');
}

/** Serves the phone frame with its panel at `/`, and each dev entry point at `/<name>`. */
export async function startPreviewServer({
  catalogueUrl,
  metroUrl,
  port = 0,
}: PreviewServerOptions): Promise<PreviewServer> {
  const server = Fastify({ forceCloseConnections: true });
  for (const [prefix, root] of Object.entries(STATIC_DIRECTORIES)) {
    await server.register(fastifyStatic, { prefix, root, decorateReply: false });
  }

  server.get('/', async (_request, reply) =>
    reply.type('text/html').send(await readPage('index.html')),
  );
  for (const entryName of ENTRY_NAMES) {
    const bundleUrl = metroUrl
      ? metroUrl + getMetroBundlePath(entryName)
      : `/bundles/${entryName}.js`;
    server.get(`/${entryName}`, async (_request, reply) => {
      const page = await readPage('entry.html');
      return reply
        .type('text/html')
        .send(page.replace('%CATALOGUE_URL%', catalogueUrl).replace('%BUNDLE_URL%', bundleUrl));
    });
  }

  const url = await server.listen({ host: '127.0.0.1', port });
  return { url, close: () => server.close() };
}
