// What a user does and sees. Each function waits for its element to appear.
import {act, fireEvent, screen} from '@testing-library/react-native';
import {waitUntil} from './time';

export const findText = text => waitUntil(() => screen.getByText(text));

export const findRole = (role, name) =>
  waitUntil(() => screen.getByRole(role, {name}));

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

export const typeSearch = async text => {
  const searchField = await findRole('searchbox');
  await act(async () => fireEvent.changeText(searchField, text));
};

export const pullToRefresh = () =>
  act(async () => {
    screen.getByTestId('content-list').props.refreshControl.props.onRefresh();
  });
