import type { Meta, StoryObj } from '@storybook/react-native';

import { Icon } from './Icon';

const meta = { title: 'Icon', component: Icon, args: { name: 'anchor' } } satisfies Meta<
  typeof Icon
>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const LargePrimary: Story = { args: { size: 48, color: 'primary' } };
