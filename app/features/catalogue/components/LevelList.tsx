import type { ReactElement, ReactNode } from 'react';

import type { Illustrated } from '@forepeak/domain/catalogue/types';

import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { ListRow } from '@app/components/ListRow/ListRow';
import { RowThumbnail } from '@app/features/images/components/RowThumbnail';
import { useCachedImageKey } from '@app/features/images/hooks/useCachedImageKey';
import { joinDetails } from '@app/text/format';

interface LevelListProps<Level> {
  header: ReactElement;
  levels: Level[];
  listDetails: (level: Level) => string[];
  onOpen: (id: string) => void;
}

function LevelThumbnail({ imageKeys }: { imageKeys: string[] }): ReactNode {
  return <RowThumbnail imageKey={useCachedImageKey(imageKeys)} />;
}

/** Lists sections or subsections. If any has a cached image, all get a frame, so that names align. */
export function LevelList<Level extends Illustrated<{ id: string; name: string }>>({
  header,
  levels,
  listDetails,
  onOpen,
}: LevelListProps<Level>): ReactNode {
  const hasThumbnails = useCachedImageKey(levels.flatMap(level => level.imageKeys)) !== null;
  return (
    <GroupedList
      header={header}
      groups={[{ key: 'levels', rows: levels }]}
      getRowKey={level => level.id}
      renderRow={level => (
        <ListRow
          hasChevron
          leading={hasThumbnails && <LevelThumbnail imageKeys={level.imageKeys} />}
          title={level.name}
          subtitle={joinDetails(listDetails(level))}
          onPress={() => onOpen(level.id)}
        />
      )}
    />
  );
}
