import {skipToken} from '@reduxjs/toolkit/query/react';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useGetEventQuery} from '../../../store/api/eventApi';
import {eventRefreshed} from '../../../store/studio/studioDraftSlice';
import {hasEventEnded} from '../../../utils/hasEventEnded';

/**
 * The event of an invitation in the card's language, as the server last described it.
 *
 * @returns {{
 *   event: ?import('../../../services/api/types').Event,
 *   eventStatus: 'none' | 'loading' | 'upcoming' | 'ended' | 'withdrawn',
 * }}
 */
export const useDraftEvent = (draft, lang) => {
  const dispatch = useDispatch();
  const now = useCurrentTime();
  const storedEvent = draft.type === 'invitation' ? draft.event : null;
  const {currentData, isFetching} = useGetEventQuery(
    storedEvent ? {id: storedEvent.id, lang} : skipToken,
  );
  const hasResponse = currentData !== undefined;

  useEffect(() => {
    if (hasResponse) {
      dispatch(eventRefreshed(currentData));
    }
  }, [dispatch, hasResponse, currentData]);

  if (!storedEvent) {
    return {event: null, eventStatus: 'none'};
  }
  const event = currentData ?? storedEvent;
  if (hasResponse ? currentData === null : draft.isEventWithdrawn) {
    return {event, eventStatus: 'withdrawn'};
  }
  if (hasEventEnded(event, now)) {
    return {event, eventStatus: 'ended'};
  }
  const isAwaitingTranslation =
    isFetching && !hasResponse && event.lang !== lang;
  return {event, eventStatus: isAwaitingTranslation ? 'loading' : 'upcoming'};
};
