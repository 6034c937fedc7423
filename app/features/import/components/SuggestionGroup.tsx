import type { ReactNode } from 'react';

import type { ItemSummary } from '@forepeak/domain/catalogue/types';

import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { CommandRow } from '@app/components/ListRow/CommandRow';
import { LoadingState } from '@app/components/LoadingState/LoadingState';

import { useSuggestions } from '../hooks/useSuggestions';
import { ItemChoiceRow } from './ItemChoiceRow';

interface SuggestionGroupProps {
  description: string;
  onSelect: (item: ItemSummary) => void;
  onSearch: () => void;
}

export function SuggestionGroup({
  description,
  onSelect,
  onSearch,
}: SuggestionGroupProps): ReactNode {
  const items = useSuggestions(description);
  return (
    <ListGroup title={items?.length === 0 ? 'No close matches' : 'Close matches'}>
      {items ? (
        items.map(item => <ItemChoiceRow key={item.code} item={item} onSelect={onSelect} />)
      ) : (
        <LoadingState />
      )}
      <CommandRow icon="magnify" title="Search or type a code" onPress={onSearch} />
    </ListGroup>
  );
}
