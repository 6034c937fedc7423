import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { type ArchiveManifest, isNewerRelease } from '@forepeak/domain/release';

import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/ButtonRow/ButtonRow';
import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { FailureBanner } from '@app/components/FailureBanner/FailureBanner';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { LoadingState } from '@app/components/LoadingState/LoadingState';
import { Screen } from '@app/components/Screen/Screen';
import { ScreenScrollView } from '@app/components/Screen/ScreenScrollView';
import { useCloseScreen } from '@app/components/Screen/useCloseScreen';
import type { InstallConfirmation } from '@app/data/archives/installFile';
import type { InstalledRelease } from '@app/data/catalogue/catalogueMeta';
import { selectFileInstall, selectInstalledRelease } from '@app/data/catalogue/slice';
import { useReportedTask } from '@app/hooks/useReportedTask';
import type { RootScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/store/hooks';
import { formatDate, joinDetails } from '@app/text/format';
import { createCachedDocument } from '@app/transfer/files';

import { describeInstallStep } from '../downloadText';
import { useFileInstall } from '../hooks/useFileInstall';

interface InstallQuestion {
  manifest: ArchiveManifest;
  resolveAnswer: (isConfirmed: boolean) => void;
}

function ReleaseRow({ title, release }: { title: string; release: InstalledRelease }): ReactNode {
  return (
    <ListRow
      title={title}
      detail={joinDetails([release.version, formatDate(release.publishedAt)])}
    />
  );
}

/** Verifies a catalogue file that another app has opened, and installs it only on request. */
export function InstallFileScreen({
  navigation,
  route,
}: RootScreenProps<'InstallFile'>): ReactNode {
  const closeScreen = useCloseScreen();
  const installDocument = useFileInstall();
  const { failure, startTask } = useReportedTask('installFile');
  const installedRelease = useAppSelector(selectInstalledRelease);
  const imagePercent = useAppSelector(selectFileInstall)?.imagePercent ?? null;
  const [question, setQuestion] = useState<InstallQuestion | null>(null);

  const confirmInstall: InstallConfirmation = async manifest =>
    navigation.isFocused() &&
    new Promise<boolean>(resolveAnswer => setQuestion({ manifest, resolveAnswer })).finally(() =>
      setQuestion(null),
    );

  const startInstall = useEffectEvent(() =>
    startTask(() =>
      installDocument(createCachedDocument(route.params.file), confirmInstall).then(closeScreen),
    ),
  );
  useEffect(() => startInstall(), []);
  // Leaving the screen answers No.
  useEffect(() => () => question?.resolveAnswer(false), [question]);

  const footer = (
    <ButtonRow>
      <Button variant="tonal" label={failure ? 'Close' : 'Cancel'} onPress={closeScreen} />
      {question && <Button label="Install" onPress={() => question.resolveAnswer(true)} />}
    </ButtonRow>
  );

  return (
    <Screen title="Catalogue file" footer={(question || failure) && footer}>
      <ScreenScrollView>
        <FailureBanner failure={failure} />
        {!failure && (
          <EmptyState
            icon="book-arrow-down-outline"
            title={question ? 'Install this catalogue?' : describeInstallStep(imagePercent)}
            message="Install only a file from your office or crew. Your requisitions are kept."
          />
        )}
        {!failure && !question && <LoadingState />}
        {question && (
          <>
            {installedRelease && isNewerRelease(installedRelease, question.manifest) && (
              <Banner tone="warning" title="This file is older than your catalogue" />
            )}
            <ListGroup>
              <ReleaseRow title="This file" release={question.manifest} />
              {installedRelease && <ReleaseRow title="Installed" release={installedRelease} />}
            </ListGroup>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
