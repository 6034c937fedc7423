import type { ReactNode } from 'react';

import { IconTile } from '@app/components/IconTile/IconTile';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { selectInstalledRelease } from '@app/data/catalogue/slice';
import { useAppSelector } from '@app/store/hooks';
import { formatBytes, formatDate } from '@app/text/format';

import { InstallFromFileGroup } from './InstallFromFileGroup';
import { SendCatalogueGroup } from './SendCatalogueGroup';
import { UpdateGroup } from './UpdateGroup';

/** The catalogue's groups on the Settings screen. */
export function CatalogueSettings(): ReactNode {
  const release = useAppSelector(selectInstalledRelease);
  if (!release) return null;

  return (
    <>
      <UpdateGroup />
      <ListGroup title="Installed catalogue">
        <ListRow
          leading={<IconTile icon="book-open-variant" color="blue" />}
          title="Version"
          detail={release.version}
        />
        <ListRow
          leading={<IconTile icon="calendar" color="indigo" />}
          title="Published"
          detail={formatDate(release.publishedAt)}
        />
        <ListRow
          leading={<IconTile icon="database" color="gray" />}
          title="Size"
          detail={formatBytes(release.sizeBytes)}
        />
      </ListGroup>
      <InstallFromFileGroup />
      <SendCatalogueGroup />
    </>
  );
}
