import { type ReactNode, useLayoutEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Appbar } from 'react-native-paper';

import type { IconName } from '@app/components/Icon/Icon';
import { IconButton } from '@app/components/IconButton/IconButton';
import { TextButton } from '@app/components/TextButton/TextButton';
import { useThemeColors } from '@app/theme/colors';

import { useCloseScreen } from './useCloseScreen';

export const HAS_NATIVE_HEADER = Platform.OS === 'ios';

/** Headers have a fixed height on both platforms, so their text scales less than body text. */
const MAX_HEADER_FONT_SCALE = 1.3;

export interface HeaderAction {
  /** The button's text, or its accessibility label if it has an icon. */
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

export interface ScreenHeaderProps {
  title: string;
  /** On iOS. The screen's first child must then be its scroll view. */
  hasLargeTitle?: boolean;
  /** Replaces the back button with Cancel. */
  isModal?: boolean;
  actions?: HeaderAction[];
}

function HeaderActions({ actions = [] }: Pick<ScreenHeaderProps, 'actions'>): ReactNode {
  return (
    <View style={styles.actions}>
      {actions.map(({ icon, ...action }, index) =>
        icon ? (
          <IconButton key={index} icon={icon} {...action} />
        ) : (
          <TextButton
            key={index}
            isEmphasized
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            {...action}
          />
        ),
      )}
    </View>
  );
}

function NativeHeader({
  title,
  hasLargeTitle = false,
  isModal,
  actions,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const colors = useThemeColors();

  useLayoutEffect(() => {
    const options: NativeStackNavigationOptions = {
      title,
      headerLargeTitleEnabled: hasLargeTitle,
      headerShadowVisible: false,
      // A background colour hides the large title from iOS 26 on.
      headerStyle: hasLargeTitle ? undefined : { backgroundColor: colors.background },
      headerBlurEffect:
        hasLargeTitle && parseInt(String(Platform.Version), 10) < 26
          ? 'systemChromeMaterial'
          : undefined,
      headerLargeStyle: hasLargeTitle ? { backgroundColor: 'transparent' } : undefined,
      headerTitleStyle: { color: colors.text },
      headerLeft: isModal
        ? () => (
            <TextButton
              label="Cancel"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              onPress={closeScreen}
            />
          )
        : undefined,
      headerRight: actions?.length ? () => <HeaderActions actions={actions} /> : undefined,
    };
    navigation.setOptions(options);
  }, [navigation, closeScreen, colors, title, hasLargeTitle, isModal, actions]);

  return null;
}

function MaterialHeader({ title, isModal, actions }: ScreenHeaderProps): ReactNode {
  const closeScreen = useCloseScreen();
  const route = useRoute();
  const colors = useThemeColors();
  const isFirstInStack = useNavigationState(state => state.routes[0]?.key === route.key);

  return (
    <Appbar.Header mode="small" style={{ backgroundColor: colors.background }}>
      {!isFirstInStack && (
        <IconButton
          icon={isModal ? 'close' : 'arrow-left'}
          label={isModal ? 'Cancel' : 'Back'}
          color="text"
          onPress={closeScreen}
        />
      )}
      <Appbar.Content
        title={title}
        titleMaxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        titleStyle={styles.title}
      />
      <HeaderActions actions={actions} />
    </Appbar.Header>
  );
}

export const ScreenHeader = HAS_NATIVE_HEADER ? NativeHeader : MaterialHeader;

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  title: { fontWeight: '600' },
});
