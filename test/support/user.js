// What a user does and sees. Each function waits for its element to appear.
import assert from 'node:assert';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {waitUntil} from './time';

// A failing getBy query prints the whole tree, which is too slow for every poll.
const findElement = (queryElement, getElement) =>
  waitUntil(() => queryElement() ?? assert.fail()).catch(getElement);

export const findText = text =>
  findElement(
    () => screen.queryByText(text),
    () => screen.getByText(text),
  );

export const findRole = (role, name) =>
  findElement(
    () => screen.queryByRole(role, {name}),
    () => screen.getByRole(role, {name}),
  );

export const waitForTextRemoval = text =>
  waitUntil(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

export const pressRole = async (role, name) => {
  const element = await findRole(role, name);
  await act(async () => {
    fireEvent.press(element);
  });
};

export const pressButton = name => pressRole('button', name);

export const openTab = name => pressRole('tab', name);

export const openMoreEntry = async label => {
  await pressButton('More');
  await pressButton(label);
};

export const focusSearch = () =>
  act(async () => fireEvent(screen.getByRole('searchbox'), 'focus'));

export const typeSearch = async text => {
  const searchField = await findRole('searchbox');
  await act(async () => fireEvent.changeText(searchField, text));
};

export const pullToRefresh = () =>
  act(async () => {
    screen.getByTestId('content-list').props.refreshControl.props.onRefresh();
  });
