import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { DownloadBar } from './DownloadBar';

const meta = {
  title: 'DownloadBar',
  component: DownloadBar,
  args: {
    runningLabel: 'Downloading update',
    status: { state: 'downloading', progress: 24_000, lastError: null, isRetryScheduled: false },
    total: { sizeBytes: 60_000 },
    actions: [{ label: 'Cancel', onPress: action('onPress') }],
  },
} satisfies Meta<typeof DownloadBar>;
export default meta;

export const Downloading: StoryObj<typeof meta> = {};
