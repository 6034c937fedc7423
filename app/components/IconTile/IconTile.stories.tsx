import type { Meta, StoryObj } from '@storybook/react-native';

import { IconTile } from './IconTile';

const meta = {
  title: 'IconTile',
  component: IconTile,
  args: { icon: 'anchor', color: 'navy' },
} satisfies Meta<typeof IconTile>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const Large: Story = { args: { icon: 'lifebuoy', color: 'red', size: 64 } };
