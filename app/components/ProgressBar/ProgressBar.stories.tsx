import type { Meta, StoryObj } from '@storybook/react-native';

import { ProgressBar } from './ProgressBar';

const meta = {
  title: 'ProgressBar',
  component: ProgressBar,
  args: { label: 'Download', percent: 40 },
} satisfies Meta<typeof ProgressBar>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Partial: Story = {};
export const Complete: Story = { args: { percent: 100 } };
