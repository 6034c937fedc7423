import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { AppText } from '@app/components/AppText/AppText';
import { IconButton } from '@app/components/IconButton/IconButton';

import { RowFrame } from './RowFrame';

const meta = {
  title: 'RowFrame',
  component: RowFrame,
  args: { children: <AppText>Any content</AppText>, onPress: action('onPress') },
} satisfies Meta<typeof RowFrame>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const WithButton: Story = {
  args: {
    trailingButton: <IconButton icon="plus-circle-outline" label="Add" onPress={action('onAdd')} />,
  },
};
