import { useState } from 'react';
import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { ListGroup } from '@app/components/ListGroup/ListGroup';

import { DateRow } from './DateRow';

const meta = {
  title: 'DateRow',
  component: DateRow,
  args: { label: 'Required by', value: '2027-03-15', onChange: action('onChange') },
} satisfies Meta<typeof DateRow>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Editable: Story = {
  render: function EditableStory(props) {
    const [value, setValue] = useState(props.value);
    return (
      <ListGroup>
        <DateRow {...props} value={value} onChange={setValue} />
      </ListGroup>
    );
  },
};
