import { type ReactNode, useEffect, useState } from 'react';

import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { CommandRow } from '@app/components/ListRow/CommandRow';
import { ListRow } from '@app/components/ListRow/ListRow';
import { useDiscardGuard } from '@app/components/ModalForm/useDiscardGuard';
import { Screen } from '@app/components/Screen/Screen';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { useAppSelector } from '@app/store/hooks';

import { GroupFilters } from '../components/GroupFilters';
import { ImportButton } from '../components/ImportButton';
import { OmittedLineRow } from '../components/OmittedLineRow';
import { ReportLineRow } from '../components/ReportLineRow';
import { ReportSummary } from '../components/ReportSummary';
import { useLineCommands } from '../hooks/useLineCommands';
import type { ReportRow } from '../reportGroups';
import { selectHasChanges, selectReport, selectReportGroups } from '../selectors';

export function ImportReportScreen(): ReactNode {
  const [selectedKey, setSelectedKey] = useState<string>();
  const showSnackbar = useSnackbar();
  const commands = useLineCommands();
  const { lines } = useAppSelector(selectReport);
  const groups = useAppSelector(selectReportGroups);
  const releaseGuard = useDiscardGuard(useAppSelector(selectHasChanges));

  // Undo must not outlive the report that it would change.
  useEffect(
    () => () => showSnackbar(message => (message?.action ? null : message)),
    [showSnackbar],
  );

  const selectedGroup = groups.find(group => group.key === selectedKey);
  // Fixing the last line of the selected group ends the filter.
  if (selectedKey && !selectedGroup) setSelectedKey(undefined);

  const keepAllAction = {
    label: 'Keep without codes',
    accessibilityLabel: 'Keep all as non-catalogue items',
    onPress: () => commands.keepWithoutCode(lines.filter(line => line.status === 'unknownCode')),
  };
  const visibleGroups = (selectedGroup ? [selectedGroup] : groups).map(
    ({ tone, status, ...group }) => ({
      ...group,
      hasLargeTitle: true,
      action: status === 'unknownCode' ? keepAllAction : undefined,
    }),
  );

  function renderRow(row: ReportRow): ReactNode {
    switch (row.kind) {
      case 'line':
        return <ReportLineRow line={row.line} commands={commands} />;
      case 'omittedLine':
        return <OmittedLineRow line={row.line} onRestore={commands.restoreLine} />;
      case 'note':
        return <ListRow title={row.text} subtitle={row.location} />;
    }
  }

  return (
    <Screen title="Check and import" footer={<ImportButton onImported={releaseGuard} />}>
      <GroupedList
        header={
          <>
            <ReportSummary />
            <GroupFilters groups={groups} selectedKey={selectedKey} onSelect={setSelectedKey} />
          </>
        }
        groups={visibleGroups}
        getRowKey={row => String(row.id)}
        renderRow={renderRow}
        footer={
          selectedGroup && (
            <ListGroup>
              <CommandRow
                icon="filter-variant-remove"
                title="Show all rows"
                onPress={() => setSelectedKey(undefined)}
              />
            </ListGroup>
          )
        }
      />
    </Screen>
  );
}
