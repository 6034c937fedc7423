import { type ComponentRef, type ReactNode, useRef } from 'react';
import {
  type FocusEvent,
  type HostInstance,
  type LayoutChangeEvent,
  ScrollView,
  View,
} from 'react-native';

import { SCREEN_SCROLL_PROPS } from './scrollProps';

/** The height of one line of error text below the focused field. */
const FIELD_MARGIN = 44;

function isMeasurable(target: FocusEvent['target']): target is HostInstance {
  return typeof target === 'object' && target !== null && 'measureLayout' in target;
}

/** Keeps the focused field in view when the keyboard shrinks the screen, which iOS does not do. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const focusedFieldRef = useRef<HostInstance>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  function revealFocusedField(): void {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + FIELD_MARGIN - viewportRef.current.height;
      if (offset > viewportRef.current.offset) scrollViewRef.current?.scrollTo({ y: offset });
    });
  }

  function handleLayout(event: LayoutChangeEvent): void {
    viewportRef.current.height = event.nativeEvent.layout.height;
    revealFocusedField();
  }

  function handleFocus({ target }: FocusEvent): void {
    focusedFieldRef.current = isMeasurable(target) ? target : null;
    revealFocusedField();
  }

  return (
    <ScrollView
      {...SCREEN_SCROLL_PROPS}
      ref={scrollViewRef}
      scrollEventThrottle={16}
      onScroll={event => (viewportRef.current.offset = event.nativeEvent.contentOffset.y)}
      onLayout={handleLayout}
      onContentSizeChange={revealFocusedField}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={handleFocus}
        onBlur={() => (focusedFieldRef.current = null)}
      >
        {children}
      </View>
    </ScrollView>
  );
}
