import { TextInput } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppTextInput } from './AppTextInput';

it('selects its text on focus', async () => {
  await render(<AppTextInput aria-label="Quantity" selectsOnFocus value="12" />);

  await fireEvent(screen.getByLabelText('Quantity'), 'focus');

  expect(jest.mocked(TextInput.prototype.setSelection).mock.calls).toEqual([[0, 2]]);
});
