import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { Button } from './Button';

const meta = {
  title: 'Button',
  component: Button,
  args: { label: 'Export to Excel', onPress: action('onPress') },
} satisfies Meta<typeof Button>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Filled: Story = { args: { icon: 'export-variant' } };
export const Tonal: Story = { args: { variant: 'tonal' } };
export const Text: Story = { args: { variant: 'text' } };
export const Disabled: Story = { args: { isDisabled: true } };
export const Loading: Story = { args: { isLoading: true } };
