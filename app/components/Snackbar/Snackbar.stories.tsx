import type { ReactNode } from 'react';
import type { Meta, StoryObj } from '@storybook/react-native';
import { action } from 'storybook/actions';

import { Button } from '@app/components/Button/Button';

import { SnackbarHost, useSnackbar } from './Snackbar';

function SnackbarTrigger(): ReactNode {
  const showSnackbar = useSnackbar();
  const message = { text: 'Line deleted', action: { label: 'Undo', onPress: action('onUndo') } };
  return (
    <>
      <Button label="Show message" onPress={() => showSnackbar(message)} />
      <SnackbarHost />
    </>
  );
}

const meta = { title: 'Snackbar', component: SnackbarTrigger } satisfies Meta<
  typeof SnackbarTrigger
>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
