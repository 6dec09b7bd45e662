import {act, fireEvent} from '@testing-library/react-native';
import {findRole} from './user';

// Touch timestamps count from the phone's boot, so no test resets them.
let timeStamp = 0;

/** Presses an element with a touch that follows the previous one after `delayMs`. */
export const tapRole = async (
  role,
  name,
  {delayMs = 1000, pageY = 400} = {},
) => {
  const element = await findRole(role, name);
  timeStamp += delayMs;
  await act(async () => {
    fireEvent.press(element, {timeStamp, nativeEvent: {pageX: 200, pageY}});
  });
};
