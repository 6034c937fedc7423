import { Platform } from 'react-native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { datePickerModule } from '@test/native/fakeNativeModules';

import { DatePicker } from './DatePicker';

const SELECTED_DATE = new Date(2027, 2, 15);

function createPicker(props = {}) {
  return (
    <DatePicker
      value={new Date(2027, 2, 1)}
      onSelect={jest.fn()}
      onDismiss={jest.fn()}
      {...props}
    />
  );
}

if (Platform.OS === 'ios') {
  it('reports the date that is selected in the calendar', async () => {
    const onSelect = jest.fn();
    await render(createPicker({ onSelect }));

    await fireEvent(screen.root, 'change', {
      nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 },
    });

    expect(onSelect).toHaveBeenCalledWith(SELECTED_DATE);
  });
} else {
  it('reports the date that is confirmed in the dialog', async () => {
    const onSelect = jest.fn();
    datePickerModule.open.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: SELECTED_DATE.getTime(),
      utcOffset: 0,
    });

    await render(createPicker({ onSelect }));

    await waitFor(() => expect(onSelect).toHaveBeenCalledWith(SELECTED_DATE));
  });

  it('reports that the dialog was dismissed', async () => {
    const onDismiss = jest.fn();
    datePickerModule.open.mockResolvedValue({ action: 'dismissedAction' });

    await render(createPicker({ onDismiss }));

    await waitFor(() => expect(onDismiss).toHaveBeenCalled());
  });

  it('does not reopen the dialog when the parent renders again', async () => {
    datePickerModule.open.mockReturnValue(new Promise(() => {}));
    await render(createPicker());

    await screen.rerender(createPicker());

    expect(datePickerModule.open).toHaveBeenCalledTimes(1);
  });
}
