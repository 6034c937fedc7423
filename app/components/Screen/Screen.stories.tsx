import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { Button } from '@app/components/Button/Button';
import { EmptyState } from '@app/components/EmptyState/EmptyState';

import { Screen } from './Screen';

const meta = {
  title: 'Screen',
  component: Screen,
  args: {
    title: 'Cart',
    actions: [{ label: 'Requisitions', onPress: action('onPress') }],
    footer: <Button isDisabled label="Export to Excel" onPress={action('onExport')} />,
    children: (
      <EmptyState
        icon="cart-outline"
        title="The cart is empty"
        message="Add items from the catalogue"
      />
    ),
  },
} satisfies Meta<typeof Screen>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
