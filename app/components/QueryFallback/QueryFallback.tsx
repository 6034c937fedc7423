import type { ReactNode } from 'react';

import { Button } from '@app/components/Button/Button';
import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { LoadingState } from '@app/components/LoadingState/LoadingState';
import type { AsyncResult } from '@app/hooks/useAsyncResult';

/** What a screen shows while its catalogue query has no data: loading, failed or not found. */
export function QueryFallback({ query }: { query: AsyncResult<unknown> }): ReactNode {
  if (query.hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="The catalogue could not be read"
        message="If this happens again, restart Forepeak."
      >
        <Button variant="tonal" label="Try again" onPress={query.reloadData} />
      </EmptyState>
    );
  }
  if (query.data === null) {
    return (
      <EmptyState
        icon="book-remove-outline"
        title="Not in current catalogue"
        message="A catalogue update has moved or removed it. Go back, or search for it by name."
      />
    );
  }
  return <LoadingState />;
}
