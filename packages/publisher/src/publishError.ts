/** An input error whose message tells the user what to correct. */
export class PublishError extends Error {
  override name = 'PublishError';
}
