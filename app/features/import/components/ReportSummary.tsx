import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeSummary, summarizeReport } from '@forepeak/domain/check/reportSummary';

import { AppText } from '@app/components/AppText/AppText';
import { useAppSelector } from '@app/store/hooks';
import { CONTENT_COLUMN, PAGE_MARGIN } from '@app/theme/metrics';

import { describeHeader } from '../messages';
import { selectFileName, selectReport } from '../selectors';

/** The result in one line, the file's name, and the header fields found in it. */
export function ReportSummary(): ReactNode {
  const fileName = useAppSelector(selectFileName);
  const report = useAppSelector(selectReport);
  const headerText = describeHeader(report.header);

  return (
    <View style={styles.summary}>
      <AppText variant="subhead" color="secondaryText">
        {fileName ?? 'Pasted list'}
      </AppText>
      <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={1.4}>
        {describeSummary(summarizeReport(report))}
      </AppText>
      {headerText !== '' && <AppText variant="subhead">{headerText}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { ...CONTENT_COLUMN, gap: 4, paddingHorizontal: PAGE_MARGIN + 4, paddingBottom: 14 },
});
