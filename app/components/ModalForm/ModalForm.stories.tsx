import type { ReactNode } from 'react';
import type { Meta, StoryObj } from '@storybook/react-native';
import { useForm } from 'react-hook-form';

import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { FormTextField } from '@app/components/TextFieldRow/FormTextField';

import { ModalForm } from './ModalForm';

function ReferenceForm(): ReactNode {
  const form = useForm({ defaultValues: { reference: '' } });
  return (
    <ModalForm title="Requisition" form={form} onSave={() => false}>
      <ListGroup>
        <FormTextField
          control={form.control}
          name="reference"
          label="Reference"
          validateText={text => (text ? undefined : 'Enter a reference.')}
        />
      </ListGroup>
    </ModalForm>
  );
}

const meta = { title: 'ModalForm', component: ReferenceForm } satisfies Meta<typeof ReferenceForm>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
