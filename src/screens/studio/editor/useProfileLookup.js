import {skipToken} from '@reduxjs/toolkit/query/react';
import {useEffect, useState} from 'react';
import {MEMBER_ID_PATTERN} from '../../../constants/api';
import {normalizeMemberId} from '../../../store/studio/memberInput';
import {useGetProfileQuery} from '../../../store/studio/profileApi';

// Most prefixes of an ID are valid IDs too, and lookups are rate limited.
const DEBOUNCE_DELAY_MS = 600;

/** A failed refetch keeps the result of the last response. */
const getQueryStatus = ({currentData, error, isFetching}) => {
  if (currentData === null) {
    return 'notFound';
  }
  if (currentData) {
    return 'found';
  }
  return error && !isFetching ? 'unreachable' : 'loading';
};

/**
 * Looks up `typedId` with a debounce.
 *
 * @returns {{
 *   status: 'empty' | 'invalid' | 'loading' | 'found' | 'notFound' | 'unreachable',
 *   profile?: import('../../../services/api/types').PublicProfile,
 *   isFetching?: boolean,
 *   hasFailed?: boolean,
 *   refetch?: Function,
 * }}
 */
export const useProfileLookup = typedId => {
  const memberId = normalizeMemberId(typedId);
  const [queriedId, setQueriedId] = useState(memberId);
  const query = useGetProfileQuery(
    MEMBER_ID_PATTERN.test(queriedId) ? queriedId : skipToken,
  );

  useEffect(() => {
    const timer = setTimeout(() => setQueriedId(memberId), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [memberId]);

  if (!MEMBER_ID_PATTERN.test(memberId)) {
    return {status: memberId === '' ? 'empty' : 'invalid'};
  }
  if (memberId !== queriedId) {
    return {status: 'loading'};
  }
  const status = getQueryStatus(query);
  return {
    status,
    // Unlike `data`, `currentData` never holds the profile of an earlier ID.
    profile: status === 'found' ? query.currentData : undefined,
    isFetching: query.isFetching,
    hasFailed: query.isError,
    refetch: query.refetch,
  };
};
