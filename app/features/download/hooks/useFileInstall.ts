import { formatCount, formatInteger } from '@forepeak/domain/counts';
import { isNewerRelease } from '@forepeak/domain/release';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import {
  type InstallConfirmation,
  type InstalledFile,
  installFile,
} from '@app/data/archives/installFile';
import type { InstalledRelease } from '@app/data/catalogue/catalogueMeta';
import type { PickedDocument } from '@app/services/types';
import { useAppDispatch } from '@app/store/hooks';
import { formatDate } from '@app/text/format';

/** Rejects on failure. Without `confirmInstall`, it asks only before installing an older version. */
type DocumentInstaller = (
  pickedDocument: PickedDocument,
  confirmInstall?: InstallConfirmation,
) => Promise<void>;

function describeRelease({ version, publishedAt }: InstalledRelease): string {
  return `version ${version} of ${formatDate(publishedAt)}`;
}

function describeInstalledFile({
  version,
  includedImageCount,
  savedImageCount,
}: InstalledFile): string {
  const text = `Catalogue ${version} installed`;
  if (includedImageCount === 0) return text;
  const includedText = formatCount(includedImageCount, 'image');
  return savedImageCount === includedImageCount
    ? `${text} with ${includedText}`
    : `${text} with ${formatInteger(savedImageCount)} of its ${includedText}`;
}

/** Returns the function that installs a document from any source, and reports its success. */
export function useFileInstall(): DocumentInstaller {
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useActionSheets();
  const showSnackbar = useSnackbar();

  const confirmIfOlder: InstallConfirmation = async (manifest, installedRelease) => {
    if (!installedRelease || !isNewerRelease(installedRelease, manifest)) return true;
    return requestConfirmation({
      title: 'Install an older catalogue?',
      message: `This file is ${describeRelease(manifest)}. You have ${describeRelease(installedRelease)}.`,
      confirmLabel: 'Install older version',
    });
  };

  return async (pickedDocument, confirmInstall = confirmIfOlder) => {
    const installedFile = await dispatch(installFile(pickedDocument, confirmInstall));
    if (installedFile) showSnackbar({ text: describeInstalledFile(installedFile) });
  };
}
