import type { ReactNode } from 'react';

import { Button } from '@app/components/Button/Button';
import { Screen } from '@app/components/Screen/Screen';
import { ScreenScrollView } from '@app/components/Screen/ScreenScrollView';
import { useAppSelector } from '@app/store/hooks';

import { useCatalogueController } from '../CatalogueControllerContext';
import { isDownloadRunning } from '../catalogueMeta';
import { DownloadStatus } from '../components/DownloadStatus';
import { InstallFromFileGroup } from '../components/InstallFromFileGroup';
import { Introduction } from '../components/Introduction';
import { SizesGroup } from '../components/SizesGroup';
import { getStartLabel } from '../downloadText';
import { selectCatalogueMeta, selectCatalogueProblem, selectIsInstallingFile } from '../slice';

/** Cancel is not here, so that the second tap of a double tap cannot land on it. */
function DownloadButtons(): ReactNode {
  const { loadCatalogue, startDownload } = useCatalogueController();
  const meta = useAppSelector(selectCatalogueMeta);
  const isInstallingFile = useAppSelector(selectIsInstallingFile);
  const isUnreadable = useAppSelector(selectCatalogueProblem) === 'unreadable';
  const isBusy = isDownloadRunning(meta) || isInstallingFile;

  return (
    <>
      {isUnreadable && <Button label="Try again" isDisabled={isBusy} onPress={loadCatalogue} />}
      <Button
        label={getStartLabel(meta, 'Download')}
        icon={meta.state === 'failed' ? 'refresh' : 'download'}
        variant={isUnreadable ? 'tonal' : 'filled'}
        isLoading={isDownloadRunning(meta)}
        isDisabled={isBusy}
        onPress={startDownload}
      />
    </>
  );
}

export function DownloadScreen(): ReactNode {
  return (
    <Screen title="Forepeak" footer={<DownloadButtons />}>
      <ScreenScrollView>
        <Introduction />
        <DownloadStatus />
        <SizesGroup />
        <InstallFromFileGroup />
      </ScreenScrollView>
    </Screen>
  );
}
