import { flushErrorLog, logError } from '@app/log/errorLog';

/** Logs an uncaught error before React Native's own handler, which may end the app. */
export function logUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logError('uncaught', error);
    void flushErrorLog().then(() => handleError(error, isFatal));
  });
}
