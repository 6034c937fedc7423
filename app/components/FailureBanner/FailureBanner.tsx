import type { ReactNode } from 'react';

import { useErrorLogSharing } from '@app/hooks/useErrorLogSharing';
import { describeFailure } from '@app/transfer/failureMessages';
import { isNetworkFailure, type TransferFailure } from '@app/transfer/transferError';

import { Banner } from '../Banner/Banner';

export function FailureBanner({ failure }: { failure: TransferFailure | null }): ReactNode {
  const shareErrorLog = useErrorLogSharing();
  if (!failure) return null;
  // Settings cannot be reached until a catalogue is installed.
  const logAction = { label: 'Share error log', onPress: shareErrorLog };
  return (
    <Banner
      tone={isNetworkFailure(failure) ? 'warning' : 'danger'}
      {...describeFailure(failure)}
      action={failure.reason === 'unknown' ? logAction : undefined}
    />
  );
}
