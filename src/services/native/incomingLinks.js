import {Linking, Platform, Settings} from 'react-native';

// SceneDelegate.swift writes this key. With scenes, Linking misses a link that starts the app.
const PENDING_LINK_KEY = 'pendingLinkUrl';

const watchUserDefaults = listener => {
  const takePendingLink = () => {
    const url = Settings.get(PENDING_LINK_KEY);
    if (url) {
      // A null property never reaches the native module, and would leave the link stored.
      Settings.set({[PENDING_LINK_KEY]: ''});
      listener(url);
    }
  };
  const watchId = Settings.watchKeys(PENDING_LINK_KEY, takePendingLink);
  takePendingLink();
  return () => Settings.clearWatch(watchId);
};

const watchIntents = listener => {
  // MainActivity.kt keeps the latest link as its intent, and clears a replayed one.
  Linking.getInitialURL().then(url => url && listener(url));
  const subscription = Linking.addEventListener('url', ({url}) =>
    listener(url),
  );
  return () => subscription.remove();
};

export const incomingLinks = {
  /**
   * Calls `listener(url)` for each Universal Link or App Link, including the
   * latest one that preceded the call. Returns the function that unsubscribes.
   */
  subscribe: Platform.OS === 'ios' ? watchUserDefaults : watchIntents,
};
