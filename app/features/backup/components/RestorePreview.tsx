import type { ReactNode } from 'react';

import type { RestorePlan } from '@forepeak/domain/backup/restorePlan';
import { formatCount } from '@forepeak/domain/counts';
import { summarizeRequisition } from '@forepeak/domain/requisition/summary';

import { Banner } from '@app/components/Banner/Banner';
import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { RequisitionRow } from '@app/features/cart/components/RequisitionRow';
import { formatDateTime } from '@app/text/format';

interface RestorePreviewProps {
  createdAt: string;
  plan: RestorePlan;
  hasAdditions: boolean;
}

export function RestorePreview({ createdAt, plan, hasAdditions }: RestorePreviewProps): ReactNode {
  const { newRequisitions, copies, presentCount, favouriteCodes, settings } = plan;
  const header = (
    <>
      {!hasAdditions && <Banner tone="success" title="Everything in this file is already here" />}
      <ListGroup
        title={`Saved ${formatDateTime(createdAt)}`}
        footer="Nothing on this phone is replaced or deleted."
      >
        <ListRow
          title="Requisitions to add"
          detail={String(newRequisitions.length + copies.length)}
        />
        {presentCount > 0 && (
          <ListRow title="Already here" detail={formatCount(presentCount, 'requisition')} />
        )}
        <ListRow title="Favourites to add" detail={String(favouriteCodes.length)} />
        <ListRow
          title="Default vessel"
          detail={
            settings
              ? settings.defaultVesselName || `IMO ${settings.defaultImoNumber}`
              : 'Not changed'
          }
        />
        {plan.setsStandardLayout && <ListRow title="Export to Excel" detail="Standard layout" />}
      </ListGroup>
    </>
  );

  return (
    <GroupedList
      header={header}
      groups={[
        {
          key: 'copies',
          title: 'Different on this phone',
          subtitle: 'Yours is kept, and this version is added as a copy.',
          rows: copies,
        },
        { key: 'new', title: 'New', rows: newRequisitions },
      ]}
      getRowKey={requisition => requisition.id}
      renderRow={requisition => <RequisitionRow requisition={summarizeRequisition(requisition)} />}
    />
  );
}
