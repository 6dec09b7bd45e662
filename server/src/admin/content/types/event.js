import range from 'lodash-es/range.js';
import {z} from 'zod';
import {LANGUAGE_CODES} from '../../../apiSpec.js';
import * as repository from '../../../resources/events/editingRepository.js';
import {HTTP_URL_MESSAGE, isHttpUrl} from '../../../text/httpUrl.js';
import {formatDateTime} from '../../formatters.js';
import {
  checkLocalTime,
  formatLocalTime,
  parseLocalTime,
} from '../../forms/localTime.js';
import {addFieldError} from '../../forms/schemas.js';
import {SECTIONS} from '../../sections.js';
import {TITLE_FIELD} from './titleField.js';

// A link keeps its number when another is removed, so its translated labels stay with it.
const LINKS = range(1, 6).map(number => ({
  number,
  urlName: `linkUrl${number}`,
  labelName: `linkLabel${number}`,
}));

const parseTimes = ({startsAt, endsAt, timeZone}) => ({
  startsAt: parseLocalTime(startsAt, timeZone),
  endsAt: parseLocalTime(endsAt, timeZone),
});

const checkTimes = (values, context) => {
  for (const name of ['startsAt', 'endsAt']) {
    const message = checkLocalTime(values[name], values.timeZone);
    addFieldError(context, [name], message);
  }
  const {startsAt, endsAt} = parseTimes(values);
  if (startsAt && endsAt && endsAt <= startsAt) {
    addFieldError(context, ['endsAt'], 'The end must be after the start.');
  }
};

const checkLinks = ({intent, item: {shared, versions}}) => {
  const {originalLang, linkUrls} = shared;
  const errors = {};
  LINKS.forEach(({urlName, labelName}, index) => {
    const url = linkUrls[index];
    const label = versions[originalLang]?.fields[labelName];
    if (url && !label) {
      errors[`${originalLang}.${labelName}`] = 'A link needs its button text.';
    }
    // History restores a removed link in two steps, its label first.
    const needsUrl = label && intent !== 'revert';
    if ((needsUrl || url) && !isHttpUrl(url)) {
      errors[urlName] = HTTP_URL_MESSAGE;
    }
  });
  return errors;
};

const hasEnded = ({startsAt, endsAt}, time) =>
  new Date(endsAt ?? startsAt) <= time;

const buildSubtitle = ({shared, subtitle: location}, now) => {
  const {startsAt, timeZone} = shared;
  const start = formatDateTime(new Date(startsAt), {now, timeZone});
  const status = hasEnded(shared, now) ? 'Ended' : timeZone;
  return `${start} (${status}) · ${location || 'Online'}`;
};

/** @type {import('../contentTypes.js').ContentType} */
export const eventType = {
  name: 'event',
  section: SECTIONS.event,
  description: 'Each reader’s calendar shows their two nearest events.',
  canNotify: true,
  hasLanguageFallback: true,
  hasEnded,
  buildSubtitle,
  repository,

  versionFields: [
    TITLE_FIELD,
    {name: 'location', label: 'Place', format: 'line', maxLength: 200},
    {
      name: 'description',
      label: 'Description',
      format: 'text',
      maxLength: 5000,
    },
    ...LINKS.map(({number, labelName}) => ({
      name: labelName,
      label: `Button text ${number}`,
      format: 'line',
      maxLength: 60,
      isExcludedFromSearch: true,
    })),
  ],
  summarizeFields: ({title, description}) => ({title, summary: description}),

  sharedFields: [
    {name: 'startsAt', label: 'Start', format: 'time'},
    {name: 'endsAt', label: 'End', format: 'time'},
    {name: 'audience', label: 'Audience', format: 'languages'},
    {name: 'linkUrls', label: 'Links', format: 'text'},
  ],
  checkItem: async (pool, plan) => checkLinks(plan),

  schema: z
    .object({
      timeZone: z.string(),
      startsAt: z.string().min(1, 'Enter the start.'),
      endsAt: z.string(),
      audience: z.array(z.enum(LANGUAGE_CODES, 'Choose from the languages.')),
      ...Object.fromEntries(LINKS.map(({urlName}) => [urlName, z.string()])),
    })
    .superRefine(checkTimes),
  buildValues: ({startsAt, endsAt, timeZone, audience, linkUrls = []}) => ({
    startsAt: formatLocalTime(startsAt, timeZone),
    endsAt: formatLocalTime(endsAt, timeZone),
    audience: audience ?? [],
    ...Object.fromEntries(
      LINKS.map(({urlName}, index) => [urlName, linkUrls[index]]),
    ),
  }),
  buildSharedFields: values => {
    const {startsAt, endsAt} = parseTimes(values);
    const audience = LANGUAGE_CODES.filter(lang =>
      values.audience.includes(lang),
    );
    return {
      startsAt: startsAt?.toISOString() ?? null,
      endsAt: endsAt?.toISOString() ?? null,
      audience: audience.length > 0 ? audience : null,
      linkUrls: LINKS.map(({urlName}) => values[urlName]),
    };
  },
  loadReferences: async () => ({links: LINKS}),
  buildPreview: values => ({
    ...parseTimes(values),
    linkLabels: LINKS.map(({labelName}) => values[labelName]).filter(Boolean),
  }),
};
