import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@app/components/Icon/Icon';
import { useThemeColors } from '@app/theme/colors';

const DELETE_THRESHOLD = 110;

interface SwipeToDeleteProps {
  /** Identifies the row, so that a recycled one closes again. */
  rowKey: string;
  onDelete: () => void;
  children: ReactNode;
}

/** Calls `onDelete` when the row is swiped to the left. */
export function SwipeToDelete({ rowKey, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const colors = useThemeColors();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    swipeableRef.current?.reset();
    // Only `close` disables the tap gesture that an open row uses, which would block the row's press.
    swipeableRef.current?.close();
  }, [rowKey]);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={DELETE_THRESHOLD}
      onSwipeableWillOpen={() => onDelete()}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: colors.danger }]}>
          <Icon name="delete" color="onPrimary" />
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: 28 },
});
