import type { ReactNode } from 'react';

import { Icon, type IconName } from '@app/components/Icon/Icon';
import { ListRow } from '@app/components/ListRow/ListRow';
import type { Tone } from '@app/theme/colors';

interface CommandRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  onPress: () => void;
}

export function CommandRow({ icon, tone = 'primary', ...rowProps }: CommandRowProps): ReactNode {
  return <ListRow {...rowProps} titleColor={tone} leading={<Icon name={icon} color={tone} />} />;
}
