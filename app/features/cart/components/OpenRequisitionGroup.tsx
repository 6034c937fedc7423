import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';

import { formatCount } from '@forepeak/domain/counts';
import { STATUS_LABELS } from '@forepeak/domain/requisition/deliveries';

import { IconTile } from '@app/components/IconTile/IconTile';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { selectCartSummary } from '@app/data/requisitions/selectors';
import { createOpenTabAction } from '@app/navigation/tabRoutes';
import { useAppSelector } from '@app/store/hooks';
import { joinDetails } from '@app/text/format';
import { getRequisitionName } from '@app/text/requisitionName';

import { DEPARTMENT_TILES } from '../departments';

/** Offers to continue the cart, unless it is empty or has been received. */
export function OpenRequisitionGroup(): ReactNode {
  const navigation = useNavigation();
  const { header, lineCount, status } = useAppSelector(selectCartSummary);
  if (lineCount === 0 || status === 'received') return null;
  return (
    <ListGroup>
      <ListRow
        hasChevron
        leading={<IconTile {...DEPARTMENT_TILES[header.department]} />}
        title={`Continue ${getRequisitionName(header)}`}
        subtitle={joinDetails([formatCount(lineCount, 'line'), STATUS_LABELS[status]])}
        onPress={() => navigation.dispatch(createOpenTabAction('CartTab'))}
      />
    </ListGroup>
  );
}
