import type { ReactNode } from 'react';

import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { Screen } from '@app/components/Screen/Screen';
import { ScreenScrollView } from '@app/components/Screen/ScreenScrollView';
import { selectCatalogueStatus, selectIsInstallingFile } from '@app/data/catalogue/slice';
import { loadCatalogue, startCatalogueDownload } from '@app/data/catalogue/thunks';
import { selectCatalogueDownload } from '@app/data/downloads/slice';
import type { RootScreenProps } from '@app/navigation/types';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { isDownloadRunning } from '@app/transfer/downloadStatus';

import { CatalogueProgress } from '../components/CatalogueProgress';
import { InstallFromFileGroup } from '../components/InstallFromFileGroup';
import { Introduction } from '../components/Introduction';
import { SizesGroup } from '../components/SizesGroup';
import { selectStartLabel } from '../downloadText';

/** Cancel is not here, so that the second tap of a double tap cannot land on it. */
function DownloadButtons(): ReactNode {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectCatalogueDownload);
  const startLabel = useAppSelector(state => selectStartLabel(state, 'Download'));
  const isInstallingFile = useAppSelector(selectIsInstallingFile);
  const isUnreadable = useAppSelector(selectCatalogueStatus) === 'unreadable';
  const isBusy = isDownloadRunning(status) || isInstallingFile;

  return (
    <>
      {isUnreadable && (
        <Button label="Try again" isDisabled={isBusy} onPress={() => dispatch(loadCatalogue())} />
      )}
      <Button
        label={startLabel}
        icon={status.state === 'failed' ? 'refresh' : 'download'}
        variant={isUnreadable ? 'tonal' : 'filled'}
        isLoading={isDownloadRunning(status)}
        isDisabled={isBusy}
        onPress={() => dispatch(startCatalogueDownload())}
      />
    </>
  );
}

export function DownloadScreen({ route }: RootScreenProps<'Download'>): ReactNode {
  return (
    <Screen title="Forepeak" footer={<DownloadButtons />}>
      <ScreenScrollView>
        {route.params?.hasPendingList && (
          <Banner
            tone="primary"
            title="Your list needs the catalogue"
            message="It is checked as soon as the catalogue is installed."
          />
        )}
        <Introduction />
        <CatalogueProgress />
        <SizesGroup />
        <InstallFromFileGroup />
      </ScreenScrollView>
    </Screen>
  );
}
