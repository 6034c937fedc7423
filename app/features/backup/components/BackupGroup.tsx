import { type ReactNode, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { BackupError } from '@forepeak/domain/backup/backupFile';
import { formatCount } from '@forepeak/domain/counts';

import { ActionRow } from '@app/components/ActionRow/ActionRow';
import { Banner } from '@app/components/Banner/Banner';
import { FailureBanner } from '@app/components/FailureBanner/FailureBanner';
import { IconTile } from '@app/components/IconTile/IconTile';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { useReportedTask } from '@app/hooks/useReportedTask';
import type { TabNavigation } from '@app/navigation/types';
import { useAppDispatch } from '@app/store/hooks';

import { shareBackup } from '../thunks';

export function BackupGroup(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<TabNavigation>();
  const { isRunning, failure, startTask } = useReportedTask('shareBackup');
  const [warning, setWarning] = useState<{ title: string; message: string } | null>(null);

  async function saveEverything(): Promise<void> {
    setWarning(null);
    try {
      const unreadableCount = await dispatch(shareBackup());
      if (unreadableCount === 0) return;
      setWarning({
        title: `${formatCount(unreadableCount, 'requisition')} could not be read`,
        message: 'The file holds everything else.',
      });
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      setWarning({
        title: 'There is too much for one file',
        message: 'Delete requisitions that you no longer need, then try again.',
      });
    }
  }

  return (
    <>
      <ListGroup
        title="Backup and handover"
        footer="One file holds your requisitions, receipts, favourites and settings. Keep it off this phone, or give it to your relief."
      >
        <ActionRow
          tile={{ icon: 'content-save', color: 'green' }}
          title="Save everything"
          isBusy={isRunning}
          onPress={() => startTask(saveEverything)}
        />
        <ListRow
          hasChevron
          leading={<IconTile icon="backup-restore" color="indigo" />}
          title="Restore"
          onPress={() => navigation.navigate('Restore')}
        />
      </ListGroup>
      <FailureBanner failure={failure} />
      {warning && <Banner tone="warning" {...warning} />}
    </>
  );
}
