import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {createDateFormatter} from '../i18n/createDateFormatter';
import {selectUses24HourClock} from '../store/deviceSlice';

export const useDateFormatter = () => {
  const {t, i18n} = useTranslation();
  const uses24HourClock = useSelector(selectUses24HourClock);
  return useMemo(
    () => createDateFormatter({t, language: i18n.language, uses24HourClock}),
    [t, i18n.language, uses24HourClock],
  );
};
