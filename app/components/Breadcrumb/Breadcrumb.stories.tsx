import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { Breadcrumb } from './Breadcrumb';

const LINKS = ['Catalogue', 'Rigging Equipment & General Deck Items', 'Shackles'].map(label => ({
  label,
  onPress: action(label),
}));

const meta = { title: 'Breadcrumb', component: Breadcrumb } satisfies Meta<typeof Breadcrumb>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Short: Story = { args: { links: LINKS.slice(0, 1) } };
export const Long: Story = { args: { links: LINKS } };
