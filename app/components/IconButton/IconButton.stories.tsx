import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { IconButton } from './IconButton';

const meta = {
  title: 'IconButton',
  component: IconButton,
  args: { icon: 'cog-outline', label: 'Settings', onPress: action('onPress') },
} satisfies Meta<typeof IconButton>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const Disabled: Story = { args: { isDisabled: true } };
