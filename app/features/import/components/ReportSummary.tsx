import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeSummary, summarizeReport } from '@forepeak/domain/check/reportSummary';

import { AppText } from '@app/components/AppText/AppText';
import { TextButton } from '@app/components/TextButton/TextButton';
import { useAppSelector } from '@app/store/hooks';
import { CONTENT_COLUMN, PAGE_MARGIN } from '@app/theme/metrics';

import { describeHeader } from '../messages';
import { selectDraft, selectReport, selectSource } from '../selectors';

/** The file's name, the result in one sentence, and the header fields that were found. */
export function ReportSummary({ onChooseColumns }: { onChooseColumns: () => void }): ReactNode {
  const fileName = useAppSelector(selectSource)?.fileName;
  const report = useAppSelector(selectReport);
  const draft = useAppSelector(selectDraft);
  const headerText = describeHeader(draft.header);

  return (
    <View style={styles.summary}>
      <View style={styles.source}>
        <AppText variant="subhead" color="secondaryText" style={styles.fileName}>
          {fileName ?? 'Pasted list'}
        </AppText>
        <TextButton label="Choose columns" onPress={onChooseColumns} />
      </View>
      <AppText role="heading" variant="title">
        {describeSummary(
          summarizeReport({ ...report, warnings: [...report.warnings, ...draft.warnings] }),
        )}
      </AppText>
      {headerText !== '' && <AppText variant="subhead">{headerText}</AppText>}
      {report.formatNote ? (
        <AppText variant="footnote" color="secondaryText">
          {report.formatNote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { ...CONTENT_COLUMN, gap: 4, paddingHorizontal: PAGE_MARGIN + 4, paddingBottom: 14 },
  source: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -10,
    marginBottom: -6,
  },
  fileName: { flexShrink: 1 },
});
