import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { listLikelyAnswers } from '@forepeak/domain/check/lineAnswers';

import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { CommandRow } from '@app/components/ListRow/CommandRow';
import { ListRow } from '@app/components/ListRow/ListRow';
import { useDiscardGuard } from '@app/components/ModalForm/useDiscardGuard';
import { Screen } from '@app/components/Screen/Screen';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import type { RootScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/store/hooks';

import { GroupFilters } from '../components/GroupFilters';
import { MatchStatus } from '../components/MatchStatus';
import { ReportFooter } from '../components/ReportFooter';
import { ReportLineRow } from '../components/ReportLineRow';
import { ReportSummary } from '../components/ReportSummary';
import { SkippedLineRow } from '../components/SkippedLineRow';
import { useLineCommands } from '../hooks/useLineCommands';
import { useLineMatches } from '../hooks/useLineMatches';
import { shortenText } from '../messages';
import { createReportGroups, type ReportRow } from '../reportGroups';
import { selectDraft, selectHasChanges, selectReport } from '../selectors';

export function ImportReportScreen({ navigation }: RootScreenProps<'ImportReport'>): ReactNode {
  const [selectedKey, setSelectedKey] = useState<string>();
  const showSnackbar = useSnackbar();
  const commands = useLineCommands();
  const report = useAppSelector(selectReport);
  const draft = useAppSelector(selectDraft);
  const { matches, ...matchStatus } = useLineMatches(report.lines);
  const groups = useMemo(
    () => createReportGroups(report, draft, matches),
    [report, draft, matches],
  );
  const releaseGuard = useDiscardGuard(useAppSelector(selectHasChanges));

  // Undo must not outlive the report that it would change.
  useEffect(
    () => () => showSnackbar(message => (message?.action ? null : message)),
    [showSnackbar],
  );

  const selectedGroup = groups.find(group => group.key === selectedKey);
  // Fixing the last line of the selected group ends the filter.
  if (selectedKey && !selectedGroup) setSelectedKey(undefined);

  const visibleGroups = (selectedGroup ? [selectedGroup] : groups).map(
    ({ tone, bulkFix, ...group }) => ({
      ...group,
      hasLargeTitle: true,
      action: bulkFix && {
        label: bulkFix.label,
        accessibilityLabel: bulkFix.accessibilityLabel,
        isEmphasized: tone === 'primary',
        onPress: () => commands.applyBulkFix(bulkFix),
      },
    }),
  );

  function openColumns(): void {
    showSnackbar(null);
    navigation.navigate('ImportColumns');
  }

  function renderRow(row: ReportRow): ReactNode {
    switch (row.kind) {
      case 'line':
        return (
          <ReportLineRow
            line={row.line}
            answers={listLikelyAnswers(row.line, matches)}
            onAnswer={fix => commands.chooseFix(row.line, fix)}
            onPress={() => commands.openLine(row.line)}
          />
        );
      case 'possibleLine':
        return (
          <SkippedLineRow
            line={row.line}
            onRestore={commands.restoreLine}
            onOmit={commands.omitLine}
          />
        );
      case 'omittedLine':
        return <SkippedLineRow line={row.line} onRestore={commands.restoreLine} />;
      case 'note':
        return <ListRow title={shortenText(row.text)} subtitle={row.location} />;
    }
  }

  return (
    <Screen
      title="Check and import"
      footer={<ReportFooter matches={matches} onImported={releaseGuard} />}
    >
      <GroupedList
        header={
          <>
            <ReportSummary onChooseColumns={openColumns} />
            <GroupFilters groups={groups} selectedKey={selectedKey} onSelect={setSelectedKey} />
            <MatchStatus {...matchStatus} />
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
