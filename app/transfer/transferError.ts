import { z } from 'zod';

export const transferFailureSchema = z.object({
  reason: z.enum([
    'noConnection',
    'stalled',
    'serverRefused',
    'checksumMismatch',
    'insufficientSpace',
    'storageFailure',
    'unsupportedSchema',
    'invalidArchive',
    'damagedArchive',
    'oversizedArchive',
  ]),
  /** For `insufficientSpace`: the bytes that the user must free. */
  shortfallBytes: z.number().optional(),
  /** For `serverRefused`: the HTTP status, if it was an error status. */
  status: z.number().optional(),
});

/** A failure as plain data, for the store and for `describeFailure`. */
export type TransferFailure = z.infer<typeof transferFailureSchema>;
export type FailureReason = TransferFailure['reason'];

export class TransferError extends Error {
  readonly failure: TransferFailure;
  /** The body bytes that the failed request had received. */
  receivedBytes = 0;

  constructor(reason: FailureReason, message: string, details?: Omit<TransferFailure, 'reason'>) {
    super(message);
    this.name = 'TransferError';
    this.failure = { reason, ...details };
  }
}

/** `CatalogueApi` gives every network error a reason, so any other error is the device's. */
export function getFailure(error: unknown): TransferFailure {
  return error instanceof TransferError ? error.failure : { reason: 'storageFailure' };
}

/** Returns whether the failure can end without any action by the user. */
export function isNetworkFailure({ reason }: TransferFailure): boolean {
  return reason === 'noConnection' || reason === 'stalled';
}
