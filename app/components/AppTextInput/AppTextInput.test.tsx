import { createRef } from 'react';
import { Platform } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppTextInput } from './AppTextInput';

it('selects the text on focus where the platform does not', async () => {
  const ref = createRef();
  await render(<AppTextInput ref={ref} aria-label="Quantity" selectTextOnFocus value="12" />);
  ref.current.setSelection = jest.fn();

  await fireEvent(screen.getByLabelText('Quantity'), 'focus');

  expect(ref.current.setSelection.mock.calls).toEqual(
    Platform.select({ ios: [[0, 2]], android: [] }),
  );
});
