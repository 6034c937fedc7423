import type { Meta, StoryObj } from '@storybook/react-native';

import { ListRow } from '@app/components/ListRow/ListRow';

import { AnswerRow } from './AnswerRow';

const meta = {
  title: 'AnswerRow',
  component: AnswerRow,
  args: {
    children: <ListRow title="Work gloves, 20 doz" />,
    answers: [{ title: 'Order 240 PRS', detail: '20 doz × 12 = 240 PRS', onPress: () => {} }],
  },
} satisfies Meta<typeof AnswerRow>;
export default meta;

export const Conversion: StoryObj<typeof meta> = {};
