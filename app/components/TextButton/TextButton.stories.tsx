import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { TextButton } from './TextButton';

const meta = {
  title: 'TextButton',
  component: TextButton,
  args: { label: 'Edit', onPress: action('onPress') },
} satisfies Meta<typeof TextButton>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const Emphasized: Story = { args: { isEmphasized: true } };
export const Disabled: Story = { args: { isDisabled: true } };
