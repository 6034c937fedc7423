import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import {
  assertBackupSize,
  type Backup,
  BackupError,
  type BackupErrorReason,
  MAX_BACKUP_BYTES,
  parseBackup,
} from '@forepeak/domain/backup/backupFile';
import type { RestorePlan } from '@forepeak/domain/backup/restorePlan';

import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/ButtonRow/ButtonRow';
import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { FailureBanner } from '@app/components/FailureBanner/FailureBanner';
import { FieldError } from '@app/components/FieldError/FieldError';
import { Screen } from '@app/components/Screen/Screen';
import { ScreenScrollView } from '@app/components/Screen/ScreenScrollView';
import { useCloseScreen } from '@app/components/Screen/useCloseScreen';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { selectCatalogueStatus } from '@app/data/catalogue/slice';
import { useReportedTask } from '@app/hooks/useReportedTask';
import { logError } from '@app/log/errorLog';
import type { RootScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services/ServicesContext';
import type { PickedDocument } from '@app/services/types';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { BYTES_PER_MEGABYTE } from '@app/text/format';
import { createCachedDocument, readPickedFile } from '@app/transfer/files';

import { RestorePreview } from '../components/RestorePreview';
import { previewRestore, restoreBackup } from '../thunks';

const REJECTION_TEXTS: Record<BackupErrorReason, { title: string; advice: string }> = {
  notABackup: {
    title: 'This is not a Forepeak backup',
    advice: 'Choose the .json file that “Save everything” made.',
  },
  newerFormat: {
    title: 'This backup is from a newer Forepeak',
    advice: 'Update the app, then choose the file again.',
  },
  corrupt: {
    title: 'This backup is damaged',
    advice: 'Copy it to this phone again, or save a new one.',
  },
  tooLarge: {
    title: 'This file is too large',
    advice: `A backup is at most ${MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE} MB. Check that you chose the right file.`,
  },
};

function hasAdditions({
  newRequisitions,
  copies,
  favouriteCodes,
  settings,
  setsStandardLayout,
}: RestorePlan): boolean {
  return (
    newRequisitions.length + copies.length + favouriteCodes.length > 0 ||
    settings !== null ||
    setsStandardLayout
  );
}

export function RestoreScreen({ route }: RootScreenProps<'Restore'>): ReactNode {
  const dispatch = useAppDispatch();
  const { documentPicker, fileSystem } = useServices();
  const closeScreen = useCloseScreen();
  const showSnackbar = useSnackbar();
  const hasCatalogue = useAppSelector(selectCatalogueStatus) === 'open';
  const reading = useReportedTask('readBackup');
  const restoring = useReportedTask('restoreBackup');
  const [preview, setPreview] = useState<{ backup: Backup; plan: RestorePlan } | null>(null);
  const [rejection, setRejection] = useState<BackupErrorReason | null>(null);
  const canRestore = preview !== null && hasAdditions(preview.plan);

  async function previewDocument(pickedDocument: PickedDocument | null): Promise<void> {
    if (!pickedDocument) return;
    setPreview(null);
    setRejection(null);
    restoring.clearFailure();
    try {
      const backup = parseBackup(
        await readPickedFile(fileSystem, pickedDocument, assertBackupSize, path =>
          fileSystem.readText(path),
        ),
      );
      setPreview({ backup, plan: await dispatch(previewRestore(backup)) });
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      logError('parseBackup', error.cause ?? error);
      setRejection(error.reason);
    }
  }

  const routeFile = route.params?.file;
  const startPreview = useEffectEvent((pickedDocument: PickedDocument) =>
    reading.startTask(() => previewDocument(pickedDocument)),
  );
  useEffect(() => {
    if (routeFile) startPreview(createCachedDocument(routeFile));
  }, [routeFile]);

  async function restoreAndClose(backup: Backup): Promise<void> {
    await dispatch(restoreBackup(backup));
    showSnackbar({
      text: `Restored. ${hasCatalogue ? 'Open Requisitions from the Cart.' : 'Now install the catalogue.'}`,
    });
    closeScreen();
  }

  const footer = (
    <>
      <FieldError
        message={
          restoring.failure &&
          'The restore did not finish, and nothing was lost. Try again to add the rest.'
        }
      />
      <ButtonRow>
        <Button
          variant={canRestore ? 'tonal' : 'filled'}
          label="Choose file"
          isDisabled={restoring.isRunning}
          isLoading={reading.isRunning}
          onPress={() =>
            reading.startTask(() => documentPicker.pickDocument().then(previewDocument))
          }
        />
        {canRestore && (
          <Button
            label="Restore"
            isLoading={restoring.isRunning}
            onPress={() => restoring.startTask(() => restoreAndClose(preview.backup))}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen title="Restore" footer={footer}>
      {preview ? (
        <RestorePreview
          createdAt={preview.backup.createdAt}
          plan={preview.plan}
          hasAdditions={canRestore}
        />
      ) : (
        <ScreenScrollView>
          <FailureBanner failure={reading.failure} />
          {rejection && (
            <Banner
              tone="danger"
              title={REJECTION_TEXTS[rejection].title}
              message={`Nothing was changed. ${REJECTION_TEXTS[rejection].advice}`}
            />
          )}
          <EmptyState
            icon="backup-restore"
            title="Choose a backup"
            message="Use the file from “Save everything” on this or another phone. You see what it adds before anything is saved."
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
