import { ActionSheetIOS, Platform } from 'react-native';
import { beforeEach, expect, jest } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

type IosActionSheet = Parameters<typeof ActionSheetIOS.showActionSheetWithOptions>;

/** iOS draws action sheets natively, so they are not in the rendered tree. */
let openIosActionSheet: IosActionSheet | undefined;

beforeEach(() => {
  openIosActionSheet = undefined;
  jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation((...actionSheet) => {
    openIosActionSheet = actionSheet;
  });
});

function findIosActionSheet(): Promise<IosActionSheet> {
  return waitFor(() => {
    if (!openIosActionSheet) throw new Error('no action sheet is open');
    return openIosActionSheet;
  });
}

/** Waits for an enabled button whose label or text is `name`, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/**
 * Presses a button twice at the same instant. React renders after the second press, so that a
 * `disabled` prop cannot hide a missing guard.
 */
export async function doubleTap(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  const { now } = performance;
  const timeMs = performance.now();
  performance.now = () => timeMs;
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
    performance.now = now;
  });
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(title: 'Catalogue' | 'Search' | 'Cart'): Promise<void> {
  await fireEvent.press(await screen.findByLabelText(new RegExp(`^${title} tab`)));
}

/** Chooses an option in the `PickerRow` labelled `label`. */
export async function choosePickerOption(label: string, value: string): Promise<void> {
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${label}, `));
  await fireEvent(screen.getByLabelText(label), 'valueChange', value);
}

/** Returns the title and message of the open action sheet, on iOS. */
export async function readActionSheetText(): Promise<string> {
  const [{ title, message }] = await findIosActionSheet();
  return [title, message].filter(Boolean).join('\n');
}

/** Waits for an action sheet, and chooses the option labelled `label`. */
export async function chooseAction(label: string): Promise<void> {
  if (Platform.OS === 'ios') {
    const [{ options }, onSelect] = await findIosActionSheet();
    openIosActionSheet = undefined;
    expect(options).toContain(label);
    await act(() => void onSelect(options.indexOf(label)));
    return;
  }

  // The Android sheet ignores presses until it has finished opening.
  const option = await screen.findByRole('button', { name: label });
  await waitFor(async () => {
    await fireEvent.press(option);
    expect(screen.queryAllByRole('button', { name: label }).includes(option)).toBe(false);
  });
}
