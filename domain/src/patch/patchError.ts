/** The patch is malformed, or copies bytes that the base does not have. */
export class PatchError extends Error {
  override name = 'PatchError';
}
