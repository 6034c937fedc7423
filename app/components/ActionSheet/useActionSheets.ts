import { useMemo } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '@app/hooks/useRequiredContext';
import { useThemeColors } from '@app/theme/colors';
import { BODY_FONT_SIZE, SHEET_SHAPE } from '@app/theme/metrics';

import { ActionSheetContext } from './ActionSheetHost';

/** The Android sheet's rows have a fixed height, which holds two lines at this scale. */
const MAX_OPTION_FONT_SCALE = 1.35;

export interface MenuOption {
  label: string;
  isDestructive?: boolean;
  onSelect: () => void;
}

interface Menu {
  title?: string;
  message?: string;
  options: MenuOption[];
  cancelLabel?: string;
  onCancel?: () => void;
}

interface Confirmation extends Pick<Menu, 'title' | 'message'> {
  confirmLabel: string;
}

interface ActionSheets {
  showMenu: (menu: Menu) => void;
  /** Resolves to whether the user confirmed. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}

export function useActionSheets(): ActionSheets {
  const providerRef = useRequiredContext(ActionSheetContext, 'ActionSheetContext');
  const colors = useThemeColors();
  const bottomInset = useSafeAreaInsets().bottom;
  const { fontScale } = useWindowDimensions();
  const optionFontSize = BODY_FONT_SIZE * Math.min(1, MAX_OPTION_FONT_SCALE / fontScale);

  return useMemo(() => {
    function showMenu({ title, message, options, cancelLabel = 'Cancel', onCancel }: Menu): void {
      // The Android sheet would open behind the keyboard.
      Keyboard.dismiss();
      providerRef.current?.showActionSheetWithOptions(
        {
          title,
          message,
          options: [...options.map(option => option.label), cancelLabel],
          cancelButtonIndex: options.length,
          destructiveButtonIndex: options.flatMap((option, index) =>
            option.isDestructive ? [index] : [],
          ),
          useModal: true,
          destructiveColor: colors.danger,
          containerStyle: {
            ...SHEET_SHAPE,
            backgroundColor: colors.surface,
            paddingTop: 8,
            paddingBottom: bottomInset + 8,
          },
          titleTextStyle: { color: colors.text, fontSize: 20, fontWeight: '700' },
          messageTextStyle: { color: colors.secondaryText, fontSize: 15 },
          textStyle: { color: colors.text, fontSize: optionFontSize, flexShrink: 1 },
        },
        (selectedIndex = options.length) => {
          const runSelection = (): void => (options[selectedIndex]?.onSelect ?? onCancel)?.();
          // The Android sheet calls back before it has rendered as closed, and would drop a second
          // sheet that the selection opens.
          if (Platform.OS === 'ios') runSelection();
          else setTimeout(runSelection);
        },
      );
    }

    function requestConfirmation({ confirmLabel, ...menu }: Confirmation): Promise<boolean> {
      return new Promise(resolve =>
        showMenu({
          ...menu,
          options: [{ label: confirmLabel, isDestructive: true, onSelect: () => resolve(true) }],
          onCancel: () => resolve(false),
        }),
      );
    }

    return { showMenu, requestConfirmation };
  }, [providerRef, colors, bottomInset, optionFontSize]);
}
