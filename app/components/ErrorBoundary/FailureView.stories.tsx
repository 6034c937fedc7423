import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { FailureView } from './FailureView';

const meta = {
  title: 'FailureView',
  component: FailureView,
  args: {
    title: 'Something went wrong',
    message: 'Your cart is kept.',
    onRetry: action('onRetry'),
  },
} satisfies Meta<typeof FailureView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
