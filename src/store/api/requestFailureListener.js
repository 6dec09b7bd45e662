import {showErrorToast} from '../../feedback/toast';
import {requestFailed, selectIsConnected} from '../deviceSlice';

// These are responses that the caller handles, not faults.
const EXPECTED_CODES = [
  'newsletter_not_found',
  'advice_not_found',
  'event_not_found',
  'profile_not_found',
  'device_not_found',
];

export const requestFailureListener = {
  actionCreator: requestFailed,
  effect: ({payload: failure}, {getState, extra: {adapters, i18n}}) => {
    if (
      EXPECTED_CODES.includes(failure.code) ||
      !selectIsConnected(getState())
    ) {
      return;
    }
    const {method, route, status, kind, isSilent} = failure;
    const message = `${method} ${route} failed: ${status ?? kind}`;
    // These errors all have the same stack, so the message is their group name.
    adapters.crashReporter.recordError(new Error(message), message);
    // An unreachable server shows as the offline banner instead.
    if (kind === 'rejected' && !isSilent) {
      showErrorToast(i18n.t('errors.request'));
    }
  },
};
