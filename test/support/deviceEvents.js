import {act} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

export const emitDeviceEvent = (eventName, event) =>
  act(async () => DeviceEventEmitter.emit(eventName, event));
