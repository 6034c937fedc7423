import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { Button } from '@app/components/Button/Button';

import { EmptyState } from './EmptyState';

const meta = {
  title: 'EmptyState',
  component: EmptyState,
  args: {
    icon: 'cart-outline',
    title: 'The cart is empty',
    message: 'Add items from the catalogue',
  },
} satisfies Meta<typeof EmptyState>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const WithAction: Story = {
  args: { children: <Button variant="tonal" label="Find items" onPress={action('onPress')} /> },
};
