import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Picker } from '@react-native-picker/picker';

import { Icon } from '@app/components/Icon/Icon';
import { ListRow } from '@app/components/ListRow/ListRow';
import { useThemeColors } from '@app/theme/colors';

interface PickerRowProps<Value extends string> {
  label: string;
  value: Value;
  options: { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

/** A row that opens the system picker: a wheel below the row on iOS, a dialog on Android. */
export function PickerRow<Value extends string>({
  label,
  value,
  options,
  onChange,
}: PickerRowProps<Value>): ReactNode {
  const colors = useThemeColors();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isIos = Platform.OS === 'ios';

  const rowProps = {
    title: label,
    detail: options.find(option => option.value === value)?.label,
    trailing: <Icon name="unfold-more-horizontal" size={20} />,
  };
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={selectedValue => onChange(selectedValue)}
      itemStyle={{ color: colors.text }}
      style={!isIos && styles.transparentOverlay}
    >
      {options.map(option => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  }

  if (isIos) {
    return (
      <>
        <ListRow {...rowProps} aria-expanded={isWheelOpen} onPress={toggleWheel} />
        {isWheelOpen && picker}
      </>
    );
  }
  return (
    <View>
      <View aria-hidden>
        <ListRow {...rowProps} />
      </View>
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({
  // The Android spinner takes the tap, and the row below it supplies the look. TalkBack skips a
  // view whose opacity is exactly 0.
  transparentOverlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
