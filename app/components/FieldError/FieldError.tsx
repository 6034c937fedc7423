import type { ReactNode } from 'react';

import { AppText } from '@app/components/AppText/AppText';
import { useAnnouncement } from '@app/hooks/useAnnouncement';

export function FieldError({ message }: { message?: string | null }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="subhead" color="danger">
      {message}
    </AppText>
  );
}
