import { useState } from 'react';
import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { SearchField } from './SearchField';

const meta = {
  title: 'SearchField',
  component: SearchField,
  args: { label: 'Search the catalogue', value: 'shackle', onChangeText: action('onChangeText') },
} satisfies Meta<typeof SearchField>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Editable: Story = {
  render: function EditableStory(props) {
    const [value, setValue] = useState(props.value);
    return <SearchField {...props} value={value} onChangeText={setValue} />;
  },
};
