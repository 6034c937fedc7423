import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { AppTextInput, type AppTextInputProps } from '@app/components/AppTextInput/AppTextInput';
import { FieldError } from '@app/components/FieldError/FieldError';
import { RowFrame } from '@app/components/RowFrame/RowFrame';

/** The fraction of `maxLength` from which the character count is shown. */
const COUNTER_THRESHOLD = 0.8;

type TextFieldRowProps = AppTextInputProps & {
  label: string;
  value: string;
  /** A unit shown after the input. */
  suffix?: string;
  error?: string | null;
};

export function TextFieldRow({
  label,
  suffix,
  error,
  ...inputProps
}: TextFieldRowProps): ReactNode {
  const { value, maxLength, multiline } = inputProps;
  const isNearLimit = value.length >= (maxLength ?? Infinity) * COUNTER_THRESHOLD;
  return (
    <RowFrame>
      <View style={styles.line}>
        <AppText variant="label" color={error ? 'danger' : 'secondaryText'} style={styles.label}>
          {label}
        </AppText>
        {isNearLimit && (
          <AppText variant="label" color="secondaryText">
            {value.length}/{maxLength}
          </AppText>
        )}
      </View>
      <View style={[styles.line, styles.inputLine]}>
        <AppTextInput
          aria-label={label}
          {...inputProps}
          style={[styles.input, multiline && styles.multiline]}
        />
        {suffix ? <AppText color="secondaryText">{suffix}</AppText> : null}
      </View>
      <FieldError message={error} />
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  // The input keeps its full touch height by overlapping the label and the row's padding.
  inputLine: { marginVertical: -9 },
  input: { flex: 1 },
  multiline: { minHeight: 84, paddingVertical: 12, textAlignVertical: 'top' },
});
