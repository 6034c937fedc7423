import type { ReactNode } from 'react';

import { GroupCard } from './GroupCard';
import { GroupFooter } from './GroupFooter';
import { GroupHeader, type GroupHeaderProps } from './GroupHeader';

interface ListGroupProps extends GroupHeaderProps {
  footer?: string;
  children: ReactNode;
}

/** An inset group of a few rows. Long lists use `GroupedList`. */
export function ListGroup({ footer, children, ...headerProps }: ListGroupProps): ReactNode {
  return (
    <>
      <GroupHeader {...headerProps} />
      <GroupCard>{children}</GroupCard>
      <GroupFooter text={footer} />
    </>
  );
}
