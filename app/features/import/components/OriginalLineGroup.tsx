import type { ReactNode } from 'react';

import type { CheckedLine } from '@forepeak/domain/check/types';

import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { useQuantityFormatter } from '@app/features/cart/hooks/useQuantityFormatter';
import { useAppSelector } from '@app/store/hooks';
import { joinDetails } from '@app/text/format';

import { selectFileName } from '../selectors';
import { LineSummary } from './LineSummary';

/** A line as the source has it, without the catalogue's name and unit. */
export function OriginalLineGroup({ line }: { line: CheckedLine }): ReactNode {
  const formatQuantity = useQuantityFormatter();
  const fileName = useAppSelector(selectFileName);
  const { remainingOnBoard, unit, maker, partNumber, remark } = line;
  const detailsText = joinDetails([
    remainingOnBoard !== null && `On board: ${formatQuantity(remainingOnBoard, unit)}`,
    maker,
    partNumber && `P/N ${partNumber}`,
    remark,
  ]);

  return (
    <ListGroup title={fileName === null ? 'In the list' : 'In the file'}>
      <RowFrame>
        <LineSummary line={{ ...line, item: null }} subtitle={detailsText} />
      </RowFrame>
    </ListGroup>
  );
}
