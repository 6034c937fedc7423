import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CheckedLine } from '@forepeak/domain/check/types';

import { AppText } from '@app/components/AppText/AppText';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { TextButton } from '@app/components/TextButton/TextButton';
import { useAppSelector } from '@app/store/hooks';
import { joinDetails } from '@app/text/format';

import { describeOriginalText } from '../messages';
import { selectLineLocation } from '../selectors';

interface SkippedLineRowProps {
  line: CheckedLine;
  onRestore: (line: CheckedLine) => void;
  /** Absent once the user has left the line out. */
  onOmit?: (line: CheckedLine) => void;
}

/** A line that is imported only if the user puts it back. */
export function SkippedLineRow({ line, onRestore, onOmit }: SkippedLineRowProps): ReactNode {
  const location = useAppSelector(state => selectLineLocation(state, line));
  return (
    <RowFrame>
      <AppText>{describeOriginalText(line)}</AppText>
      <AppText variant="subhead" color="secondaryText">
        {joinDetails([location, line.skipReason])}
      </AppText>
      <View style={styles.buttons}>
        {onOmit && (
          <TextButton
            label="Leave out"
            accessibilityLabel={`Leave out row ${line.rowNumber}`}
            onPress={() => onOmit(line)}
          />
        )}
        <TextButton
          isEmphasized
          label="Put back"
          accessibilityLabel={`Put back row ${line.rowNumber}`}
          onPress={() => onRestore(line)}
        />
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
    margin: -8,
    marginTop: -4,
  },
});
