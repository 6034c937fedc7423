import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { FilterChip } from './FilterChip';

const meta = {
  title: 'FilterChip',
  component: FilterChip,
  args: { label: 'Hand Tools', resultCount: 1204, isSelected: false, onPress: action('onPress') },
} satisfies Meta<typeof FilterChip>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Unselected: Story = {};
export const Selected: Story = { args: { isSelected: true } };
