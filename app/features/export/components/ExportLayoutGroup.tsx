import type { ReactNode } from 'react';

import type { CatalogueDb } from '@forepeak/domain/catalogue/types';

import { Icon } from '@app/components/Icon/Icon';
import { IconTile } from '@app/components/IconTile/IconTile';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { selectSettings, updateSettings } from '@app/data/preferences/settings';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

async function loadFormName(catalogueDb: CatalogueDb): Promise<string | undefined> {
  return (await catalogueDb.getCompanyForm())?.fileName;
}

/** Shown only if the catalogue has a company form. */
export function ExportLayoutGroup(): ReactNode {
  const dispatch = useAppDispatch();
  const { prefersStandardLayout } = useAppSelector(selectSettings);
  const formName = useCatalogueQuery(loadFormName, undefined).data;
  if (!formName) return null;

  const layouts = [
    { isStandard: false, title: 'Company form', subtitle: formName, icon: 'file-certificate' },
    {
      isStandard: true,
      title: 'Standard layout',
      subtitle: 'Forepeak’s own sheet',
      icon: 'file-table',
    },
  ] as const;
  return (
    <ListGroup title="Export to Excel">
      {layouts.map(({ isStandard, title, subtitle, icon }) => (
        <ListRow
          key={title}
          role="radio"
          aria-checked={isStandard === prefersStandardLayout}
          leading={<IconTile icon={icon} color="green" />}
          title={title}
          subtitle={subtitle}
          trailing={isStandard === prefersStandardLayout && <Icon name="check" color="primary" />}
          onPress={() => dispatch(updateSettings({ prefersStandardLayout: isStandard }))}
        />
      ))}
    </ListGroup>
  );
}
