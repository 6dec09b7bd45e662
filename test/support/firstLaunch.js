import {consentChanged} from '../../src/store/notifications/notificationsSlice';
import {disclaimerAccepted} from '../../src/store/settingsSlice';

/** The actions that take a fresh install past its first-launch screens. */
export const FIRST_LAUNCH_ACTIONS = [
  disclaimerAccepted(),
  consentChanged(false),
];
