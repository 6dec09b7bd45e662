import {act, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {emitDeviceEvent} from '../../../test/support/deviceEvents';
import {setUpTestApp} from '../../../test/support/testApp';
import {advanceTime} from '../../../test/support/time';
import {showErrorToast} from '../toast';

const app = setUpTestApp();

const emitKeyboardEvent = (eventName, height) =>
  emitDeviceEvent(eventName, {endCoordinates: {height}});

/** Adds up how far `element` and its ancestors are raised from the window's bottom. */
const measureBottomOffset = (element = screen.getByText('Failed')) => {
  const isHost = typeof element.type === 'string';
  const {bottom = 0, transform = []} =
    (isHost && StyleSheet.flatten(element.props.style)) || {};
  const offset = bottom - (transform[0]?.translateY ?? 0);
  return element.parent ? offset + measureBottomOffset(element.parent) : offset;
};

beforeEach(async () => {
  await app.launch();
  act(() => showErrorToast('Failed'));
  await advanceTime(500);
});

it('raises a toast above the keyboard', async () => {
  await emitKeyboardEvent('keyboardDidShow', 300);

  expect(measureBottomOffset()).toBeGreaterThan(300);
});

it('lowers a toast when the keyboard closes', async () => {
  await emitKeyboardEvent('keyboardDidShow', 300);

  await emitKeyboardEvent('keyboardDidHide', 0);

  expect(measureBottomOffset()).toBe(76);
});
