/** An error whose message never holds users' text, so that the log keeps all of it. */
export class LoggableError extends Error {}

const MAX_MESSAGE_LENGTH = 300;
const MAX_FRAME_COUNT = 6;
/** Requires a source position, because a line of a quoted note can also start with "at". */
const STACK_FRAME = /^ {4}at .{1,240}\.(?:\w*bundle|[jt]sx?)\b.*:\d+:\d+\)?$/gm;

/** The terms of JavaScript, SQLite, file and zip errors. */
const TECHNICAL_WORDS = new Set(
  `a access activity array call callable cannot closed constructor convert corrupt database defined
  denied device directory disk does end error exceeded exist exists expected failed file found full
  function input invalid is iterable json left length locked malformed maximum memory module no not
  null object of on only open out parse permission properties property range read reading received
  size space stack string such syntax timeout to token unable undefined unexpected unknown
  unsupported value write zip eacces ebusy eexist eio eisdir emfile enoent enospc enotdir eperm
  erofs eunspecified`.split(/\s+/),
);

/** A library's message can quote a cell, a query or a file name, so only known terms are kept. */
function redactMessage(message: string): string {
  return (message.match(/[\p{L}\d]+/gu) ?? [])
    .map(word => (TECHNICAL_WORDS.has(word.toLowerCase()) ? word : '…'))
    .filter((word, index, words) => word !== words[index - 1])
    .join(' ');
}

/** Returns the type, message and first stack frames of `error`, without any requisition text. */
export function describeError(error: unknown): string {
  const { name = 'Error', message = String(error), stack = '' }: Partial<Error> = Object(error);
  const shortMessage = String(message).slice(0, MAX_MESSAGE_LENGTH);
  const summary = error instanceof LoggableError ? shortMessage : redactMessage(shortMessage);
  const frames = String(stack).replace(message, '').match(STACK_FRAME) ?? [];
  return [`${name}: ${summary}`, ...frames.slice(0, MAX_FRAME_COUNT)].join('\n');
}
