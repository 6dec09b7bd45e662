import {connectivityChanged} from '../deviceSlice';
import {contentApi} from './contentApi';

const {onOnline, onOffline} = contentApi.internalActions;

/** Drives the `refetchOnReconnect` of RTK Query. */
export const reconnectListener = {
  actionCreator: connectivityChanged,
  effect: ({payload: isConnected}, {dispatch}) => {
    dispatch(isConnected ? onOnline() : onOffline());
  },
};
