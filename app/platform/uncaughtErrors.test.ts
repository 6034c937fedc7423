import { readFileSync } from 'node:fs';

import { openErrorLog } from '@app/log/errorLog';
import { createNodeFileSystem } from '@test/fakes/nodeFileSystem';
import { createTemporaryDirectory } from '@test/support/cleanup';

import { logUncaughtErrors } from './uncaughtErrors';

const ERROR = new TypeError('undefined is not a function');

function openEmptyLog() {
  const fileSystem = createNodeFileSystem(createTemporaryDirectory(), () => Infinity);
  openErrorLog(fileSystem);
  return fileSystem;
}

/** Resolves to the result of `defaultHandler`, which replaces React Native's handler. */
function reportFatalError(defaultHandler) {
  return new Promise(resolve => {
    ErrorUtils.setGlobalHandler((...parameters) => resolve(defaultHandler(...parameters)));
    logUncaughtErrors();
    ErrorUtils.getGlobalHandler()(ERROR, true);
  });
}

it('saves the error before the default handler runs', async () => {
  const { dataDirectory } = openEmptyLog();

  const logText = await reportFatalError(() =>
    readFileSync(`${dataDirectory}/error-log.txt`, 'utf8'),
  );

  expect(logText).toContain('uncaught TypeError: undefined is not a function');
});

it('calls the default handler although the log cannot be saved', async () => {
  jest.spyOn(openEmptyLog(), 'writeText').mockRejectedValue(new Error('ENOSPC'));
  const defaultHandler = jest.fn();

  await reportFatalError(defaultHandler);

  expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
});
