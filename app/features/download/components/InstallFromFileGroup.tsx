import type { ReactNode } from 'react';

import { type ArchiveManifest, isNewerRelease } from '@forepeak/domain/release';

import { ActionRow } from '@app/components/ActionRow/ActionRow';
import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { FailureBanner } from '@app/components/FailureBanner/FailureBanner';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import type { InstalledRelease } from '@app/data/catalogue/catalogueMeta';
import { selectInstalledRelease, selectIsInstallingFile } from '@app/data/catalogue/slice';
import { installFile } from '@app/data/catalogue/thunks';
import { selectCatalogueDownload } from '@app/data/downloads/slice';
import { useReportedTask } from '@app/hooks/useReportedTask';
import { useServices } from '@app/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { formatDate } from '@app/text/format';
import { isDownloadRunning } from '@app/transfer/downloadStatus';

function describeRelease({ version, publishedAt }: InstalledRelease): string {
  return `version ${version} of ${formatDate(publishedAt)}`;
}

export function InstallFromFileGroup(): ReactNode {
  const { documentPicker } = useServices();
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useActionSheets();
  const showSnackbar = useSnackbar();
  const { failure, startTask } = useReportedTask('installFile');
  const installedRelease = useAppSelector(selectInstalledRelease);
  const isInstallingFile = useAppSelector(selectIsInstallingFile);
  const isDownloading = useAppSelector(state => isDownloadRunning(selectCatalogueDownload(state)));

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
    const manifest =
      pickedDocument && (await dispatch(installFile(pickedDocument, confirmInstall)));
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
