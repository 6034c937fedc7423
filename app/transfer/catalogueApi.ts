import { nanoid } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  CATALOGUE_SCHEMA_VERSION,
  IMAGES_DIRECTORY_NAME,
  type Release,
  releaseSchema,
  type RemoteFile,
} from '@forepeak/domain/release';

import type { Services, TransferResponse } from '@app/services/types';

import { discardPath } from './files';
import { sendRequest } from './sendRequest';
import { TransferError } from './transferError';

const MAX_MANIFEST_BYTES = 1_000_000;
const MAX_IMAGE_BYTES = 50_000_000;

const CONTENT_RANGE_PATTERN = /^bytes (\d+)-\d+\/(\d+)$/i;

export type TransferServices = Pick<Services, 'config' | 'fileSystem' | 'fileTransfer'>;

interface RangeRequest {
  file: RemoteFile;
  startByte: number;
  destinationPath: string;
  signal: AbortSignal;
  /** The body is the file from `bodyStartByte` on, which is 0 if the server ignored the range. */
  onAccept(bodyStartByte: number): void;
  /** `bytesDone` counts from the start of the file. */
  onProgress(bytesDone: number): void;
}

/** A network failure rejects with a `TransferError`, and an abort with the signal's reason. */
export interface CatalogueApi {
  getLatestRelease(signal?: AbortSignal): Promise<Release>;
  /**
   * Requests the file from `startByte` to its end. Unless `onAccept` is called, `destinationPath`
   * may hold an error page. The body may be short even if it resolves.
   */
  downloadRange(request: RangeRequest): Promise<void>;
  /**
   * Resolves once the whole image is at `destinationPath`. After a rejection the file may hold
   * anything and may still grow, so pass a new temporary path each time, and move or remove it.
   */
  downloadImage(imageKey: string, destinationPath: string, signal?: AbortSignal): Promise<void>;
}

/** Call it before validating the rest of `manifest`, which another schema version may change. */
export function assertSupportedSchema(manifest: unknown): void {
  const { data } = z.object({ schemaVersion: z.number() }).safeParse(manifest);
  if (!data || data.schemaVersion === CATALOGUE_SCHEMA_VERSION) return;
  throw new TransferError(
    'unsupportedSchema',
    `expected schemaVersion ${CATALOGUE_SCHEMA_VERSION}, got ${data.schemaVersion}`,
  );
}

function parseRelease(text: string): Release {
  let manifest: unknown;
  try {
    manifest = JSON.parse(text);
  } catch (error) {
    throw new TransferError('noConnection', `the release manifest is not JSON: ${String(error)}`);
  }
  assertSupportedSchema(manifest);
  const { data: release, error } = releaseSchema.safeParse(manifest);
  if (error) throw new TransferError('serverRefused', `invalid release manifest: ${error.message}`);
  return release;
}

/** Returns the offset of the body in the file, or null if only the body's length can tell. */
function getBodyStartByte(
  { status, headers }: TransferResponse,
  { file, startByte }: RangeRequest,
): number | null {
  const { 'content-length': contentLength, 'content-range': contentRange = '' } = headers;
  if (status === 206) {
    const [, firstByte, totalBytes] = CONTENT_RANGE_PATTERN.exec(contentRange) ?? [];
    if (Number(firstByte) === startByte && Number(totalBytes) === file.sizeBytes) return startByte;
    throw new TransferError(
      'serverRefused',
      `expected a range from ${startByte} of ${file.sizeBytes} bytes, got "${contentRange}"`,
    );
  }
  if (contentLength === undefined) return null;
  if (Number(contentLength) === file.sizeBytes) return 0;
  throw new TransferError(
    'noConnection',
    `expected content-length ${file.sizeBytes} for ${file.url}, got ${contentLength}`,
  );
}

export function createCatalogueApi(services: TransferServices): CatalogueApi {
  const { config, fileSystem, fileTransfer } = services;
  const manifestUrl = `${config.catalogueUrl}/catalogue/latest`;

  return {
    async getLatestRelease(signal) {
      const destinationPath = `${fileSystem.cacheDirectory}/release-${nanoid()}.json`;
      try {
        await sendRequest(fileTransfer, {
          url: `${manifestUrl}?appVersion=${encodeURIComponent(config.appVersion)}`,
          destinationPath,
          maxBytes: MAX_MANIFEST_BYTES,
          signal,
        });
        // An empty body creates no file on iOS.
        const hasBody = Boolean(await fileSystem.getFileSize(destinationPath));
        return parseRelease(hasBody ? await fileSystem.readText(destinationPath) : '');
      } finally {
        await discardPath(fileSystem, destinationPath);
      }
    },

    async downloadRange(request) {
      const { file, startByte, destinationPath, signal, onAccept, onProgress } = request;
      let bodyStartByte: number | null = null;
      await sendRequest(fileTransfer, {
        url: new URL(file.url, manifestUrl).href,
        headers: { Range: `bytes=${startByte}-` },
        destinationPath,
        maxBytes: file.sizeBytes,
        signal,
        onResponse(response) {
          bodyStartByte = getBodyStartByte(response, request);
          if (bodyStartByte !== null) onAccept(bodyStartByte);
        },
        onProgress: receivedBytes => onProgress((bodyStartByte ?? 0) + receivedBytes),
      });
      if (bodyStartByte !== null) return;
      if ((await fileSystem.getFileSize(destinationPath)) === file.sizeBytes) onAccept(0);
    },

    async downloadImage(imageKey, destinationPath, signal) {
      let contentLength: string | undefined;
      await sendRequest(fileTransfer, {
        url: `${config.catalogueUrl}/${IMAGES_DIRECTORY_NAME}/${encodeURIComponent(imageKey)}`,
        destinationPath,
        maxBytes: MAX_IMAGE_BYTES,
        signal,
        onResponse({ headers }) {
          contentLength = headers['content-length'];
        },
      });
      const sizeBytes = await fileSystem.getFileSize(destinationPath);
      if (!sizeBytes || sizeBytes < Number(contentLength ?? 0)) {
        throw new TransferError(
          'noConnection',
          `expected ${contentLength} bytes for image ${imageKey}, got ${sizeBytes}`,
        );
      }
    },
  };
}
