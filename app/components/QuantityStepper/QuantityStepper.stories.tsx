import { useState } from 'react';
import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { QuantityStepper } from './QuantityStepper';

const meta = {
  title: 'QuantityStepper',
  component: QuantityStepper,
  args: { value: '2', unit: 'PCS', onChange: action('onChange') },
} satisfies Meta<typeof QuantityStepper>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Editable: Story = {
  render: function EditableStory(props) {
    const [value, setValue] = useState(props.value);
    return <QuantityStepper {...props} value={value} onChange={setValue} />;
  },
};
export const Invalid: Story = { args: { value: '1.5', error: 'PCS needs a whole number.' } };
