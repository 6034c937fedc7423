import type { Meta, StoryObj } from '@storybook/react-native';

import { AppText } from './AppText';

const meta = {
  title: 'AppText',
  component: AppText,
  args: { children: 'Bow shackle, galvanised, 16 mm' },
} satisfies Meta<typeof AppText>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Body: Story = {};
export const Title: Story = { args: { variant: 'title' } };
export const Code: Story = {
  args: { variant: 'code', color: 'secondaryText', children: '230410' },
};
export const Footnote: Story = { args: { variant: 'footnote', color: 'secondaryText' } };
