import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';

import { DEPARTMENT_LABELS } from '@forepeak/domain/requisition/schema';

import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { selectHeader } from '@app/data/requisitions/selectors';
import type { TabNavigation } from '@app/navigation/types';
import { useAppSelector } from '@app/store/hooks';

import { describeOptionalFields } from '../messages';

export function HeaderSummary(): ReactNode {
  const navigation = useNavigation<TabNavigation>();
  const header = useAppSelector(selectHeader);
  const openEditor = (): void => navigation.navigate('HeaderEditor');
  const moreDetails = describeOptionalFields(header);

  return (
    <ListGroup
      title="Requisition"
      hasLargeTitle
      action={{
        label: 'Edit',
        accessibilityLabel: 'Edit requisition details',
        onPress: openEditor,
      }}
    >
      <ListRow title="Vessel" detail={header.vesselName || 'Not set'} onPress={openEditor} />
      <ListRow title="Reference" detail={header.reference || 'Not set'} onPress={openEditor} />
      <ListRow
        title="Department"
        detail={DEPARTMENT_LABELS[header.department]}
        onPress={openEditor}
      />
      <ListRow
        title="Note"
        subtitle={header.note}
        detail={header.note ? undefined : 'None'}
        onPress={openEditor}
      />
      {moreDetails !== '' && (
        <ListRow title="More details" subtitle={moreDetails} onPress={openEditor} />
      )}
    </ListGroup>
  );
}
