import { useState } from 'react';
import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { ListGroup } from '@app/components/ListGroup/ListGroup';

import { PickerRow } from './PickerRow';

const meta = {
  title: 'PickerRow',
  component: PickerRow,
  args: {
    label: 'Department',
    value: 'deck',
    options: [
      { value: 'deck', label: 'Deck' },
      { value: 'engine', label: 'Engine' },
    ],
    onChange: action('onChange'),
  },
} satisfies Meta<typeof PickerRow>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Editable: Story = {
  render: function EditableStory(props) {
    const [value, setValue] = useState(props.value);
    return (
      <ListGroup>
        <PickerRow {...props} value={value} onChange={setValue} />
      </ListGroup>
    );
  },
};
