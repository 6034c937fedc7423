import { formatInteger } from '@forepeak/domain/counts';
import { MAX_DATABASE_BYTES } from '@forepeak/domain/release';

import { BYTES_PER_MEGABYTE } from '@app/text/format';

import type { TransferFailure } from './transferError';

interface FailureText {
  title: string;
  /** Says what to do next. */
  message: string;
}

function formatWholeMegabytes(sizeBytes: number): string {
  return `${formatInteger(Math.ceil(sizeBytes / BYTES_PER_MEGABYTE))} MB`;
}

export function describeFailure(failure: TransferFailure): FailureText {
  const { reason, shortfallBytes = 0, status } = failure;
  switch (reason) {
    case 'noConnection':
      return {
        title: 'No connection',
        message: 'Check that you are online. The ship’s Wi-Fi may need a sign-in in your browser.',
      };
    case 'stalled':
      return {
        title: 'Connection stalled',
        message: 'No data is arriving. The link to shore may be down for a while.',
      };
    case 'serverRefused':
      return {
        title: 'Server refused',
        message: `The server did not send the file${status ? ` (error ${status})` : ''}. Try again later. If it happens again, tell your office.`,
      };
    case 'checksumMismatch':
      return {
        title: 'Checksum mismatch',
        message: 'The download was damaged, so it was deleted. Retry downloads it from the start.',
      };
    case 'unusablePatch':
      return {
        title: 'The small update did not work',
        message: 'Your catalogue is unchanged. You can download the whole catalogue instead.',
      };
    case 'releaseChanged':
      return {
        title: 'The update has changed',
        message: 'Nothing was installed. Look at the new version and size before you download it.',
      };
    case 'releaseWithdrawn':
      return {
        title: 'The update was withdrawn',
        message: 'Your office no longer offers it. Go on using the installed catalogue.',
      };
    case 'insufficientSpace':
      return {
        title: 'Not enough space',
        message: `Free ${formatWholeMegabytes(shortfallBytes)} to continue`,
      };
    case 'cacheFull':
      return {
        title: 'The images do not fit',
        message: 'They exceed the space that Forepeak keeps for images. Choose fewer categories.',
      };
    case 'unsupportedSchema':
      return {
        title: 'Update the app first',
        message: 'This version of Forepeak cannot read that catalogue. Update the app, then retry.',
      };
    case 'invalidArchive':
      return {
        title: 'Not a catalogue file',
        message: 'Choose the Forepeak catalogue .zip from your office. Do not unzip it first.',
      };
    case 'corruptArchive':
      return {
        title: 'The file is damaged',
        message: 'It may have been only partly copied. Copy the file to this device again.',
      };
    case 'oversizedArchive':
      return {
        title: 'The file is too large',
        message: `A catalogue file is at most ${formatWholeMegabytes(MAX_DATABASE_BYTES)}. Check that you chose the right file.`,
      };
    case 'unknown':
      return {
        title: 'Something went wrong',
        message: 'Try again. If it happens again, send the error log to your office.',
      };
  }
}
