import { type ComponentRef, Fragment, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { Icon } from '@app/components/Icon/Icon';
import { Touchable } from '@app/components/Touchable/Touchable';
import { CORNER_RADIUS, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, PAGE_MARGIN } from '@app/theme/metrics';

export interface BreadcrumbLink {
  label: string;
  onPress: () => void;
}

/** One scrolling line of links, from the top level down. The nearest level starts in view. */
export function Breadcrumb({ links }: { links: BreadcrumbLink[] }): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {links.map(({ label, onPress }, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon name="chevron-right" size={16} />}
          <Touchable aria-label={`Go to ${label}`} onPress={onPress} style={styles.link}>
            <AppText variant="subhead" color="primary">
              {label}
            </AppText>
          </Touchable>
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: { alignItems: 'center', paddingHorizontal: PAGE_MARGIN },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
});
