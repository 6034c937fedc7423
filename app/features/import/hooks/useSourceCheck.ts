import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { checkRequisition } from '@forepeak/domain/check/report';
import type { SourceRequisition } from '@forepeak/domain/check/types';
import { TableError } from '@forepeak/domain/table/tableError';

import { useCatalogueDb } from '@app/features/catalogue/CatalogueDbContext';
import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import type { RootNavigation } from '@app/navigation/types';
import { useAppDispatch } from '@app/store/hooks';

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

/** `fallbackMessage` is shown for a failure that the source's content did not cause. */
export function useSourceCheck(fallbackMessage: string): SourceCheck {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const catalogueDb = useCatalogueDb();
  const { isRunning, runTask } = useExclusiveTask();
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
      setErrorMessage(error instanceof TableError ? error.message : fallbackMessage);
    }
  }

  return {
    isChecking: isRunning,
    errorMessage,
    checkSource: readSource => void runTask(() => openReport(readSource)),
  };
}
