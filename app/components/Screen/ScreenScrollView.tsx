import { ScrollView } from 'react-native';
import type { ReactNode } from 'react';

import { SCREEN_SCROLL_PROPS } from './scrollProps';

export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  return <ScrollView {...SCREEN_SCROLL_PROPS}>{children}</ScrollView>;
}
