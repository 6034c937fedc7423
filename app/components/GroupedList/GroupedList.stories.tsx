import type { ReactNode } from 'react';
import type { Meta, StoryObj } from '@storybook/react-native';

import { ListRow } from '@app/components/ListRow/ListRow';

import { GroupedList } from './GroupedList';

const GROUPS = ['M8', 'M10', 'M12'].map(thread => ({
  key: thread,
  title: thread,
  rows: Array.from({ length: 40 }, (_, index) => `Hexagon bolt, ${thread} x ${20 + index * 5} mm`),
}));

function BoltList(): ReactNode {
  return (
    <GroupedList
      groups={GROUPS}
      getRowKey={name => name}
      renderRow={name => <ListRow title={name} />}
    />
  );
}

const meta = { title: 'GroupedList', component: BoltList } satisfies Meta<typeof BoltList>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
