import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { ActionRow } from './ActionRow';

const meta = {
  title: 'ActionRow',
  component: ActionRow,
  args: {
    tile: { icon: 'refresh', color: 'green' },
    title: 'Check for update',
    onPress: action('onPress'),
  },
} satisfies Meta<typeof ActionRow>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Idle: Story = {};
export const Busy: Story = { args: { isBusy: true } };
