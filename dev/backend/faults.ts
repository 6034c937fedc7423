import { z } from 'zod';

/** `GET` returns the active faults as JSON, and `PUT` replaces them. */
export const FAULTS_PATH = '/dev/faults';

export const faultsSchema = z
  .strictObject({
    /** Closes the connection without a response. */
    failConnection: z.boolean(),
    /** Closes the connection after this many body bytes of each response. */
    failAfterBytes: z.int().nonnegative(),
    /** Accepts the request and never sends the response headers. */
    stallConnection: z.boolean(),
    /** Sends this many body bytes of each response, and then nothing. */
    stallAfterBytes: z.int().nonnegative(),
    /** Responds with this status and an error page. */
    errorStatus: z.int().min(400).max(599),
    /** Responds with status 200 and the sign-in page of a captive portal. */
    loginPage: z.boolean(),
    /** Responds to a Range request with status 200 and the whole file. */
    ignoreRange: z.boolean(),
    /** Limits the speed of each response. */
    bytesPerSecond: z.int().positive(),
    /** Exempts `/catalogue/latest` from the faults above. */
    filesOnly: z.boolean(),
    /** Changes every `sha256` in the response of `/catalogue/latest`. */
    wrongChecksum: z.boolean(),
    /** Leaves only the five required fields in the response of `/catalogue/latest`. */
    requiredFieldsOnly: z.boolean(),
  })
  .partial();

/** A request is affected by the faults that are active when it arrives. */
export type Faults = z.infer<typeof faultsSchema>;
