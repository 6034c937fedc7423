import type { ReactNode } from 'react';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { ListGroup } from '@app/components/ListGroup/ListGroup';

import { useCatalogueController } from '../CatalogueControllerContext';
import { useReportedTask } from '../hooks/useReportedTask';
import { ActionRow } from './ActionRow';
import { FailureBanner } from './FailureBanner';

export function DeleteCatalogueGroup(): ReactNode {
  const { deleteCatalogue } = useCatalogueController();
  const { requestConfirmation } = useActionSheets();
  const { failure, startTask } = useReportedTask();

  async function confirmAndDeleteCatalogue(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete the catalogue?',
      message:
        'You cannot use Forepeak until a catalogue is installed again, from the internet or from a file. Your cart is kept.',
      confirmLabel: 'Delete catalogue',
    });
    if (isConfirmed) await deleteCatalogue();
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
