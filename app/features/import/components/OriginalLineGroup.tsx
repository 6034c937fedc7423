import type { ReactNode } from 'react';

import type { CheckedLine } from '@forepeak/domain/check/types';

import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { describeLineDetails } from '@app/features/cart/messages';
import { useQuantityFormatter } from '@app/hooks/useQuantityFormatter';
import { useAppSelector } from '@app/store/hooks';

import { selectFileName } from '../selectors';
import { LineSummary } from './LineSummary';

/** A line as the source has it, without the catalogue's name and unit. */
export function OriginalLineGroup({ line }: { line: CheckedLine }): ReactNode {
  const formatWithUnit = useQuantityFormatter();
  const fileName = useAppSelector(selectFileName);
  const detailsText = describeLineDetails(line, stock => formatWithUnit(stock, line.unit));

  return (
    <ListGroup title={fileName === null ? 'In the list' : 'In the file'}>
      <RowFrame>
        <LineSummary line={{ ...line, item: null }} subtitle={detailsText} />
      </RowFrame>
    </ListGroup>
  );
}
