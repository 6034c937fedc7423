import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useRequiredContext } from '@app/hooks/useRequiredContext';
import { CORNER_RADIUS, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE } from '@app/theme/metrics';

const DURATION_MS = 3_000;
const DURATION_WITH_ACTION_MS = 8_000;

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

type SetMessage = Dispatch<SetStateAction<SnackbarMessage | null>>;

const MessageContext = createContext<SnackbarMessage | null>(null);
const SetMessageContext = createContext<SetMessage | null>(null);

/** Holds the current message, so that it outlives the screen that showed it. */
export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useAnnouncement(message?.text);
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(
      () => setMessage(null),
      message.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SetMessageContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </SetMessageContext>
  );
}

/** Returns the function that shows a message, or hides the current one when given null. */
export function useSnackbar(): SetMessage {
  return useRequiredContext(SetMessageContext, 'SnackbarProvider');
}

export function SnackbarHost(): ReactNode {
  const message = useContext(MessageContext);
  const setMessage = useSnackbar();
  if (!message) return null;

  const { text, action } = message;
  return (
    <Snackbar
      visible
      duration={Infinity}
      action={action && { ...action, contentStyle: styles.action }}
      // Paper calls this after the action, which may have shown another message.
      onDismiss={() => setMessage(latest => (latest === message ? null : latest))}
      wrapperStyle={[styles.wrapper, !action && styles.passive]}
      style={styles.snackbar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    position: 'relative',
    alignSelf: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingBottom: 0,
  },
  // A message without an action lets taps through to the row below it.
  passive: { pointerEvents: 'none' },
  snackbar: { borderRadius: CORNER_RADIUS },
  action: { minHeight: MIN_TOUCH_SIZE },
});
