import { z } from 'zod';

import { LoggableError } from '@app/log/describeError';

export const transferFailureSchema = z.object({
  /** A stored reason that this version lacks is read as `unknown`. */
  reason: z
    .enum([
      'noConnection',
      'stalled',
      'serverRefused',
      'checksumMismatch',
      'unusablePatch',
      'releaseChanged',
      'releaseWithdrawn',
      'insufficientSpace',
      'cacheFull',
      'unsupportedSchema',
      'invalidArchive',
      'corruptArchive',
      'oversizedArchive',
      'unknown',
    ])
    .catch('unknown'),
  /** For `insufficientSpace`: the bytes that the user must free. */
  shortfallBytes: z.number().optional(),
  /** For `serverRefused`: the HTTP status, if it was an error status. */
  status: z.number().optional(),
});

/** A failure as plain data, for the store and for `describeFailure`. */
export type TransferFailure = z.infer<typeof transferFailureSchema>;
export type FailureReason = TransferFailure['reason'];

export class TransferError extends LoggableError {
  readonly failure: TransferFailure;
  /** The body bytes that the failed request had received. */
  receivedBytes = 0;

  constructor(reason: FailureReason, message: string, details?: Omit<TransferFailure, 'reason'>) {
    super(message);
    this.name = 'TransferError';
    this.failure = { reason, ...details };
  }
}

export function getFailure(error: unknown): TransferFailure {
  return error instanceof TransferError ? error.failure : { reason: 'unknown' };
}

/** Returns whether the failure can end without any action by the user. */
export function isNetworkFailure({ reason }: TransferFailure): boolean {
  return reason === 'noConnection' || reason === 'stalled';
}
