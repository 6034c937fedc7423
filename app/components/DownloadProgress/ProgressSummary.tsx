import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { ProgressBar } from '@app/components/ProgressBar/ProgressBar';

interface ProgressSummaryProps {
  /** The current step, such as "Downloading". It also labels the bar. */
  label: string;
  fraction: number;
  detail?: string;
}

/** A progress bar between its label and percentage, and any `detail`. */
export function ProgressSummary({ label, fraction, detail }: ProgressSummaryProps): ReactNode {
  const percent = Math.min(100, Math.floor(100 * fraction));
  return (
    <View style={styles.content}>
      <View style={styles.heading}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="strong" style={styles.figures}>{`${percent}%`}</AppText>
      </View>
      <ProgressBar label={label} percent={percent} />
      {detail ? (
        <AppText variant="subhead" color="secondaryText" style={styles.figures}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingVertical: 4 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
  figures: { fontVariant: ['tabular-nums'] },
});
