import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { DownloadProgress } from './DownloadProgress';

const meta = {
  title: 'DownloadProgress',
  component: DownloadProgress,
  args: {
    status: { state: 'downloading', progress: 960_000, lastError: null, isRetryScheduled: false },
    total: { sizeBytes: 2_400_000 },
    onCancel: action('onCancel'),
  },
} satisfies Meta<typeof DownloadProgress>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Downloading: Story = {};
export const Paused: Story = { args: { status: { ...meta.args.status, state: 'none' } } };
