import { Dimensions } from 'react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { SHACKLE } from '@test/factories/items';
import { setIsConnected } from '@test/support/app';
import { pressButton } from '@test/support/interactions';
import { openItem } from '@test/support/userFlows';

import { launchWithImages } from './imageFlows';

async function openViewer(thumbnailLabel = 'Image 1 of 3') {
  await launchWithImages();
  await openItem(SHACKLE);
  await pressButton(thumbnailLabel);
  await screen.findByRole('button', { name: 'Zoom in', disabled: false });
}

async function performGesture(testId: string, startEvent: object, endEvent: object) {
  await act(async () => {
    const gesture = createGestureController(testId);
    gesture.begin({ ...startEvent });
    gesture.activate({ ...startEvent });
    gesture.update({ ...endEvent });
    gesture.end({ ...endEvent });
  });
}

const pinchImage = (scale: number) => performGesture('viewer-pinch', { scale: 1 }, { scale });
const swipeLeft = () => performGesture('viewer-pan', { translationX: 0 }, { translationX: -500 });
const doubleTapImage = () => performGesture('viewer-double-tap', {}, {});

async function expectText(text: string) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

it('opens at the image whose thumbnail was pressed', async () => {
  await openViewer('Image 2 of 3');

  await expectText('2 of 3');
});

it('limits a pinch to 4×', async () => {
  await openViewer();

  await pinchImage(10);

  await expectText('4×');
});

it('limits a pinch to 1×', async () => {
  await openViewer();
  await pinchImage(2);
  await screen.findByText('2×');

  await pinchImage(0.1);

  await expectText('1×');
});

async function waitForScale(scale: number) {
  await waitFor(() =>
    expect(getAnimatedStyle(screen.getByRole('img')).transform).toContainEqual({ scale }),
  );
}

it('zooms in on a double tap', async () => {
  await openViewer();

  await doubleTapImage();

  await expectText('2.5×');
});

it('zooms out on a double tap of a zoomed image', async () => {
  await openViewer();
  await doubleTapImage();
  await waitForScale(2.5);

  await doubleTapImage();

  await expectText('1×');
});

it('shows the next image after a swipe', async () => {
  await openViewer();

  await swipeLeft();

  await expectText('2 of 3');
});

it('stays on a zoomed image after a swipe', async () => {
  await openViewer();
  await pinchImage(3);

  await swipeLeft();

  await expectText('3×');
  await expectText('1 of 3');
});

it('resets the zoom when a button changes the image', async () => {
  await openViewer();
  await pressButton('Zoom in');
  await screen.findByText('2×');

  await pressButton('Next image');

  await expectText('2 of 3');
  await expectText('1×');
});

it('pans through an accessibility action', async () => {
  await openViewer();
  await pressButton('Zoom in');
  await screen.findByText('2×');

  await fireEvent(screen.getByRole('img'), 'accessibilityAction', {
    nativeEvent: { actionName: 'panLeft' },
  });

  const translateX = Dimensions.get('window').width / 2;
  await waitFor(() =>
    expect(getAnimatedStyle(screen.getByRole('img')).transform).toContainEqual({ translateX }),
  );
});

it('shows the placeholder offline', async () => {
  const { device } = await launchWithImages();
  await setIsConnected(device, false);
  await openItem(SHACKLE);

  await pressButton(/^Image 1 of 3/);

  await expectText('1 of 3');
  await expectText('Image available when online');
});

it('returns to the item on Close', async () => {
  await openViewer();

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Image 1 of 3' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
});
