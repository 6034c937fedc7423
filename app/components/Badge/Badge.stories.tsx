import type { Meta, StoryObj } from '@storybook/react-native';

import { Badge } from './Badge';

const meta = {
  title: 'Badge',
  component: Badge,
  args: { label: 'In cart: 4 PCS', tone: 'success' },
} satisfies Meta<typeof Badge>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Success: Story = {};
export const Warning: Story = { args: { label: 'Not in current catalogue', tone: 'warning' } };
