import http, { type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { type Release, releaseSchema } from '@forepeak/domain/release';

import type { Faults } from './faults';
import type { ResponseBody } from './sendBody';

interface BackendResponse {
  status: number;
  headers: OutgoingHttpHeaders;
  body: ResponseBody;
}

const LOGIN_PAGE =
  '<!doctype html><title>Crew Wi-Fi</title><h1>Sign in to use the internet</h1>' +
  '<form><input name="voucher"><button>Sign in</button></form>';

export function isManifestRequest(request: IncomingMessage): boolean {
  return /\/catalogue\/latest(\?|$)/.test(request.url ?? '');
}

function createTextResponse(status: number, contentType: string, text: string): BackendResponse {
  const bytes = Buffer.from(text);
  const headers = { 'content-type': contentType, 'content-length': bytes.length };
  return { status, headers, body: [bytes] };
}

function forwardRequest(
  request: IncomingMessage,
  serverUrl: string,
  faults: Faults,
): Promise<IncomingMessage> {
  const { range, ...headersWithoutRange } = request.headers;
  const headers = faults.ignoreRange ? headersWithoutRange : request.headers;
  const options = { method: request.method, path: request.url, headers, agent: false };
  return new Promise((resolve, reject) => {
    request.pipe(http.request(serverUrl, options, resolve).on('error', reject));
  });
}

function serializeManifest(release: Release, faults: Faults): string {
  const { version, publishedAt, sizeBytes, sha256, url } = release;
  return JSON.stringify(
    faults.requiredFieldsOnly ? { version, publishedAt, sizeBytes, sha256, url } : release,
    (key, value) =>
      faults.wrongChecksum && key === 'sha256' ? [...value].reverse().join('') : value,
  );
}

/** Returns the response of the real server at `serverUrl`, or the substitute that `faults` specifies. */
export async function createResponse(
  request: IncomingMessage,
  serverUrl: string,
  faults: Faults,
): Promise<BackendResponse> {
  const { loginPage, errorStatus } = faults;
  if (loginPage) return createTextResponse(200, 'text/html', LOGIN_PAGE);
  if (errorStatus) {
    return createTextResponse(errorStatus, 'text/html', `<h1>Error ${errorStatus}</h1>`);
  }

  const response = await forwardRequest(request, serverUrl, faults);
  const status = response.statusCode ?? 502;
  const hasManifestFault = faults.wrongChecksum || faults.requiredFieldsOnly;
  if (hasManifestFault && isManifestRequest(request) && status === 200) {
    const release = releaseSchema.parse(await readJson(response));
    return createTextResponse(status, 'application/json', serializeManifest(release, faults));
  }
  return { status, headers: response.headers, body: response };
}
