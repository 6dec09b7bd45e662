import {Linking} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';

// InAppBrowser.open settles when its sheet closes.
let pendingOpenCount = 0;

export const browser = {
  /** Opens an HTTP or HTTPS `url` in the system's browser sheet. */
  openUrl: async url => {
    pendingOpenCount += 1;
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
    } finally {
      pendingOpenCount -= 1;
    }
  },

  /** Closes the browser sheet, if it is open. */
  close: () => {
    // On iOS, the library dismisses whichever view controller is presented.
    if (pendingOpenCount > 0) {
      InAppBrowser.close();
    }
  },
};
