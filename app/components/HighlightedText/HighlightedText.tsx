import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { splitHighlightedText } from '@forepeak/domain/search/highlight';

import { AppText } from '@app/components/AppText/AppText';

interface HighlightedTextProps extends Pick<ComponentProps<typeof AppText>, 'variant' | 'color'> {
  text: string;
  /** The search terms. Words that they match are bold. */
  terms?: string[];
}

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps): ReactNode {
  if (!terms) return <AppText {...textProps}>{text}</AppText>;
  return (
    <AppText {...textProps}>
      {splitHighlightedText(text, terms).map((segment, index) => (
        <Text key={index} style={segment.isMatch && styles.match}>
          {segment.text}
        </Text>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  match: { fontWeight: '700' },
});
