import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CheckedLine } from '@forepeak/domain/check/types';
import { getQueryTerms } from '@forepeak/domain/search/highlight';

import { AppText } from '@app/components/AppText/AppText';
import { HighlightedText } from '@app/components/HighlightedText/HighlightedText';
import { useServices } from '@app/services/ServicesContext';
import { useAppSelector } from '@app/store/hooks';

import {
  describeLineCode,
  describeLineName,
  describeLineQuantity,
  describeOriginalText,
} from '../messages';
import { selectLineLocation } from '../selectors';

/**
 * What the sender wrote, and the item and quantity that it is read as, for a `RowFrame`. The words
 * in which they differ are bold.
 */
export function LineSummary({ line }: { line: CheckedLine }): ReactNode {
  const { decimalSeparator } = useServices().config;
  const location = useAppSelector(state => selectLineLocation(state, line));
  return (
    <>
      <AppText variant="subhead" color="secondaryText">
        {`${location}: `}
        <HighlightedText
          variant="subhead"
          color="secondaryText"
          text={describeOriginalText(line)}
          terms={line.mismatch?.listedWords.flatMap(getQueryTerms)}
        />
      </AppText>
      <HighlightedText
        text={describeLineName(line)}
        terms={line.mismatch?.catalogueWords.flatMap(getQueryTerms)}
      />
      <View style={styles.figures}>
        <AppText variant="code" color="secondaryText" style={styles.code}>
          {describeLineCode(line)}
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
