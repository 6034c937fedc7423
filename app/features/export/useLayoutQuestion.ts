import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';

import type { LayoutQuestion } from './thunks';

export function useLayoutQuestion(): LayoutQuestion {
  const { showMenu } = useActionSheets();
  return omittedLabels =>
    new Promise(resolve =>
      showMenu({
        title: 'Some details are not on the company form',
        message: `It has no place for: ${omittedLabels.join(', ')}.`,
        options: [
          { label: 'Export without them', onSelect: () => resolve('form') },
          { label: 'Use the standard layout', onSelect: () => resolve('standard') },
        ],
        onCancel: () => resolve(null),
      }),
    );
}
