import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useThemeColors } from '@app/theme/colors';
import { CONTENT_COLUMN } from '@app/theme/metrics';
import { type DownloadStatus, isDownloadActive } from '@app/transfer/downloadStatus';

import { AppText } from '../AppText/AppText';
import { FailureBanner } from '../FailureBanner/FailureBanner';
import { TextButton, type TextButtonProps } from '../TextButton/TextButton';
import { ProgressSummary } from './ProgressSummary';
import { describeStatus, type DownloadTotal, formatProgress, getFraction } from './progressText';

interface DownloadBarProps {
  status: DownloadStatus;
  /** Shown while data arrives, such as "Downloading images". */
  runningLabel: string;
  total: DownloadTotal | null;
  /** Replaces the progress figures once the download has stopped. */
  stoppedDetail?: string;
  actions: TextButtonProps[];
}

/** A download's progress or failure. As the last child of a `Screen`, it stays in view below the list. */
export function DownloadBar({
  status,
  runningLabel,
  total,
  stoppedDetail,
  actions,
}: DownloadBarProps): ReactNode {
  const colors = useThemeColors();
  const label = status.state === 'downloading' ? runningLabel : describeStatus(status).label;
  const progressText = total && formatProgress(status.progress, total);
  const isActive = isDownloadActive(status);

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.separator }]}>
      <ScrollView alwaysBounceVertical={false} style={styles.summary}>
        {isActive ? (
          <View style={CONTENT_COLUMN}>
            <ProgressSummary label={label} fraction={getFraction(status.progress, total)} />
          </View>
        ) : (
          <FailureBanner failure={status.lastError} />
        )}
      </ScrollView>
      <View style={styles.footer}>
        <AppText variant="subhead" color="secondaryText" style={styles.detail}>
          {isActive ? progressText : (stoppedDetail ?? progressText)}
        </AppText>
        <View style={styles.actions}>
          {actions.map(action => (
            <TextButton key={action.label} {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { maxHeight: '75%', paddingTop: 12, borderTopWidth: StyleSheet.hairlineWidth },
  summary: { flexGrow: 0 },
  footer: { ...CONTENT_COLUMN, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  detail: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  actions: { flexDirection: 'row', marginLeft: 'auto', marginRight: -10 },
});
