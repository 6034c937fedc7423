import type { ReactNode } from 'react';

import { type ArchiveManifest, isNewerRelease } from '@forepeak/domain/release';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { useServices } from '@app/services/ServicesContext';
import { useAppSelector } from '@app/store/hooks';
import { formatDate } from '@app/text/format';

import { useCatalogueController } from '../CatalogueControllerContext';
import { type InstalledRelease, isDownloadRunning } from '../catalogueMeta';
import { useReportedTask } from '../hooks/useReportedTask';
import { selectCatalogueMeta, selectInstalledRelease, selectIsInstallingFile } from '../slice';
import { ActionRow } from './ActionRow';
import { FailureBanner } from './FailureBanner';

function describeRelease({ version, publishedAt }: InstalledRelease): string {
  return `version ${version} of ${formatDate(publishedAt)}`;
}

export function InstallFromFileGroup(): ReactNode {
  const { documentPicker } = useServices();
  const { installFile } = useCatalogueController();
  const { requestConfirmation } = useActionSheets();
  const showSnackbar = useSnackbar();
  const { failure, startTask } = useReportedTask();
  const installedRelease = useAppSelector(selectInstalledRelease);
  const isInstallingFile = useAppSelector(selectIsInstallingFile);
  const isDownloading = useAppSelector(state => isDownloadRunning(selectCatalogueMeta(state)));

  async function confirmInstall(manifest: ArchiveManifest): Promise<boolean> {
    if (!installedRelease || !isNewerRelease(installedRelease, manifest)) return true;
    return requestConfirmation({
      title: 'Install an older catalogue?',
      message: `This file is ${describeRelease(manifest)}. You have ${describeRelease(installedRelease)}.`,
      confirmLabel: 'Install older version',
    });
  }

  async function pickAndInstallFile(): Promise<void> {
    const pickedDocument = await documentPicker.pickDocument();
    const manifest = pickedDocument && (await installFile(pickedDocument, confirmInstall));
    if (manifest) showSnackbar({ text: `Catalogue ${manifest.version} installed` });
  }

  return (
    <>
      <FailureBanner failure={failure} />
      <ListGroup footer="Needs no internet. Choose the catalogue .zip from a USB stick or the ship’s PC.">
        <ActionRow
          tile={{ icon: 'usb-flash-drive', color: 'orange' }}
          title="Install from file"
          isBusy={isInstallingFile}
          isDisabled={isDownloading}
          onPress={() => startTask(pickAndInstallFile)}
        />
      </ListGroup>
    </>
  );
}
