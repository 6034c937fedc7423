import type { Meta, StoryObj } from '@storybook/react-native';

import { PageNote } from './PageNote';

const meta = {
  title: 'PageNote',
  component: PageNote,
  args: { text: 'Version 2027.1 · 7 Jan 2027' },
} satisfies Meta<typeof PageNote>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
