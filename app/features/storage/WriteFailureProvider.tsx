import type { ReactNode } from 'react';

import { ScreenNoticeContext } from '@app/components/Screen/Screen';
import { useWriteRetry } from '@app/data/persistence/useWriteRetry';

import { WriteFailureBanner } from './components/WriteFailureBanner';

/** Retries failed storage writes, and reports them on every screen until they succeed. */
export function WriteFailureProvider({ children }: { children: ReactNode }): ReactNode {
  useWriteRetry();
  return <ScreenNoticeContext value={<WriteFailureBanner />}>{children}</ScreenNoticeContext>;
}
