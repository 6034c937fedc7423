import type { Meta, StoryObj } from '@storybook/react-native';

import { FieldError } from './FieldError';

const meta = {
  title: 'FieldError',
  component: FieldError,
  args: { message: 'PCS needs a whole number.' },
} satisfies Meta<typeof FieldError>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
