import type { ReactNode } from 'react';

import { ActionRow } from '@app/components/ActionRow/ActionRow';
import { FailureBanner } from '@app/components/FailureBanner/FailureBanner';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { sendCatalogue } from '@app/data/archives/sendCatalogue';
import { selectIsInstallingFile } from '@app/data/catalogue/slice';
import { useReportedTask } from '@app/hooks/useReportedTask';
import { useServices } from '@app/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

export function SendCatalogueGroup(): ReactNode {
  const { WakeLock } = useServices();
  const dispatch = useAppDispatch();
  const { isRunning, failure, startTask } = useReportedTask('sendCatalogue');
  const isInstallingFile = useAppSelector(selectIsInstallingFile);

  return (
    <>
      {isRunning && <WakeLock />}
      <FailureBanner failure={failure} />
      <ListGroup footer="Sends one file with your saved images and none of your requisitions. On the other phone, save it and tap Install from file.">
        <ActionRow
          tile={{ icon: 'share-variant', color: 'indigo' }}
          title="Send catalogue to another phone"
          subtitle={isRunning ? 'Preparing the file' : undefined}
          isBusy={isRunning}
          isDisabled={isInstallingFile}
          onPress={() => startTask(() => dispatch(sendCatalogue()))}
        />
      </ListGroup>
    </>
  );
}
