import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { AppTextInput, type AppTextInputProps } from '@app/components/AppTextInput/AppTextInput';
import { Icon } from '@app/components/Icon/Icon';
import { IconButton } from '@app/components/IconButton/IconButton';
import { TextButton, type TextButtonProps } from '@app/components/TextButton/TextButton';
import { Touchable } from '@app/components/Touchable/Touchable';
import { useThemeColors } from '@app/theme/colors';
import { CONTENT_COLUMN, CORNER_RADIUS, MIN_TOUCH_SIZE } from '@app/theme/metrics';

interface SearchFieldProps extends Pick<
  AppTextInputProps,
  'ref' | 'placeholder' | 'maxLength' | 'autoFocus' | 'selectsOnFocus'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Called after the clear button has emptied the field. */
  onClear?: () => void;
  /** A button beside the field. */
  action?: TextButtonProps;
}

export function SearchField({
  label,
  onClear,
  action,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const colors = useThemeColors();

  function clearText(): void {
    inputProps.onChangeText('');
    onClear?.();
  }

  return (
    <View style={[styles.column, styles.row]}>
      <View style={[styles.field, styles.growingField, { backgroundColor: colors.fill }]}>
        <Icon name="magnify" size={22} />
        <AppTextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          autoCapitalize="none"
          returnKeyType="search"
          {...inputProps}
          style={styles.text}
        />
        {inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={20}
            color="secondaryText"
            label="Clear text"
            onPress={clearText}
          />
        )}
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}

/** Looks like a `SearchField`, and opens the screen that has one. */
export function SearchFieldButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  const colors = useThemeColors();
  return (
    <View style={styles.column}>
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={[styles.field, { backgroundColor: colors.fill }]}
      >
        <Icon name="magnify" size={22} />
        <AppText color="secondaryText" style={styles.text}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, paddingBottom: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  growingField: { flexGrow: 1, flexBasis: 150 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 12,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  text: { flex: 1 },
});
