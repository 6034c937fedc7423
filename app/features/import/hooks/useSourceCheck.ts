import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { createSavedChoices, type TablePreview } from '@forepeak/domain/check/columnChoice';
import { checkRequisition } from '@forepeak/domain/check/report';
import { TableError } from '@forepeak/domain/table/tableError';

import { useCatalogueDb } from '@app/data/catalogue/hooks';
import { saveColumnChoices, selectColumnChoices } from '@app/data/preferences/columnChoices';
import { useTapGuard } from '@app/hooks/useTapGuard';
import { logError } from '@app/log/errorLog';
import type { RootNavigation } from '@app/navigation/types';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { describeFailure } from '@app/transfer/failureMessages';
import { getFailure } from '@app/transfer/transferError';

import type { OpenedSource } from '../readSource';
import { startReview } from '../slice';

/** Resolves to null if there is nothing to check yet. */
type SourceOpener = () => Promise<OpenedSource | null>;

interface SourceCheck {
  isChecking: boolean;
  errorMessage: string | null;
  /**
   * Checks a source against the catalogue and opens its report, or else asks for its columns.
   * `tables` is the user's answer.
   */
  checkSource: (openSource: SourceOpener, tables?: TablePreview[]) => void;
}

export function useSourceCheck(): SourceCheck {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const catalogueDb = useCatalogueDb();
  const savedChoices = useAppSelector(selectColumnChoices);
  const { isRunning, guardTap } = useTapGuard();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function openReport(source: OpenedSource, tables?: TablePreview[]): Promise<void> {
    const result = source.readRequisition({ tables, savedChoices });
    const report =
      result.status === 'read' ? await checkRequisition(result.source, catalogueDb) : undefined;
    // The user may have gone back while a large file was read.
    if (!navigation.isFocused()) return;

    if (result.status === 'needsColumns') {
      if (tables) throw new TableError(result.reason);
      dispatch(startReview({ source }));
      navigation.navigate('ImportColumns', { reason: result.reason });
      return;
    }
    dispatch(startReview({ source, tableChoices: tables, report }));
    if (tables) {
      dispatch(saveColumnChoices(createSavedChoices(tables)));
      // Without a report below it, "Choose columns" is replaced by one.
      navigation.popTo('ImportReport');
    } else {
      navigation.navigate('ImportReport');
    }
  }

  async function runCheck(openSource: SourceOpener, tables?: TablePreview[]): Promise<void> {
    setErrorMessage(null);
    try {
      const source = await openSource();
      if (source) await openReport(source, tables);
    } catch (error) {
      logError('checkSource', error);
      setErrorMessage(
        error instanceof TableError ? error.message : describeFailure(getFailure(error)).message,
      );
    }
  }

  return {
    isChecking: isRunning,
    errorMessage,
    checkSource: (openSource, tables) => guardTap(() => runCheck(openSource, tables)),
  };
}
