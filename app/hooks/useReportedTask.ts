import { useState } from 'react';

import { logError } from '@app/log/errorLog';
import { getFailure, type TransferFailure } from '@app/transfer/transferError';

import { useTapGuard } from './useTapGuard';

interface ReportedTask {
  isRunning: boolean;
  /** Why the last run failed, for a `FailureBanner`. Null while a task runs. */
  failure: TransferFailure | null;
  clearFailure: () => void;
  startTask: (task: () => Promise<unknown>) => void;
}

/** Runs one task at a time. A failure is logged under `operationName`, and kept for display. */
export function useReportedTask(operationName: string): ReportedTask {
  const { isRunning, guardTap } = useTapGuard();
  const [failure, setFailure] = useState<TransferFailure | null>(null);

  const clearFailure = (): void => setFailure(null);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    clearFailure();
    try {
      await task();
    } catch (error) {
      logError(operationName, error);
      setFailure(getFailure(error));
    }
  }

  return { isRunning, failure, clearFailure, startTask: task => guardTap(() => runTask(task)) };
}
