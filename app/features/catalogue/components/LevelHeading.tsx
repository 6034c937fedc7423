import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { joinDetails } from '@app/text/format';
import { CONTENT_COLUMN, PAGE_MARGIN } from '@app/theme/metrics';

import { CatalogueBreadcrumb, type CatalogueBreadcrumbProps } from './CatalogueBreadcrumb';

interface LevelHeadingProps extends CatalogueBreadcrumbProps {
  name: string;
  localName?: string;
  details?: string[];
}

/** The breadcrumb and the full name, which is often too long for the screen's header. */
export function LevelHeading({
  name,
  localName,
  details,
  ...breadcrumbProps
}: LevelHeadingProps): ReactNode {
  return (
    <View style={styles.container}>
      <CatalogueBreadcrumb {...breadcrumbProps} />
      <View style={styles.titles}>
        <AppText role="heading" variant="title" style={styles.name}>
          {name}
        </AppText>
        {localName ? <AppText>{localName}</AppText> : null}
        {details && (
          <AppText variant="subhead" color="secondaryText">
            {joinDetails(details)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -8 },
  titles: {
    ...CONTENT_COLUMN,
    gap: 4,
    paddingHorizontal: PAGE_MARGIN + 4,
    paddingBottom: PAGE_MARGIN,
  },
  name: { fontSize: 22 },
});
