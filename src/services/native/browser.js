import {Linking} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';

export const browser = {
  /** Opens an HTTP or HTTPS `url` in the system's browser sheet. */
  openUrl: async url => {
    try {
      await InAppBrowser.open(url, {
        // Any options object discards these defaults of iOS.
        animated: true,
        modalEnabled: true,
        dismissButtonStyle: 'close',

        showTitle: true,
        // Keeps a half-filled form when the user visits another app on Android.
        showInRecents: true,
        forceCloseOnRedirection: false,
      });
    } catch {
      // It rejects without a Custom Tabs browser, and on iOS while already open.
      await Linking.openURL(url);
    }
  },
};
