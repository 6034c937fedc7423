import type { ReactNode } from 'react';
import type { Meta, StoryObj } from '@storybook/react-native';

import { Button } from '@app/components/Button/Button';

import { useActionSheets } from './useActionSheets';

function ConfirmationTrigger(): ReactNode {
  const { requestConfirmation } = useActionSheets();
  const confirmation = { title: 'Clear the cart?', confirmLabel: 'Remove 3 lines' };
  return <Button label="Clear cart" onPress={() => requestConfirmation(confirmation)} />;
}

const meta = { title: 'ActionSheet', component: ConfirmationTrigger } satisfies Meta<
  typeof ConfirmationTrigger
>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Default: Story = {};
