import type { Meta, StoryObj } from '@storybook/react-native';

import { HighlightedText } from './HighlightedText';

const meta = {
  title: 'HighlightedText',
  component: HighlightedText,
  args: { text: 'Bow shackle, galvanised, 16 mm' },
} satisfies Meta<typeof HighlightedText>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Plain: Story = {};
export const Matched: Story = { args: { terms: ['shack', 'galv'] } };
