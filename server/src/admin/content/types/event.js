import zip from 'lodash-es/zip.js';
import {z} from 'zod';
import {
  findEventItem,
  listEventItems,
  saveEvent,
} from '../../../resources/events/editingRepository.js';
import {HTTP_URL_MESSAGE, isHttpUrl} from '../../../text/httpUrl.js';
import {
  checkLocalTime,
  formatLocalTime,
  parseLocalTime,
} from '../../forms/localTime.js';
import {addFieldError, createTextSchema} from '../../forms/schemas.js';
import {SECTIONS} from '../../sections.js';
import {publicationSchema} from '../publication.js';

const MAX_LINK_COUNT = 5;

/** Pairs the two lists of the form. A row can be partly or wholly empty. */
const listLinkRows = ({linkLabels, linkUrls}) =>
  zip(linkLabels, linkUrls).map(([label = '', url = '']) => ({label, url}));

const buildItemFields = values => ({
  title: values.title,
  description: values.description,
  startsAt: parseLocalTime(values.startsAt, values.timeZone),
  endsAt: parseLocalTime(values.endsAt, values.timeZone),
  location: values.location || null,
  registrationLinks: listLinkRows(values).filter(({label}) => label),
});

const checkTimes = (values, context) => {
  for (const name of ['startsAt', 'endsAt']) {
    addFieldError(
      context,
      [name],
      checkLocalTime(values[name], values.timeZone),
    );
  }
  const {startsAt, endsAt} = buildItemFields(values);
  if (startsAt && endsAt && endsAt <= startsAt) {
    addFieldError(context, ['endsAt'], 'The end must be after the start.');
  }
};

const checkLinks = (values, context) =>
  listLinkRows(values).forEach(({label, url}, index) => {
    if (url && !label) {
      addFieldError(context, ['linkLabels', index], 'Enter the button text.');
    }
    if ((label || url) && !isHttpUrl(url)) {
      addFieldError(context, ['linkUrls', index], HTTP_URL_MESSAGE);
    }
  });

/** @type {import('../contentTypes.js').ContentType} */
export const eventType = {
  name: 'event',
  section: SECTIONS.event,
  description: 'The app’s calendar shows the two nearest published events.',
  canNotify: true,

  schema: publicationSchema
    .extend({
      title: createTextSchema(200).min(1, 'Enter a title.'),
      description: createTextSchema(5000),
      startsAt: z.string().min(1, 'Enter the start.'),
      endsAt: z.string(),
      location: createTextSchema(200),
      linkLabels: z.array(createTextSchema(60)),
      linkUrls: z
        .array(z.string())
        .max(MAX_LINK_COUNT, `Use at most ${MAX_LINK_COUNT} links.`),
    })
    .superRefine(checkTimes)
    .superRefine(checkLinks),

  findItem: findEventItem,
  listItems: listEventItems,
  saveItem: saveEvent,

  buildValues: (item = {registrationLinks: []}) => ({
    title: item.title,
    description: item.description,
    startsAt: formatLocalTime(item.startsAt, item.timeZone),
    endsAt: formatLocalTime(item.endsAt, item.timeZone),
    location: item.location,
    linkLabels: item.registrationLinks.map(({label}) => label),
    linkUrls: item.registrationLinks.map(({url}) => url),
  }),
  buildItemFields,
  loadReferences: async (pool, values) => ({linkRows: listLinkRows(values)}),
  buildPreview: buildItemFields,
};
