import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { ListRow } from '@app/components/ListRow/ListRow';

import { SwipeToDelete } from './SwipeToDelete';

const meta = {
  title: 'SwipeToDelete',
  component: SwipeToDelete,
  args: {
    rowKey: 'line',
    onDelete: action('onDelete'),
    children: <ListRow title="Swipe left to delete" />,
  },
} satisfies Meta<typeof SwipeToDelete>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
