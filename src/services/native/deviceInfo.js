import {getUniqueId, getVersion} from 'react-native-device-info';

export const deviceInfo = {
  getAppVersion: () => getVersion(),

  /**
   * The ID survives reinstallation and is the only key to the device's
   * registration. Send it only after consent, and never log it.
   *
   * @returns {Promise<string>}
   */
  getDeviceId: () => getUniqueId(),
};
