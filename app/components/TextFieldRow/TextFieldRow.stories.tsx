import { useState } from 'react';
import type { Meta, StoryObj } from '@storybook/react-native';

import { TextFieldRow } from './TextFieldRow';

const meta = {
  title: 'TextFieldRow',
  component: TextFieldRow,
  args: { label: 'Reference', value: '014/2027', maxLength: 30 },
} satisfies Meta<typeof TextFieldRow>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Editable: Story = {
  render: function EditableStory(props) {
    const [value, setValue] = useState(props.value);
    return <TextFieldRow {...props} value={value} onChangeText={setValue} />;
  },
};
export const Invalid: Story = {
  args: { label: 'IMO number', value: '1234560', error: 'This is not a valid IMO number.' },
};
