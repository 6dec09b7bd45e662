import {isOfflineCause, useFailureCause} from './useFailureCause';

/** @param {import('../services/api/createHttpClient').ApiFailure} [failure] */
export const useIsOffline = failure => isOfflineCause(useFailureCause(failure));
