import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QuantityEntry } from '@forepeak/domain/requisition/quantityEntry';

import { AppText } from '@app/components/AppText/AppText';
import { Badge } from '@app/components/Badge/Badge';
import { FieldError } from '@app/components/FieldError/FieldError';
import { Icon } from '@app/components/Icon/Icon';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { Touchable } from '@app/components/Touchable/Touchable';
import { joinLabelParts } from '@app/text/format';
import type { ColorName } from '@app/theme/colors';
import { MIN_TOUCH_SIZE, useIsLargeText } from '@app/theme/metrics';

import { SheetInput } from './SheetInput';
import type { FieldAddress, SheetRowContent } from './types';

export interface FieldState {
  text: string;
  entry?: QuantityEntry;
  isCurrent: boolean;
  shouldFocus: boolean;
}

export type RowEvent =
  { type: 'change' | 'check'; text: string } | { type: 'focus' | 'submit' | 'press' };

interface QuantityRowProps {
  rowKey: string;
  content: SheetRowContent;
  /** One for each of `content.fields`. */
  fieldStates: FieldState[];
  /** What the checkbox enters. */
  checkboxText: string;
  /** Says what a tap on the row's text does. Without it, the text is not a button. */
  pressHint?: string;
  /** Must keep its identity. */
  onEvent: (address: FieldAddress, event: RowEvent) => void;
}

function getBorderColor({ entry, isCurrent }: FieldState): ColorName {
  if (entry?.status === 'invalid') return 'danger';
  return isCurrent ? 'primary' : 'fill';
}

/** The sheet creates every visible row's props anew for each keystroke. */
function hasEqualProps(first: QuantityRowProps, second: QuantityRowProps): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export const QuantityRow = memo(function QuantityRow({
  rowKey,
  content: { title, shortTitle, detail, badge, unit, fields, checkbox },
  fieldStates,
  checkboxText,
  pressHint,
  onEvent,
}: QuantityRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const sendEvent = (event: RowEvent, fieldIndex = 0): void =>
    onEvent({ rowKey, fieldIndex }, event);
  const entries = fieldStates.map(state => state.entry);
  const isChecked = (fields[0]?.value ?? 0) >= (checkbox?.quantity ?? 0);

  const text = (
    <>
      <AppText variant={shortTitle ? 'strong' : 'subhead'}>{shortTitle ?? title}</AppText>
      <AppText variant="footnote" color="secondaryText" style={styles.detail}>
        {detail}
      </AppText>
      {badge && <Badge {...badge} />}
      {entries.some(entry => entry?.status === 'removal') && (
        <Badge tone="warning" label="Will be removed" />
      )}
    </>
  );

  return (
    <RowFrame>
      <View style={[styles.content, !isLargeText && styles.columns]}>
        {pressHint ? (
          <Touchable
            aria-label={joinLabelParts([title, detail, badge?.label])}
            accessibilityHint={pressHint}
            onPress={() => sendEvent({ type: 'press' })}
            style={[styles.text, !isLargeText && styles.textColumn]}
          >
            {text}
          </Touchable>
        ) : (
          <View style={[styles.text, !isLargeText && styles.textColumn]}>{text}</View>
        )}
        {/* The key replaces a recycled row's inputs, so that the focus never passes to another line. */}
        <View key={rowKey} style={styles.controls}>
          {fieldStates.map((state, index) => (
            <SheetInput
              key={index}
              aria-label={`${fields[index]?.label}: ${title}`}
              accessibilityHint={unit}
              value={state.text}
              caption={fields[index]?.caption ?? unit}
              borderColor={getBorderColor(state)}
              shouldFocus={state.shouldFocus}
              onChangeText={typedText => sendEvent({ type: 'change', text: typedText }, index)}
              onFocus={() => sendEvent({ type: 'focus' }, index)}
              onSubmitEditing={() => sendEvent({ type: 'submit' }, index)}
            />
          ))}
          {checkbox && (
            <Touchable
              role="checkbox"
              aria-label={`${checkbox.label}: ${title}`}
              aria-checked={isChecked}
              onPress={() => sendEvent({ type: 'check', text: isChecked ? '' : checkboxText })}
              style={styles.checkbox}
            >
              <Icon
                name={isChecked ? 'check-circle' : 'checkbox-blank-circle-outline'}
                color={isChecked ? 'success' : 'secondaryText'}
                size={30}
              />
            </Touchable>
          )}
        </View>
      </View>
      <FieldError message={entries.find(entry => entry?.status === 'invalid')?.message} />
    </RowFrame>
  );
}, hasEqualProps);

const styles = StyleSheet.create({
  content: { gap: 8 },
  columns: { flexDirection: 'row', alignItems: 'center' },
  text: { justifyContent: 'center', gap: 2, minHeight: MIN_TOUCH_SIZE },
  textColumn: { flex: 1 },
  detail: { fontVariant: ['tabular-nums'] },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    marginRight: -6,
  },
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginHorizontal: -4,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
