import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { Button } from '@app/components/Button/Button';

import { ButtonRow } from './ButtonRow';

const meta = {
  title: 'ButtonRow',
  component: ButtonRow,
  args: {
    children: ['Update quantity', 'Add to cart'].map(label => (
      <Button key={label} label={label} onPress={action(label)} />
    )),
  },
} satisfies Meta<typeof ButtonRow>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
