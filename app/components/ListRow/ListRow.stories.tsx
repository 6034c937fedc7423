import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { IconTile } from '@app/components/IconTile/IconTile';

import { ListRow } from './ListRow';

const meta = { title: 'ListRow', component: ListRow } satisfies Meta<typeof ListRow>;
export default meta;

type Story = StoryObj<typeof meta>;

export const WithDetail: Story = { args: { title: 'Unit', detail: 'PCS' } };
export const Link: Story = {
  args: {
    title: 'Hand Tools',
    subtitle: '61 · 4,200 items',
    hasChevron: true,
    leading: <IconTile icon="wrench" color="blue" />,
    onPress: action('onPress'),
  },
};
export const Destructive: Story = {
  args: { title: 'Delete catalogue', titleColor: 'danger', onPress: action('onPress') },
};
