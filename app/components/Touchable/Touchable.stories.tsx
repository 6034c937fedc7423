import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { AppText } from '@app/components/AppText/AppText';

import { Touchable } from './Touchable';

const meta = {
  title: 'Touchable',
  component: Touchable,
  args: {
    children: <AppText>Press and hold</AppText>,
    style: { padding: 16 },
    onPress: action('onPress'),
  },
} satisfies Meta<typeof Touchable>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
