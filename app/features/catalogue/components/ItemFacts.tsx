import type { ReactNode } from 'react';

import type { Item } from '@forepeak/domain/catalogue/types';

import { AppText } from '@app/components/AppText/AppText';
import { Icon } from '@app/components/Icon/Icon';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { useServices } from '@app/services/ServicesContext';

export function ItemFacts({ item }: { item: Item }): ReactNode {
  const { clipboard } = useServices();
  const showSnackbar = useSnackbar();

  function copyCode(): void {
    clipboard.writeText(item.code);
    showSnackbar({ text: `Code ${item.code} copied` });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title="IMPA code"
          detail={item.code}
          aria-label={`Copy code ${item.code}`}
          trailing={<Icon name="content-copy" size={20} color="primary" />}
          onPress={copyCode}
        />
        <ListRow title="Unit" detail={item.unit} />
      </ListGroup>
      {item.description !== '' && (
        <ListGroup title="Description">
          <RowFrame>
            <AppText selectable>{item.description}</AppText>
          </RowFrame>
        </ListGroup>
      )}
    </>
  );
}
