import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Runs `task` unless one is running, so that a double tap has the effect of one tap. */
  runTask: (task: () => Promise<void>) => Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // The second tap can arrive before the state update has rendered.
  const isRunningRef = useRef(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
