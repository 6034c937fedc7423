import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@app/components/Banner/Banner';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { useThemeColors } from '@app/theme/colors';

import type { LineMatches } from '../hooks/useLineMatches';

/** Says why lines without an item have no matches yet. */
export function MatchStatus({
  isSearching,
  hasFailed,
  retrySearch,
}: Omit<LineMatches, 'matches'>): ReactNode {
  const colors = useThemeColors();
  if (hasFailed) {
    return (
      <Banner
        tone="warning"
        title="The search for matches failed"
        action={{ label: 'Try again', onPress: retrySearch }}
      />
    );
  }
  if (!isSearching) return null;
  return (
    <ListGroup>
      <ListRow
        title="Searching for matches…"
        leading={<ActivityIndicator aria-hidden color={colors.primary} />}
      />
    </ListGroup>
  );
}
