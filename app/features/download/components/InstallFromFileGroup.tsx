import type { ReactNode } from 'react';

import { ActionRow } from '@app/components/ActionRow/ActionRow';
import { FailureBanner } from '@app/components/FailureBanner/FailureBanner';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { selectFileInstall } from '@app/data/catalogue/slice';
import { selectCatalogueDownload } from '@app/data/downloads/slice';
import { useReportedTask } from '@app/hooks/useReportedTask';
import { useServices } from '@app/services/ServicesContext';
import { useAppSelector } from '@app/store/hooks';
import { isDownloadRunning } from '@app/transfer/downloadStatus';

import { describeInstallStep } from '../downloadText';
import { useFileInstall } from '../hooks/useFileInstall';

export function InstallFromFileGroup(): ReactNode {
  const { documentPicker } = useServices();
  const installDocument = useFileInstall();
  const { failure, startTask } = useReportedTask('installFile');
  const fileInstall = useAppSelector(selectFileInstall);
  const isDownloading = useAppSelector(state => isDownloadRunning(selectCatalogueDownload(state)));

  async function pickAndInstallFile(): Promise<void> {
    const pickedDocument = await documentPicker.pickDocument();
    if (pickedDocument) await installDocument(pickedDocument);
  }

  return (
    <>
      <FailureBanner failure={failure} />
      <ListGroup footer="Needs no internet. Choose the catalogue .zip from a USB stick, the ship’s PC or another phone.">
        <ActionRow
          tile={{ icon: 'usb-flash-drive', color: 'orange' }}
          title="Install from file"
          subtitle={fileInstall ? describeInstallStep(fileInstall.imagePercent) : undefined}
          isBusy={fileInstall !== null}
          isDisabled={isDownloading}
          onPress={() => startTask(pickAndInstallFile)}
        />
      </ListGroup>
    </>
  );
}
