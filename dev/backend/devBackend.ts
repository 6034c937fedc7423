import { once } from 'node:events';
import http, {
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { json as readJson } from 'node:stream/consumers';

import { z } from 'zod';

import { createServer } from '@forepeak/server/createServer';

import { createResponse, isManifestRequest } from './createResponse';
import { type Faults, FAULTS_PATH, faultsSchema } from './faults';
import { sendBody } from './sendBody';

const LOOPBACK_HOST = '127.0.0.1';

const BROWSER_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': '*',
  'access-control-allow-methods': 'GET, HEAD, PUT',
  'access-control-expose-headers': 'Content-Length, Content-Range',
  // A response from the browser's cache would bypass the faults.
  'cache-control': 'no-store',
};

export interface LoggedRequest {
  method: string;
  /** The path after the base path, and the query. */
  url: string;
  headers: IncomingHttpHeaders;
  /** The response's body bytes sent so far. */
  sentBytes: number;
}

export interface DevBackend {
  /** Has no trailing slash. */
  url: string;
  /** In order of arrival, without CORS preflights and requests for `/dev/faults`. */
  requests: LoggedRequest[];
  /** Replaces all faults, so `{}` clears them. */
  setFaults(faults: Faults): void;
  /** Also ends stalled responses. */
  close(): Promise<void>;
}

interface DevBackendOptions {
  releasesDirectory: string;
  basePath?: string;
  /** Defaults to a free port. */
  port?: number;
  host?: string;
}

function selectFaults(request: IncomingMessage, faults: Faults): Faults {
  const { filesOnly, wrongChecksum, requiredFieldsOnly } = faults;
  return filesOnly && isManifestRequest(request) ? { wrongChecksum, requiredFieldsOnly } : faults;
}

function sendJson(response: ServerResponse, status: number, value: unknown): void {
  response.writeHead(status, { ...BROWSER_HEADERS, 'content-type': 'application/json' });
  response.end(JSON.stringify(value));
}

/** Starts the real server behind a proxy that logs requests and injects faults. */
export async function startDevBackend(options: DevBackendOptions): Promise<DevBackend> {
  const { releasesDirectory, basePath = '', port = 0, host = LOOPBACK_HOST } = options;
  const server = createServer({ releasesDirectory, basePath });
  const serverUrl = await server.listen({ host: LOOPBACK_HOST, port: 0 });
  const requests: LoggedRequest[] = [];
  let activeFaults: Faults = {};

  async function handleFaultsRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    if (request.method === 'PUT') {
      const result = faultsSchema.safeParse(await readJson(request).catch(() => null));
      if (result.error) return sendJson(response, 400, { error: z.prettifyError(result.error) });
      activeFaults = result.data;
    }
    sendJson(response, 200, activeFaults);
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method = 'GET', headers } = request;
    const url = (request.url ?? '/').replace(basePath, '');
    if (method === 'OPTIONS') return sendJson(response, 200, {});
    if (url === FAULTS_PATH) return handleFaultsRequest(request, response);

    const loggedRequest = { method, url, headers, sentBytes: 0 };
    requests.push(loggedRequest);

    const faults = selectFaults(request, activeFaults);
    if (faults.failConnection) response.destroy();
    if (faults.failConnection || faults.stallConnection) return;

    const {
      status,
      headers: responseHeaders,
      body,
    } = await createResponse(request, serverUrl, faults);
    response.writeHead(status, { ...responseHeaders, ...BROWSER_HEADERS, connection: 'close' });
    await sendBody(response, body, faults, sentBytes => {
      loggedRequest.sentBytes = sentBytes;
    });
  }

  const proxy = http.createServer((request, response) => {
    handleRequest(request, response).catch(error => response.destroy(error));
  });

  async function closeBackend(): Promise<void> {
    const proxyClosed = new Promise(resolve => proxy.close(resolve));
    proxy.closeAllConnections();
    server.server.closeAllConnections();
    await Promise.all([proxyClosed, server.close()]);
  }

  try {
    await once(proxy.listen(port, host), 'listening');
  } catch (error) {
    await closeBackend();
    throw error;
  }

  return {
    url: `http://${host}:${(proxy.address() as AddressInfo).port}${basePath}`,
    requests,
    setFaults: faults => {
      activeFaults = faultsSchema.parse(faults);
    },
    close: closeBackend,
  };
}
