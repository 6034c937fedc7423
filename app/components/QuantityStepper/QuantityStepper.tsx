import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  addQuantities,
  formatQuantity,
  MAX_QUANTITY,
  parseQuantity,
} from '@forepeak/domain/quantities';
import { isWholeCountUnit } from '@forepeak/domain/units';

import { AppText } from '@app/components/AppText/AppText';
import { AppTextInput, type AppTextInputProps } from '@app/components/AppTextInput/AppTextInput';
import { FieldError } from '@app/components/FieldError/FieldError';
import { IconButton } from '@app/components/IconButton/IconButton';
import { useServices } from '@app/services/ServicesContext';
import { useThemeColors } from '@app/theme/colors';
import { CORNER_RADIUS } from '@app/theme/metrics';

interface QuantityStepperProps extends Pick<AppTextInputProps, 'ref' | 'autoFocus'> {
  /** The typed text, which may be invalid. */
  value: string;
  unit: string;
  onChange: (value: string) => void;
  error?: string | null;
  /** Lets the minus button reach 0. */
  allowsZero?: boolean;
  onSubmit?: () => void;
}

export function QuantityStepper({
  value,
  unit,
  onChange,
  error,
  allowsZero = false,
  onSubmit,
  ...inputProps
}: QuantityStepperProps): ReactNode {
  const { config, haptics } = useServices();
  const colors = useThemeColors();

  // Parsed without the unit, so that a step from 1.5 PCS reaches the adjacent whole number.
  const quantity = parseQuantity(value, '', config.decimalSeparator).quantity ?? 0;
  const isWholeCount = isWholeCountUnit(unit);
  const lowerQuantity = Math.max(
    0,
    addQuantities(isWholeCount ? Math.ceil(quantity) : quantity, -1),
  );
  const higherQuantity = addQuantities(isWholeCount ? Math.floor(quantity) : quantity, 1);

  function setQuantity(nextQuantity: number): void {
    haptics.playTick();
    onChange(formatQuantity(nextQuantity, config.decimalSeparator));
  }

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.stepper,
          { backgroundColor: colors.fill, borderColor: error ? colors.danger : colors.fill },
        ]}
      >
        <IconButton
          icon="minus"
          label="Decrease quantity"
          isDisabled={allowsZero ? quantity === 0 : lowerQuantity === 0}
          onPress={() => setQuantity(lowerQuantity)}
        />
        <AppTextInput
          aria-label="Quantity"
          accessibilityHint={unit}
          {...inputProps}
          inputMode="decimal"
          maxLength={12}
          selectsOnFocus
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        <AppText color="secondaryText" style={styles.unit}>
          {unit}
        </AppText>
        <IconButton
          icon="plus"
          label="Increase quantity"
          isDisabled={higherQuantity > MAX_QUANTITY}
          onPress={() => setQuantity(higherQuantity)}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER_RADIUS,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    fontSize: 20,
    fontWeight: '600',
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  unit: { flex: 0.9, paddingLeft: 8 },
});
