import { type ReactNode, useState } from 'react';
import type { Meta, StoryObj } from '@storybook/react-native';

import { QuantitySheet } from './QuantitySheet';

const ITEMS = [
  { code: '000140', name: 'Onions, red, fresh', unit: 'KG' },
  { code: '190210', name: 'Work gloves, leather palm, size L', unit: 'PRS' },
];

function ItemSheet(): ReactNode {
  const [values, setValues] = useState<Record<string, number | null>>({ '000140': 12.5 });
  return (
    <QuantitySheet
      title="Quantities"
      groups={[{ key: 'items', rows: ITEMS }]}
      getRowKey={item => item.code}
      describeRow={({ code, name, unit }) => ({
        title: name,
        detail: code,
        unit,
        fields: [{ label: 'Order', kind: 'optional', value: values[code] ?? null }],
      })}
      onChange={({ code }, value) => {
        setValues({ ...values, [code]: value });
        return null;
      }}
    />
  );
}

const meta = { title: 'QuantitySheet', component: ItemSheet } satisfies Meta<typeof ItemSheet>;
export default meta;

export const Default: StoryObj<typeof meta> = {};
