import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { Touchable } from '@app/components/Touchable/Touchable';
import { joinLabelParts } from '@app/text/format';
import { useThemeColors } from '@app/theme/colors';
import { MIN_TOUCH_SIZE, PAGE_MARGIN, useIsLargeText } from '@app/theme/metrics';

export interface RowAnswer {
  title: string;
  detail: string;
  sum?: string;
  onPress: () => void;
}

function AnswerButton({ title, detail, sum, onPress }: RowAnswer): ReactNode {
  const colors = useThemeColors();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={joinLabelParts([title, detail, sum])}
      onPress={onPress}
      style={[
        styles.button,
        !isLargeText && styles.columns,
        { backgroundColor: colors.primaryContainer },
      ]}
    >
      <View style={!isLargeText && styles.detailColumn}>
        <AppText variant="subhead">{detail}</AppText>
        {sum ? <AppText variant="code">{sum}</AppText> : null}
      </View>
      <AppText variant="code" color="primary" style={!isLargeText && styles.titleColumn}>
        {title}
      </AppText>
    </Touchable>
  );
}

/** A `RowFrame` and, below it, the answers to its question. */
export function AnswerRow({
  answers,
  children,
}: {
  answers: RowAnswer[];
  children: ReactNode;
}): ReactNode {
  const colors = useThemeColors();
  return (
    <>
      {children}
      {answers.length > 0 && (
        <View
          style={[
            styles.answers,
            { backgroundColor: colors.surface, borderColor: colors.separator },
          ]}
        >
          {answers.map((answer, index) => (
            <AnswerButton key={index} {...answer} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answers: {
    // Covers the separator of the row above, so that the answers belong to it.
    marginTop: -1,
    marginLeft: PAGE_MARGIN,
    paddingRight: PAGE_MARGIN,
    paddingBottom: 14,
    gap: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 10,
    overflow: 'hidden',
  },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  detailColumn: { flex: 1 },
  titleColumn: { maxWidth: '50%', textAlign: 'right' },
});
