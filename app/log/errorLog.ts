import pLimit, { type LimitFunction } from 'p-limit';

import type { FileSystem } from '@app/services/types';

import { describeError } from './describeError';

export const MAX_LOG_LENGTH = 50_000;
const ENTRY_SEPARATOR = '\n\n';

interface LogFile {
  fileSystem: FileSystem;
  filePath: string;
  runInOrder: LimitFunction;
}

let logFile: LogFile | undefined;
/** The entries that are not in the file yet. They stay here for as long as writes fail. */
let unsavedText = '';
let lastDescription = '';

/** Removes the oldest entries that exceed `MAX_LOG_LENGTH`. */
function trimLog(text: string): string {
  if (text.length <= MAX_LOG_LENGTH) return text;
  const separatorIndex = text.indexOf(ENTRY_SEPARATOR, text.length - MAX_LOG_LENGTH);
  return text.slice(separatorIndex + ENTRY_SEPARATOR.length);
}

/** A kill during a write can leave invalid UTF-8, which must not block every later entry. */
async function readLog({ fileSystem, filePath }: LogFile): Promise<string> {
  try {
    return (await fileSystem.getFileSize(filePath)) ? await fileSystem.readText(filePath) : '';
  } catch (error) {
    return formatEntry(`readErrorLog ${describeError(error)}`);
  }
}

async function saveEntries(file: LogFile): Promise<void> {
  const newText = unsavedText;
  if (newText === '') return;
  unsavedText = '';
  try {
    await file.fileSystem.writeText(file.filePath, trimLog((await readLog(file)) + newText));
  } catch (error) {
    unsavedText = trimLog(
      newText + formatEntry(`saveErrorLog ${describeError(error)}`) + unsavedText,
    );
  }
}

function formatEntry(description: string): string {
  return `${new Date().toISOString()} ${description}${ENTRY_SEPARATOR}`;
}

/** Sets where the log is kept. Earlier entries are saved with the next one. */
export function openErrorLog(fileSystem: FileSystem): void {
  const filePath = `${fileSystem.dataDirectory}/error-log.txt`;
  logFile = { fileSystem, filePath, runInOrder: pLimit(1) };
  lastDescription = '';
}

/** Resolves once the entries so far are saved or have failed to save. */
export async function flushErrorLog(): Promise<void> {
  await logFile?.runInOrder(saveEntries, logFile);
}

/** Records a failure of `operationName`, unless it repeats the previous entry. */
export function logError(operationName: string, error: unknown): void {
  const description = `${operationName} ${describeError(error)}`;
  if (description === lastDescription) return;
  lastDescription = description;
  unsavedText = trimLog(unsavedText + formatEntry(description));
  void flushErrorLog();
}

/** For an optional operation. Resolves to undefined after a failure. */
export async function catchAndLog<Result>(
  operationName: string,
  operation: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    logError(operationName, error);
    return undefined;
  }
}

/** Returns every entry, oldest first. */
export async function readErrorLog(): Promise<string> {
  const savedText = await logFile?.runInOrder(readLog, logFile);
  return (savedText ?? '') + unsavedText;
}
