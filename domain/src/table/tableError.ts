/** A file or pasted text that cannot be read. The message is for users: it names the cause and the fix. */
export class TableError extends Error {
  override readonly name = 'TableError';
}
