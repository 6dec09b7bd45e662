import {skipToken} from '@reduxjs/toolkit/query/react';
import {useTranslation} from 'react-i18next';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useGetEventQuery} from '../../../store/api/eventApi';
import {hasEventEnded} from '../../../utils/hasEventEnded';

const SCHEDULE_FIELDS = ['startsAt', 'endsAt', 'location'];

/**
 * Why the event on a kept card's image is outdated, or null.
 *
 * @returns {?{label: string, text: string}} `label` is the short form of `text`.
 */
export const useEventWarning = ({event, lang}) => {
  const {t} = useTranslation();
  const now = useCurrentTime();
  const isUpcoming = event !== null && !hasEventEnded(event, now);
  const {currentData} = useGetEventQuery(
    isUpcoming ? {id: event.id, lang} : skipToken,
  );

  if (!isUpcoming) {
    return (
      event && {label: t('studio.myCards.ended'), text: t('studio.event.ended')}
    );
  }
  if (currentData === null) {
    return {
      label: t('studio.myCards.withdrawn'),
      text: t('studio.event.withdrawn'),
    };
  }
  return currentData &&
    SCHEDULE_FIELDS.some(field => currentData[field] !== event[field])
    ? {label: t('studio.myCards.changed'), text: t('studio.event.changed')}
    : null;
};
