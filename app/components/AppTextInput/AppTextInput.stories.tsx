import type { Meta, StoryObj } from '@storybook/react-native';

import { AppTextInput } from './AppTextInput';

const meta = {
  title: 'AppTextInput',
  component: AppTextInput,
  args: { placeholder: 'Delivery port' },
} satisfies Meta<typeof AppTextInput>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Empty: Story = {};
export const Filled: Story = { args: { defaultValue: 'Rotterdam' } };
