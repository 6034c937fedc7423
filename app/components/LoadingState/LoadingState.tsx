import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useThemeColors } from '@app/theme/colors';

/** Most local reads finish sooner, and a spinner shown for a few frames looks like flicker. */
const SPINNER_DELAY_MS = 300;

export function LoadingState(): ReactNode {
  const colors = useThemeColors();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.container}>
      {isSpinnerVisible && (
        <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 160, alignItems: 'center', justifyContent: 'center' },
});
