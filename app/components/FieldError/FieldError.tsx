import type { ReactNode } from 'react';

import { AppText } from '@app/components/AppText/AppText';

export function FieldError({ message }: { message?: string | null }): ReactNode {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="subhead" color="danger">
      {message}
    </AppText>
  );
}
