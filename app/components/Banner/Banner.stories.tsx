import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { Banner } from './Banner';

const meta = {
  title: 'Banner',
  component: Banner,
  args: { tone: 'warning', title: 'Unit changed to BOX', message: 'This line is still in PCS.' },
} satisfies Meta<typeof Banner>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Warning: Story = {};
export const DangerWithAction: Story = {
  args: {
    tone: 'danger',
    title: 'No connection',
    message: undefined,
    action: { label: 'Retry', onPress: action('onPress') },
  },
};
