import type { Meta, StoryObj } from '@storybook/react-native';

import { CategoryTile } from './CategoryTile';

const meta = {
  title: 'CategoryTile',
  component: CategoryTile,
  args: { categoryId: '23' },
} satisfies Meta<typeof CategoryTile>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Standard: Story = {};
export const Unknown: Story = { args: { categoryId: '99' } };
