import {LANGUAGE_CODES} from '../../../../constants/api';
import {createI18n} from '../../../../i18n/createI18n';
import {formatEventSchedule} from '../formatEventSchedule';

const AFTERNOON = {
  startsAt: '2027-06-12T12:00:00Z',
  endsAt: '2027-06-12T16:00:00Z',
  timeZone: 'Europe/Prague',
};

const formatSchedule = (event, lang = 'en') => {
  const i18n = createI18n();
  i18n.loadLanguages(lang);
  return formatEventSchedule(event, {t: i18n.getFixedT(lang), lang});
};

it('prints the date, and the times with their zone', () => {
  expect(formatSchedule(AFTERNOON)).toEqual({
    month: 'Jun',
    day: '12',
    date: 'Saturday 12 June',
    time: '14:00–18:00 CEST',
  });
});

it('uses the event’s zone instead of the phone’s', () => {
  const event = {startsAt: '2027-06-12T21:00:00Z', timeZone: 'Europe/Helsinki'};

  expect(formatSchedule(event)).toMatchObject({day: '13', time: '00:00 EEST'});
});

it('names both days and both zones of a weekend on which the clocks change', () => {
  const event = {
    startsAt: '2027-10-30T08:00:00Z',
    endsAt: '2027-10-31T15:00:00Z',
    timeZone: 'Europe/Prague',
  };

  expect(formatSchedule(event)).toMatchObject({
    date: 'Saturday 30 October – Sunday 31 October',
    time: '10:00 CEST – 16:00 CET',
  });
});

it('prints the phone’s time and offset for a zone that the phone lacks', () => {
  expect(formatSchedule({...AFTERNOON, timeZone: 'Europe/Future'}).time).toBe(
    '14:00–18:00 GMT+02:00',
  );
});

it.each(LANGUAGE_CODES)('names the zone as Intl does in "%s"', lang => {
  const {value: zoneName} = new Intl.DateTimeFormat(`${lang}-GB`, {
    timeZone: 'Europe/Prague',
    timeZoneName: 'short',
  })
    .formatToParts(new Date(AFTERNOON.startsAt))
    .find(({type}) => type === 'timeZoneName');

  expect(formatSchedule(AFTERNOON, lang).time.replace(/^\S+ /, '')).toBe(
    zoneName,
  );
});
