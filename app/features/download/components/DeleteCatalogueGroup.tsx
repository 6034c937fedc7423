import type { ReactNode } from 'react';

import { ActionRow } from '@app/components/ActionRow/ActionRow';
import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { FailureBanner } from '@app/components/FailureBanner/FailureBanner';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { deleteCatalogue } from '@app/data/catalogue/thunks';
import { useReportedTask } from '@app/hooks/useReportedTask';
import { useAppDispatch } from '@app/store/hooks';

export function DeleteCatalogueGroup(): ReactNode {
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useActionSheets();
  const { failure, startTask } = useReportedTask('deleteCatalogue');

  async function confirmAndDeleteCatalogue(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete the catalogue?',
      message:
        'You cannot use Forepeak until a catalogue is installed again, from the internet or from a file. Your cart is kept.',
      confirmLabel: 'Delete catalogue',
    });
    if (isConfirmed) await dispatch(deleteCatalogue());
  }

  return (
    <>
      <FailureBanner failure={failure} />
      <ListGroup>
        <ActionRow
          isDestructive
          tile={{ icon: 'delete', color: 'red' }}
          title="Delete catalogue and re-download"
          onPress={() => startTask(confirmAndDeleteCatalogue)}
        />
      </ListGroup>
    </>
  );
}
