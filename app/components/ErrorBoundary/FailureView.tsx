import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@app/components/Button/Button';
import { EmptyState } from '@app/components/EmptyState/EmptyState';

interface FailureViewProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** A full-window failure message that needs no navigator. */
export function FailureView({ title, message, onRetry }: FailureViewProps): ReactNode {
  return (
    <SafeAreaView style={styles.window}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="alert-circle-outline" title={title} message={message}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
