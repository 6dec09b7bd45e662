import {saveAdvice} from '../../server/src/resources/advice/editingRepository.js';
import {saveEvent} from '../../server/src/resources/events/editingRepository.js';
import {saveNewsletter} from '../../server/src/resources/newsletters/editingRepository.js';
import {insertProduct} from '../../server/src/resources/products/editingRepository.js';
import {saveProfiles} from '../../server/src/resources/profiles/editingRepository.js';
import {saveTestimonial} from '../../server/src/resources/testimonials/editingRepository.js';
import {readNewsletterVersions, readYamlFile} from './dataFiles.mjs';
import {resolveRelativeTime, TIME_ZONE} from './relativeTime.mjs';
import {seedMedia} from './seedMedia.mjs';

const PUBLICATION_HOUR = 9;
const MEDIA_TARGET_PATTERN = /\.\.\/\.\.\/media\/([\w.-]+)/g;

const getRequiredValue = (map, key) => {
  if (!map.has(key)) {
    throw new Error(
      `Unknown reference "${key}" in dev/seed. Expected one of: ${[...map.keys()].join(', ')}.`,
    );
  }
  return map.get(key);
};

/** `dayOffset` is negative when published, positive when scheduled and null for a draft. */
const buildPublication = (now, dayOffset) => ({
  publishedAt:
    dayOffset === null
      ? null
      : resolveRelativeTime(now, {dayOffset, hour: PUBLICATION_HOUR}),
  timeZone: TIME_ZONE,
  notifyReaders: dayOffset > 0,
});

/** @returns {Promise<Map<string, string>>} Product IDs by slug. */
const seedProducts = async ({pool, mediaPaths}) => {
  const productIds = new Map();
  for (const {slug, name, image} of await readYamlFile('products.yaml')) {
    const {id} = await insertProduct(pool, {
      name,
      imagePath: getRequiredValue(mediaPaths, image),
      shopPath: `/p/${slug}`,
    });
    productIds.set(slug, id);
  }
  return productIds;
};

const seedNewsletters = async ({pool, now, mediaPaths}) => {
  for (const entry of await readYamlFile('newsletters.yaml')) {
    const versions = await readNewsletterVersions(entry.slug);
    const newsletter = {
      ...buildPublication(now, entry.publicationDayOffset),
      coverPath: getRequiredValue(mediaPaths, entry.cover),
      versions: versions.map(version => ({
        ...version,
        bodyMarkdown: version.bodyMarkdown.replace(
          MEDIA_TARGET_PATTERN,
          (target, fileName) => getRequiredValue(mediaPaths, fileName),
        ),
      })),
    };
    await saveNewsletter(pool, newsletter, now);
  }
};

const seedTestimonials = async ({pool, now, mediaPaths}, productIds) => {
  for (const entry of await readYamlFile('testimonials.yaml')) {
    const testimonial = {
      ...buildPublication(now, entry.publicationDayOffset),
      originalLang: entry.originalLang,
      productIds: entry.products.map(slug =>
        getRequiredValue(productIds, slug),
      ),
      photoPaths: entry.photos.map(name => getRequiredValue(mediaPaths, name)),
      versions: Object.entries(entry.texts).map(([lang, text]) => ({
        lang,
        text,
      })),
    };
    await saveTestimonial(pool, testimonial, now);
  }
};

const seedAdvice = async ({pool, now}) => {
  for (const entry of await readYamlFile('advice.yaml')) {
    const advice = {
      ...buildPublication(now, entry.publicationDayOffset),
      versions: entry.versions,
    };
    await saveAdvice(pool, advice, now);
  }
};

const seedEvents = async ({pool, now, siteUrl}) => {
  for (const entry of await readYamlFile('events.yaml')) {
    const event = {
      ...buildPublication(now, entry.publicationDayOffset),
      title: entry.title,
      description: entry.description,
      location: entry.location,
      startsAt: resolveRelativeTime(now, entry.start),
      endsAt: resolveRelativeTime(now, entry.end),
      registrationLinks: entry.links.map(({label, path}) => ({
        label,
        url: `${siteUrl}${path}`,
      })),
    };
    await saveEvent(pool, event, now);
  }
};

const seedProfiles = async ({pool, mediaPaths, siteUrl}) => {
  const members = await readYamlFile('members.yaml');
  const profiles = members.map(({photo, ...member}) => ({
    ...member,
    photoUrl: getRequiredValue(mediaPaths, photo),
    referralUrl: `${siteUrl}/r/${member.memberId}`,
  }));
  await saveProfiles(pool, profiles);
};

/**
 * Inserts the development content into a migrated, empty database.
 * `siteUrl` is the origin of the stand-in company site.
 */
export const seedContent = async ({config, pool, clock}, {siteUrl}) => {
  const mediaPaths = await seedMedia({config, pool, clock});
  const context = {pool, now: clock.now(), mediaPaths, siteUrl};

  const productIds = await seedProducts(context);
  await seedTestimonials(context, productIds);
  await seedNewsletters(context);
  await seedAdvice(context);
  await seedEvents(context);
  await seedProfiles(context);
};
