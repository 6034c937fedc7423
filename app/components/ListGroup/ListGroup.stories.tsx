import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { ListRow } from '@app/components/ListRow/ListRow';

import { ListGroup } from './ListGroup';

const meta = {
  title: 'ListGroup',
  component: ListGroup,
  args: {
    title: 'Requisition',
    children: (
      <>
        <ListRow title="Reference" detail="014/2027" />
        <ListRow title="Department" detail="Engine" />
      </>
    ),
  },
} satisfies Meta<typeof ListGroup>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = { args: { footer: 'Only filled fields are exported.' } };
export const LargeTitle: Story = {
  args: { hasLargeTitle: true, action: { label: 'Edit', onPress: action('onPress') } },
};
