import type { ReactNode } from 'react';

import { ActionRow } from '@app/components/ActionRow/ActionRow';
import { IconTile } from '@app/components/IconTile/IconTile';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { Screen } from '@app/components/Screen/Screen';
import { ScreenScrollView } from '@app/components/Screen/ScreenScrollView';
import { selectSettings } from '@app/data/preferences/settings';
import { BackupGroup } from '@app/features/backup/components/BackupGroup';
import { BackgroundDownloadBar } from '@app/features/download/components/BackgroundDownloadBar';
import { CatalogueSettings } from '@app/features/download/components/CatalogueSettings';
import { DeleteCatalogueGroup } from '@app/features/download/components/DeleteCatalogueGroup';
import { ExportLayoutGroup } from '@app/features/export/components/ExportLayoutGroup';
import { OfflineImagesRow } from '@app/features/images/components/OfflineImagesRow';
import { useErrorLogSharing } from '@app/hooks/useErrorLogSharing';
import type { TabScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services/ServicesContext';
import { useAppSelector } from '@app/store/hooks';
import { joinDetails } from '@app/text/format';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const { appVersion } = useServices().config;
  const { defaultVesselName, defaultImoNumber } = useAppSelector(selectSettings);
  const shareErrorLog = useErrorLogSharing();
  const vesselText = joinDetails([
    defaultVesselName,
    defaultImoNumber && `IMO ${defaultImoNumber}`,
  ]);

  return (
    <Screen title="Settings" hasLargeTitle>
      <ScreenScrollView>
        <ListGroup>
          <ListRow
            hasChevron
            leading={<IconTile icon="ferry" color="navy" />}
            title="Default vessel"
            subtitle={vesselText || 'Not set'}
            onPress={() => navigation.navigate('VesselEditor')}
          />
          <OfflineImagesRow onPress={() => navigation.navigate('OfflineImages')} />
        </ListGroup>
        <ExportLayoutGroup />
        <BackupGroup />
        <CatalogueSettings />
        <ListGroup
          title="About"
          footer="Forepeak has no accounts and collects nothing. Your requisitions stay on this device until you share them."
        >
          <ListRow
            leading={<IconTile icon="information" color="gray" />}
            title="App version"
            detail={appVersion}
          />
          <ActionRow
            tile={{ icon: 'text-box-outline', color: 'brown' }}
            title="Share error log"
            subtitle="It holds no requisition text"
            onPress={shareErrorLog}
          />
        </ListGroup>
        <DeleteCatalogueGroup />
      </ScreenScrollView>
      <BackgroundDownloadBar />
    </Screen>
  );
}
