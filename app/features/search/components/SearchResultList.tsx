import { memo, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { foldMatches } from '@forepeak/domain/catalogue/families';
import { getItemKey } from '@forepeak/domain/requisition/history';

import { GroupedList, type RowGroup } from '@app/components/GroupedList/GroupedList';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { CommandRow } from '@app/components/ListRow/CommandRow';
import { ItemRow } from '@app/features/catalogue/components/ItemRow';
import type { TabNavigation } from '@app/navigation/types';
import { PAGE_MARGIN } from '@app/theme/metrics';

import type { SearchResults } from '../queries';
import { createResultGroups } from '../resultGroups';
import { createSizeRows, type ResultRow } from '../sizeRows';
import { PastLineRow } from './PastLineRow';
import { ResultSummary } from './ResultSummary';
import { SizesRow } from './SizesRow';

/** What the user has opened in one list of results. */
interface Expansion {
  showsCloseMatches: boolean;
  toggledCodes: string[];
}

const INITIAL_EXPANSION: Expansion = { showsCloseMatches: false, toggledCodes: [] };

function getRowKey(row: ResultRow): string {
  if ('pastLine' in row) return getItemKey(row.pastLine);
  return 'item' in row ? row.item.code : `sizes:${row.sizes[0].code}`;
}

/** Memoised, so that typing does not render the previous results again. */
export const SearchResultList = memo(function SearchResultList({
  results,
}: {
  results: SearchResults;
}): ReactNode {
  const navigation = useNavigation<TabNavigation>();
  const { request, matches, pastLines, terms } = results;
  const foldedMatches = useMemo(() => foldMatches(matches), [matches]);
  const [expansion, setExpansion] = useState({ ...INITIAL_EXPANSION, request });
  if (expansion.request !== request) setExpansion({ ...INITIAL_EXPANSION, request });
  const { showsCloseMatches, toggledCodes } = expansion;

  const groups = createResultGroups(results, showsCloseMatches ? 'first' : 'hidden').map(group => {
    const foldedRows = foldedMatches
      .filter(([match]) => match.kind === group.key)
      .flatMap(sizes => createSizeRows(sizes, results, toggledCodes));
    return foldedRows.length > 0 ? { ...group, rows: foldedRows } : group;
  });

  const pastLineGroup = {
    key: 'pastLines',
    title: 'Ordered before, without a code',
    rows: pastLines.map(pastLine => ({ pastLine, terms })),
  };

  function toggleSizes(code: string): void {
    setExpansion({
      ...expansion,
      toggledCodes: toggledCodes.includes(code)
        ? toggledCodes.filter(toggledCode => toggledCode !== code)
        : [...toggledCodes, code],
    });
  }

  function renderRow(row: ResultRow): ReactNode {
    if ('pastLine' in row) return <PastLineRow {...row} />;
    if ('sizes' in row) return <SizesRow {...row} onPress={() => toggleSizes(row.sizes[0].code)} />;
    return (
      <View style={row.differingText !== undefined && styles.size}>
        <ItemRow {...row} />
      </View>
    );
  }

  return (
    <GroupedList
      header={
        <ResultSummary
          results={results}
          showsCloseMatches={showsCloseMatches}
          onToggleCloseMatches={() =>
            setExpansion({ ...expansion, showsCloseMatches: !showsCloseMatches })
          }
        />
      }
      groups={groups.flatMap<RowGroup<ResultRow>>(group =>
        group.key === 'best' ? [group, pastLineGroup] : group,
      )}
      getRowKey={getRowKey}
      renderRow={renderRow}
      footer={
        <ListGroup>
          <CommandRow
            icon="playlist-plus"
            title="Add non-catalogue item"
            onPress={() =>
              navigation.navigate('LineEditor', { text: { nameSnapshot: request.query } })
            }
          />
        </ListGroup>
      }
      scrollResetKey={`${request.categoryId}:${request.query}`}
    />
  );
});

const styles = StyleSheet.create({
  size: { paddingLeft: PAGE_MARGIN },
});
