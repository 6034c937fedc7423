import { useCallback, useEffect, useState } from 'react';

import { logError } from '@app/log/errorLog';

export interface AsyncResult<Data> {
  /** Keeps the previous result while a new one loads. Undefined before the first, or on failure. */
  data: Data | undefined;
  hasFailed: boolean;
  reloadData: () => void;
}

/** Calls the memoised `loadData` whenever it changes. A late result never replaces a newer one. */
export function useAsyncResult<Data>(loadData: () => Promise<Data>): AsyncResult<Data> {
  const [result, setResult] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadData().then(
      data => isCurrent && setResult({ data, hasFailed: false }),
      (error: unknown) => {
        logError('loadData', error);
        if (isCurrent) setResult({ hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadData, reloadCount]);

  const reloadData = useCallback(() => setReloadCount(count => count + 1), []);
  return { data: result.data, hasFailed: result.hasFailed, reloadData };
}
