import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { STATUS_LABELS } from '@forepeak/domain/requisition/deliveries';

import { AppText } from '@app/components/AppText/AppText';
import { Button } from '@app/components/Button/Button';
import { ButtonRow } from '@app/components/ButtonRow/ButtonRow';
import { FieldError } from '@app/components/FieldError/FieldError';
import { Icon } from '@app/components/Icon/Icon';
import { TextButton, type TextButtonProps } from '@app/components/TextButton/TextButton';
import { selectCartSummary } from '@app/data/requisitions/selectors';
import { exportCart } from '@app/features/export/thunks';
import { useExport } from '@app/features/export/useExport';
import { useLayoutQuestion } from '@app/features/export/useLayoutQuestion';
import type { TabNavigation } from '@app/navigation/types';
import { useAppSelector } from '@app/store/hooks';
import { formatDateTime } from '@app/text/format';

interface StatusLineProps {
  text: string;
  isWarning: boolean;
  action: TextButtonProps;
}

function StatusLine({ text, isWarning, action }: StatusLineProps): ReactNode {
  return (
    <View style={styles.line}>
      {isWarning && <Icon name="alert" color="warning" size={20} />}
      <AppText
        variant={isWarning ? 'code' : 'footnote'}
        color={isWarning ? 'warning' : 'secondaryText'}
        style={styles.text}
      >
        {text}
      </AppText>
      <TextButton {...action} />
    </View>
  );
}

export function CartFooter({ onEditQuantities }: { onEditQuantities: () => void }): ReactNode {
  const navigation = useNavigation<TabNavigation>();
  const requestLayout = useLayoutQuestion();
  const { isRunning, errorMessage, startExport } = useExport(catalogueDb =>
    exportCart(catalogueDb, requestLayout),
  );
  const { id, header, lineCount, status, exportedAt, isChangedSinceExport } =
    useAppSelector(selectCartSummary);
  const isEmpty = lineCount === 0;

  function describeExport(time: string): string {
    if (isChangedSinceExport) return `Changed since the export of ${formatDateTime(time)}`;
    return status === 'exported' ? `Exported ${formatDateTime(time)}` : STATUS_LABELS[status];
  }

  const statusLines = [
    exportedAt !== null && (
      <StatusLine
        key="export"
        text={describeExport(exportedAt)}
        isWarning={isChangedSinceExport}
        action={{
          label: 'Receive stores',
          onPress: () => navigation.navigate('Delivery', { requisitionId: id }),
        }}
      />
    ),
    header.vesselName === '' && !isEmpty && (
      <StatusLine
        key="vessel"
        text="The vessel name is not set"
        isWarning
        action={{
          label: 'Add',
          accessibilityLabel: 'Add the vessel name',
          onPress: () => navigation.navigate('HeaderEditor'),
        }}
      />
    ),
  ];

  return (
    <>
      <FieldError message={errorMessage} />
      {statusLines.some(Boolean) && <View style={styles.lines}>{statusLines}</View>}
      <ButtonRow>
        {!isEmpty && <Button variant="tonal" label="Quantities" onPress={onEditQuantities} />}
        <Button
          icon="export-variant"
          label="Export to Excel"
          isDisabled={isEmpty}
          isLoading={isRunning}
          onPress={startExport}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons keep their touch height by overlapping the footer's spacing.
  lines: { marginVertical: -8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 4 },
  text: { flex: 1 },
});
