// Each factory stores a valid row through the production repositories. Content
// is published at the test clock's time unless `publishedAt` says otherwise.
import {randomUUID} from 'node:crypto';
import {rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {saveAdvice} from '../../src/resources/advice/editingRepository.js';
import {saveEvent} from '../../src/resources/events/editingRepository.js';
import {storeMedia} from '../../src/resources/media/storeMedia.js';
import {saveNewsletter} from '../../src/resources/newsletters/editingRepository.js';
import {insertProduct} from '../../src/resources/products/editingRepository.js';
import {saveProfiles} from '../../src/resources/profiles/editingRepository.js';
import {saveTestimonial} from '../../src/resources/testimonials/editingRepository.js';

const buildItem = (server, fields) => ({
  publishedAt: server.clock.now(),
  timeZone: 'Europe/Prague',
  notifyReaders: false,
  ...fields,
});

export const buildImage = ({width = 60, height = 40, alpha = 1} = {}) =>
  sharp({
    create: {
      width,
      height,
      channels: 4,
      background: {r: 36, g: 85, b: 59, alpha},
    },
  });

export const createMedia = async (
  server,
  {content, originalName = 'photo.jpg'} = {},
) => {
  const sourcePath = path.join(tmpdir(), randomUUID());
  await writeFile(
    sourcePath,
    content ?? (await buildImage().jpeg().toBuffer()),
  );
  try {
    return await storeMedia(server, {sourcePath, originalName});
  } finally {
    await rm(sourcePath);
  }
};

const buildNewsletterVersion = ({
  lang = 'en',
  title = 'Harvest',
  excerpt = '',
  topic = '',
  bodyMarkdown = 'Text',
}) => ({lang, title, excerpt, topic, bodyMarkdown});

/** Takes the fields of a single version, or `versions`. */
export const createNewsletter = (server, fields = {}) =>
  saveNewsletter(
    server.pool,
    buildItem(server, {
      coverPath: null,
      ...fields,
      versions: (fields.versions ?? [fields]).map(buildNewsletterVersion),
    }),
    server.clock.now(),
  );

export const createTestimonial = (server, {text = 'Lovely', ...fields} = {}) =>
  saveTestimonial(
    server.pool,
    buildItem(server, {
      originalLang: 'en',
      productIds: [],
      photoPaths: [],
      versions: [{lang: 'en', text}],
      ...fields,
    }),
    server.clock.now(),
  );

export const createAdvice = (
  server,
  {lang = 'en', question = 'Why?', answer = 'Because.', ...fields} = {},
) =>
  saveAdvice(
    server.pool,
    buildItem(server, {versions: [{lang, question, answer}], ...fields}),
    server.clock.now(),
  );

export const createEvent = (server, fields = {}) =>
  saveEvent(
    server.pool,
    buildItem(server, {
      title: 'Gathering',
      description: 'Meet the growers.',
      startsAt: new Date('2027-07-01T12:00:00Z'),
      endsAt: null,
      location: null,
      registrationLinks: [],
      ...fields,
    }),
    server.clock.now(),
  );

export const createProduct = async (server, fields = {}) =>
  insertProduct(server.pool, {
    name: 'Evening Tea',
    shopPath: '/p/evening-tea',
    imagePath: fields.imagePath ?? (await createMedia(server)).path,
    ...fields,
  });

export const createProfile = (server, fields = {}) =>
  saveProfiles(server.pool, [
    {
      memberId: 'AB1234',
      displayName: 'Anna Berg',
      referralUrl: 'https://shop.example/r/AB1234',
      photoUrl: null,
      verifiedSubdomain: null,
      ...fields,
    },
  ]);
