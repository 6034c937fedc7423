import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { Button } from '@app/components/Button/Button';

import { BottomSheet } from './BottomSheet';

const meta = {
  title: 'BottomSheet',
  component: BottomSheet,
  args: {
    title: 'Bow shackle, galvanised, 16 mm',
    subtitle: '230410 · PCS',
    onClose: action('onClose'),
    children: <Button label="Add to cart" onPress={action('onPress')} />,
  },
} satisfies Meta<typeof BottomSheet>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
