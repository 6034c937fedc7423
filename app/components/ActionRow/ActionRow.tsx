import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { IconTile, type IconTileProps } from '@app/components/IconTile/IconTile';
import { ListRow } from '@app/components/ListRow/ListRow';
import { useThemeColors } from '@app/theme/colors';

interface ActionRowProps {
  tile: IconTileProps;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A row that starts an operation, and shows a spinner while it runs. */
export function ActionRow({
  tile,
  isDestructive = false,
  isBusy = false,
  isDisabled = false,
  ...rowProps
}: ActionRowProps): ReactNode {
  const colors = useThemeColors();
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile {...tile} />}
      trailing={isBusy && <ActivityIndicator aria-hidden color={colors.secondaryText} />}
      titleColor={isDestructive ? 'danger' : 'primary'}
      isDisabled={isDisabled || isBusy}
    />
  );
}
