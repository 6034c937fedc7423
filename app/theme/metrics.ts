import { useWindowDimensions } from 'react-native';

export const PAGE_MARGIN = 16;
export const GROUP_SPACING = 24;
export const CORNER_RADIUS = 12;
export const MIN_ROW_HEIGHT = 50;
export const MIN_TOUCH_SIZE = 48;
export const BODY_FONT_SIZE = 17;
/** iOS offers more than 350%, at which one word no longer fits a row. */
export const MAX_FONT_SCALE = 2;
export const MAX_CONTENT_WIDTH = 720;

/** The column that holds a screen's content: inset on a phone, centred on a tablet. */
export const CONTENT_COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  paddingHorizontal: PAGE_MARGIN,
} as const;

/** The outline of a sheet that rises from the bottom edge. */
export const SHEET_SHAPE = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  borderTopLeftRadius: 20,
  borderTopRightRadius: 20,
} as const;

const MIN_UNSCALED_WIDTH = 280;

/** Returns whether text is so large for the window that side-by-side content has to stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_UNSCALED_WIDTH;
}
