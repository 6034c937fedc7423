import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { Icon } from '@app/components/Icon/Icon';
import { RowFrame, type RowFrameProps } from '@app/components/RowFrame/RowFrame';
import { joinLabelParts } from '@app/text/format';
import type { ColorName } from '@app/theme/colors';
import { useIsLargeText } from '@app/theme/metrics';

interface ListRowProps extends Omit<RowFrameProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** A grey value on the right. */
  detail?: string;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor = 'text',
  subtitle,
  detail,
  hasChevron = false,
  ...frameProps
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const chevron = (
    <View style={styles.chevron}>
      <Icon name="chevron-right" size={22} />
    </View>
  );

  return (
    <RowFrame
      aria-label={joinLabelParts([title, subtitle, detail])}
      trailing={hasChevron && chevron}
      {...frameProps}
    >
      <View style={!isLargeText && styles.columns}>
        <View style={[styles.titles, !isLargeText && styles.titleColumn]}>
          <AppText color={frameProps.isDisabled ? 'secondaryText' : titleColor}>{title}</AppText>
          {subtitle ? (
            <AppText variant="subhead" color="secondaryText" style={styles.figures}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {detail ? (
          <AppText
            color="secondaryText"
            style={[styles.figures, !isLargeText && styles.detailColumn]}
          >
            {detail}
          </AppText>
        ) : null}
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { gap: 2 },
  titleColumn: { flex: 1 },
  detailColumn: { maxWidth: '58%', textAlign: 'right' },
  figures: { fontVariant: ['tabular-nums'] },
  chevron: { marginLeft: -4, marginRight: -6 },
});
