import { PAGE_MARGIN } from '@app/theme/metrics';

/** Props of every scroll view that fills a screen. */
export const SCREEN_SCROLL_PROPS = {
  // On iOS the content scrolls under the header and collapses the large title.
  contentInsetAdjustmentBehavior: 'automatic',
  contentContainerStyle: { paddingTop: PAGE_MARGIN / 2 },
  keyboardShouldPersistTaps: 'handled',
} as const;
