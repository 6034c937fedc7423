import type { ReactNode } from 'react';

import { Banner } from '@app/components/Banner/Banner';
import { describeFailure } from '@app/transfer/failureMessages';
import { isNetworkFailure, type TransferFailure } from '@app/transfer/transferError';

export function FailureBanner({ failure }: { failure: TransferFailure | null }): ReactNode {
  if (!failure) return null;
  return (
    <Banner tone={isNetworkFailure(failure) ? 'warning' : 'danger'} {...describeFailure(failure)} />
  );
}
