import NetInfo from '@react-native-community/netinfo';

// The default reachability check polls a Google server.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  /**
   * Calls `listener(isConnected)` with the current state and on every change.
   * Returns the function that unsubscribes.
   */
  subscribe: listener =>
    // `isConnected` is null while the state is unknown.
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),

  /** Reports the current state to the listeners. NetInfo misses changes in the background. */
  refresh: () => NetInfo.refresh(),
};
