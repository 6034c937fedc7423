import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { selectIsDownloadUnfinished } from '@app/data/catalogue/pendingRelease';
import { type CatalogueStatus, selectCatalogueStatus } from '@app/data/catalogue/slice';
import { selectCatalogueDownload } from '@app/data/downloads/slice';
import { useAppSelector } from '@app/store/hooks';
import { CONTENT_COLUMN, CORNER_RADIUS, GROUP_SPACING } from '@app/theme/metrics';

import { ShipIllustration } from './ShipIllustration';

/** In a shorter window, a failure and the progress would begin below the visible area. */
const MIN_UNSCALED_HEIGHT = 740;

const WELCOME_TEXT = {
  title: 'Take the catalogue to sea',
  message:
    'Download it once. After that you need no internet to find stores by IMPA code or name, build a requisition and export it to Excel.',
};

const STATUS_TEXTS: Partial<Record<CatalogueStatus, typeof WELCOME_TEXT>> = {
  corrupt: {
    title: 'The catalogue is missing or damaged',
    message: 'Install it again to continue. Your cart and requisitions are safe.',
  },
  outdated: {
    title: 'This version needs a new catalogue',
    message: 'Install the latest catalogue to continue. Your cart and requisitions are safe.',
  },
  unreadable: {
    title: 'The catalogue could not be opened',
    message:
      'Nothing has been deleted. Try again, or restart the device, before you download it again.',
  },
};

/** Welcomes a new user, or says why a returning one needs a catalogue again. */
export function Introduction(): ReactNode {
  const { title, message } = STATUS_TEXTS[useAppSelector(selectCatalogueStatus)] ?? WELCOME_TEXT;
  const { height, fontScale } = useWindowDimensions();
  const hasStarted = useAppSelector(
    state => selectCatalogueDownload(state).lastError !== null || selectIsDownloadUnfinished(state),
  );
  if (hasStarted && height / fontScale < MIN_UNSCALED_HEIGHT) return null;

  return (
    <View style={styles.column}>
      <View style={styles.illustration}>
        <ShipIllustration />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="subhead" color="secondaryText" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, gap: 6, marginBottom: GROUP_SPACING },
  illustration: { borderRadius: CORNER_RADIUS, overflow: 'hidden', marginBottom: 12 },
  text: { textAlign: 'center' },
});
