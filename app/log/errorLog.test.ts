import { readFileSync, writeFileSync } from 'node:fs';

import { createNodeFileSystem } from '@test/fakes/nodeFileSystem';
import { createTemporaryDirectory } from '@test/support/cleanup';

import { LoggableError } from './describeError';
import {
  catchAndLog,
  flushErrorLog,
  logError,
  MAX_LOG_LENGTH,
  openErrorLog,
  readErrorLog,
} from './errorLog';

function openEmptyLog() {
  const fileSystem = createNodeFileSystem(createTemporaryDirectory(), () => Infinity);
  openErrorLog(fileSystem);
  return { fileSystem, filePath: `${fileSystem.dataDirectory}/error-log.txt` };
}

function listOperationNames(logText: string) {
  return [...logText.matchAll(/^\S+Z (\w+) /gm)].map(([, operationName]) => operationName);
}

it('keeps its entries after a relaunch', async () => {
  const { fileSystem } = openEmptyLog();
  logError('first', new Error('failed'));
  await flushErrorLog();

  jest.resetModules();
  const relaunchedLog = await import('./errorLog');
  relaunchedLog.openErrorLog(fileSystem);
  relaunchedLog.logError('second', new Error('failed'));

  expect(listOperationNames(await relaunchedLog.readErrorLog())).toEqual(['first', 'second']);
});

it('removes the oldest entries whole when it exceeds MAX_LOG_LENGTH', async () => {
  const { filePath } = openEmptyLog();
  const operationNames = Array.from({ length: 300 }, (_, index) => `operation${index}`);

  for (const name of operationNames) {
    logError(name, new LoggableError('x'.repeat(300)));
    await flushErrorLog();
  }

  const logText = readFileSync(filePath, 'utf8');
  const keptNames = listOperationNames(logText);
  expect(logText.length).toBeLessThanOrEqual(MAX_LOG_LENGTH);
  expect(logText).toMatch(/^\d{4}-\S+Z operation/);
  expect(keptNames).toEqual(operationNames.slice(-keptNames.length));
});

it('records consecutive identical failures once', async () => {
  openEmptyLog();
  const error = new Error('failed');

  logError('write', error);
  logError('write', error);

  expect(listOperationNames(await readErrorLog())).toEqual(['write']);
});

it('saves the entry of a failed write with the next entry', async () => {
  const { fileSystem, filePath } = openEmptyLog();
  jest.spyOn(fileSystem, 'writeText').mockRejectedValueOnce(new Error('ENOSPC'));
  logError('first', new Error('failed'));
  await readErrorLog();

  logError('second', new Error('failed'));
  await flushErrorLog();

  expect(listOperationNames(readFileSync(filePath, 'utf8'))).toEqual([
    'first',
    'saveErrorLog',
    'second',
  ]);
});

it('replaces a file that is not valid UTF-8', async () => {
  const { filePath } = openEmptyLog();
  writeFileSync(filePath, Buffer.from('…').subarray(0, 2));

  logError('first', new Error('failed'));

  expect(listOperationNames(await readErrorLog())).toEqual(['readErrorLog', 'first']);
});

it('logs the rejection of an optional operation, and resolves to undefined', async () => {
  openEmptyLog();

  const result = await catchAndLog('optional', Promise.reject(new Error('failed')));

  expect(result).toBeUndefined();
  expect(listOperationNames(await readErrorLog())).toEqual(['optional']);
});
