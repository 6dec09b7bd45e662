import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, StyleSheet} from 'react-native';
import {setUpTestApp} from '../../../test/support/testApp';
import {advanceTime} from '../../../test/support/time';
import {showErrorToast} from '../toast';

const app = setUpTestApp();

const emitKeyboardEvent = (eventName, height) =>
  act(() => DeviceEventEmitter.emit(eventName, {endCoordinates: {height}}));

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

it('raises a toast above the keyboard', () => {
  emitKeyboardEvent('keyboardDidShow', 300);

  expect(measureBottomOffset()).toBeGreaterThan(300);
});

it('lowers a toast when the keyboard closes', () => {
  emitKeyboardEvent('keyboardDidShow', 300);

  emitKeyboardEvent('keyboardDidHide', 0);

  expect(measureBottomOffset()).toBe(76);
});
