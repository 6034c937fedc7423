import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import { AppTextInput } from '@app/components/AppTextInput/AppTextInput';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { useDiscardGuard } from '@app/components/ModalForm/useDiscardGuard';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { Screen } from '@app/components/Screen/Screen';
import { ScreenScrollView } from '@app/components/Screen/ScreenScrollView';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { useTapGuard } from '@app/hooks/useTapGuard';
import { catchAndLog } from '@app/log/errorLog';
import { useServices } from '@app/services/ServicesContext';

import { useSourceCheck } from '../hooks/useSourceCheck';
import { openPastedText } from '../readSource';

const EXAMPLE_LIST = '190210 x 24\n21.03.30 rope 50 mtr\nbow shackle 16 mm 4 pcs';

export function PasteListScreen(): ReactNode {
  const { clipboard } = useServices();
  const showSnackbar = useSnackbar();
  const { guardTap } = useTapGuard();
  const [text, setText] = useState('');
  const [pastedText, setPastedText] = useState('');
  const { isChecking, errorMessage, checkSource } = useSourceCheck();
  const isEmpty = text.trim() === '';

  // Text that is still on the clipboard is not lost. Nor is a list that the report has imported,
  // which is the only way for this screen to close while it is not focused.
  useDiscardGuard(useIsFocused() && !isEmpty && text !== pastedText);

  async function appendClipboardText(): Promise<void> {
    const clipboardText = (await catchAndLog('readClipboard', clipboard.readText())) ?? '';
    if (clipboardText.trim() === '') {
      showSnackbar({ text: 'Nothing to paste. Copy the list first, and allow Forepeak to paste.' });
      return;
    }
    setPastedText(clipboardText);
    setText(currentText =>
      currentText.trim() ? `${currentText}\n${clipboardText}` : clipboardText,
    );
  }

  function checkList(): void {
    Keyboard.dismiss();
    checkSource(() => openPastedText(text));
  }

  return (
    <Screen
      title="Paste a list"
      footer={
        <Button
          label="Check list"
          isDisabled={isEmpty}
          isLoading={isChecking}
          onPress={checkList}
        />
      }
    >
      {/* The key scrolls back to the top, where the error is. */}
      <ScreenScrollView key={errorMessage}>
        {errorMessage !== null && (
          <Banner tone="danger" title="This list could not be checked" message={errorMessage} />
        )}
        <ListGroup
          title="Your list"
          hasLargeTitle
          action={{
            label: 'Paste',
            isEmphasized: true,
            onPress: () => guardTap(appendClipboardText, 'paste'),
          }}
          footer="One item a line, with its code or name and the quantity. Cells copied from Excel work too."
        >
          <RowFrame>
            <AppTextInput
              aria-label="Your list"
              multiline
              autoCapitalize="none"
              placeholder={`For example:\n${EXAMPLE_LIST}`}
              value={text}
              onChangeText={setText}
              style={styles.input}
            />
          </RowFrame>
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A long list scrolls inside the field, which stays above the keyboard.
  input: { height: 220, textAlignVertical: 'top' },
});
