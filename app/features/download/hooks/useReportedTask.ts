import { useState } from 'react';

import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import { getFailure, type TransferFailure } from '@app/transfer/transferError';

interface ReportedTask {
  isRunning: boolean;
  /** Why the last run failed. Null while a task runs. */
  failure: TransferFailure | null;
  clearFailure: () => void;
  startTask: (task: () => Promise<void>) => void;
}

/** Runs one task at a time, and keeps its failure for display. */
export function useReportedTask(): ReportedTask {
  const { isRunning, runTask } = useExclusiveTask();
  const [failure, setFailure] = useState<TransferFailure | null>(null);

  const clearFailure = (): void => setFailure(null);

  function startTask(task: () => Promise<void>): void {
    clearFailure();
    runTask(task).catch(error => setFailure(getFailure(error)));
  }

  return { isRunning, failure, clearFailure, startTask };
}
