import type { Meta, StoryObj } from '@storybook/react-native';

import { FailureBanner } from './FailureBanner';

const meta = {
  title: 'FailureBanner',
  component: FailureBanner,
  args: { failure: { reason: 'noConnection' } },
} satisfies Meta<typeof FailureBanner>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Network: Story = {};
export const Unknown: Story = { args: { failure: { reason: 'unknown' } } };
