// Content is published at the test clock's time unless `publishedAt` says
// otherwise. Each factory takes the fields of a single version, or `versions`.
// With the `id` of a stored item, it updates that item.
import {randomUUID} from 'node:crypto';
import pick from 'lodash-es/pick.js';
import range from 'lodash-es/range.js';
import {getContentType} from '../../src/admin/content/contentTypes.js';
import {commitPlan} from '../../src/admin/content/saving/commitPlan.js';
import {planSave} from '../../src/admin/content/saving/planSave.js';

export const CONSENT = {
  authorName: 'Clara Novak',
  authorContact: 'clara.novak@example.com',
  consentDate: '2027-06-02',
  consentMethod: 'Signed form',
};

const AUTHOR = {email: 'ben@example.com', role: 'editor'};

// The plan's errors are ignored, so a test can store what a form would reject.
const storeRequest = async (server, type, request) => {
  const fullRequest = {
    contentType: getContentType(type),
    editor: AUTHOR,
    ...request,
  };
  const plan = await planSave(server, fullRequest);
  await commitPlan(server.pool, fullRequest, plan);
  return {type, id: plan.item.id, revision: plan.item.revision};
};

const createItem = (server, type, options) => {
  const {defaultFields, defaultShared, fields} = options;
  const {id = randomUUID(), publishedAt = server.clock.now()} = fields;
  const versions = Object.fromEntries(
    (fields.versions ?? [fields]).map(({lang = 'en', isReady, ...texts}) => [
      lang,
      {isReady, fields: {...defaultFields, ...texts}},
    ]),
  );
  const shared = {
    originalLang: 'en' in versions ? 'en' : Object.keys(versions)[0],
    audience: null,
    publishAt: publishedAt?.toISOString() ?? null,
    timeZone: 'Europe/Prague',
    notifyReaders: false,
    ...defaultShared,
  };
  return storeRequest(server, type, {
    id,
    intent: publishedAt ? 'publish' : 'unpublish',
    shared: {...shared, ...pick(fields, Object.keys(shared))},
    versions,
  });
};

export const createNewsletter = (server, fields = {}) =>
  createItem(server, 'newsletter', {
    defaultFields: {title: 'Harvest', bodyMarkdown: 'Text'},
    defaultShared: {coverPath: null},
    fields,
  });

export const createTestimonial = (server, fields = {}) =>
  createItem(server, 'testimonial', {
    defaultFields: {text: 'Lovely'},
    defaultShared: {productIds: [], photoPaths: [], ...CONSENT},
    fields,
  });

export const createAdvice = (server, fields = {}) =>
  createItem(server, 'advice', {
    defaultFields: {question: 'Why?', answer: 'Because.'},
    fields,
  });

/** Every version has the labels of `registrationLinks`, unless it has its own `linkLabel1`. */
export const createEvent = (
  server,
  {
    startsAt = new Date('2027-07-01T12:00:00Z'),
    endsAt,
    registrationLinks = [],
    ...fields
  } = {},
) =>
  createItem(server, 'event', {
    defaultFields: {
      title: 'Gathering',
      description: 'Meet the growers.',
      ...Object.fromEntries(
        registrationLinks.map(({label}, index) => [
          `linkLabel${index + 1}`,
          label,
        ]),
      ),
    },
    defaultShared: {
      startsAt: startsAt.toISOString(),
      endsAt: endsAt?.toISOString() ?? null,
      linkUrls: range(5).map(index => registrationLinks[index]?.url ?? ''),
    },
    fields,
  });

/** `item` is the result of a factory. */
export const unpublishItem = (server, {type, id}) =>
  storeRequest(server, type, {id, intent: 'unpublish'});

export const deleteItem = (server, {type, id}) =>
  storeRequest(server, type, {id, intent: 'delete'});
