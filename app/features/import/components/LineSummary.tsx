import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CheckedLine } from '@forepeak/domain/check/types';

import { AppText } from '@app/components/AppText/AppText';
import { useServices } from '@app/services/ServicesContext';
import { useAppSelector } from '@app/store/hooks';
import { joinDetails } from '@app/text/format';

import { describeLineCode, describeLineName, describeLineQuantity } from '../messages';
import { selectLineLocation } from '../selectors';

/** A line's description, code, location and quantity, as the content of a `RowFrame`. */
export function LineSummary({
  line,
  subtitle,
}: {
  line: CheckedLine;
  subtitle: string;
}): ReactNode {
  const { decimalSeparator } = useServices().config;
  const location = useAppSelector(state => selectLineLocation(state, line));
  return (
    <>
      <AppText>{describeLineName(line)}</AppText>
      {subtitle !== '' && (
        <AppText variant="subhead" color="secondaryText">
          {subtitle}
        </AppText>
      )}
      <View style={styles.figures}>
        <AppText variant="code" color="secondaryText" style={styles.code}>
          {joinDetails([describeLineCode(line), location])}
        </AppText>
        <AppText variant="strong">{describeLineQuantity(line, decimalSeparator)}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
  code: { flexGrow: 1 },
});
