import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { QueryFallback } from './QueryFallback';

const meta = {
  title: 'QueryFallback',
  component: QueryFallback,
  args: { query: { data: undefined, hasFailed: true, reloadData: action('reloadData') } },
} satisfies Meta<typeof QueryFallback>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Failed: Story = {};
export const NotFound: Story = {
  args: { query: { ...meta.args.query, data: null, hasFailed: false } },
};
