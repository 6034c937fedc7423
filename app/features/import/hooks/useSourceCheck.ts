import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { checkRequisition } from '@forepeak/domain/check/report';
import type { SourceRequisition } from '@forepeak/domain/check/types';
import { TableError } from '@forepeak/domain/table/tableError';

import { useCatalogueDb } from '@app/data/catalogue/hooks';
import { useTapGuard } from '@app/hooks/useTapGuard';
import { logError } from '@app/log/errorLog';
import type { RootNavigation } from '@app/navigation/types';
import { useAppDispatch } from '@app/store/hooks';
import { describeFailure } from '@app/transfer/failureMessages';
import { getFailure } from '@app/transfer/transferError';

import { startReview } from '../slice';

/** Resolves to null if the user cancels. */
export type SourceReader = () => Promise<{
  fileName: string | null;
  source: SourceRequisition;
} | null>;

interface SourceCheck {
  isChecking: boolean;
  errorMessage: string | null;
  /** Reads the source, checks it against the catalogue and opens the report. */
  checkSource: (readSource: SourceReader) => void;
}

export function useSourceCheck(): SourceCheck {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const catalogueDb = useCatalogueDb();
  const { isRunning, guardTap } = useTapGuard();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function openReport(readSource: SourceReader): Promise<void> {
    setErrorMessage(null);
    try {
      const result = await readSource();
      if (!result) return;
      const report = await checkRequisition(result.source, catalogueDb);
      // The user may have gone back while a large file was read.
      if (!navigation.isFocused()) return;
      dispatch(startReview({ fileName: result.fileName, report }));
      navigation.navigate('ImportReport');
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
    checkSource: readSource => guardTap(() => openReport(readSource)),
  };
}
