import {saveProduct} from '../../server/src/resources/products/editingRepository.js';
import {saveProfiles} from '../../server/src/resources/profiles/editingRepository.js';
import {readNewsletterVersions, readYamlFile} from './dataFiles.mjs';
import {resolveRelativeTime} from './relativeTime.mjs';
import {seedItem} from './seedItem.mjs';
import {seedMedia} from './seedMedia.mjs';

const EVENT_LINK_COUNT = 5;
const MEDIA_TARGET_PATTERN = /\.\.\/\.\.\/media\/([\w.-]+)/g;

const getRequiredValue = (map, key) => {
  if (!map.has(key)) {
    throw new Error(
      `Unknown reference "${key}" in dev/seed. Expected one of: ${[...map.keys()].join(', ')}.`,
    );
  }
  return map.get(key);
};

/** @returns {Promise<Map<string, string>>} Product IDs by slug. */
const seedProducts = async ({pool, mediaPaths}) => {
  const productIds = new Map();
  for (const {slug, name, image} of await readYamlFile('products.yaml')) {
    const {id} = await saveProduct(pool, {
      name,
      imagePath: getRequiredValue(mediaPaths, image),
      shopPath: `/p/${slug}`,
    });
    productIds.set(slug, id);
  }
  return productIds;
};

const seedNewsletters = async context => {
  const {mediaPaths} = context;
  for (const entry of await readYamlFile('newsletters.yaml')) {
    const versions = await readNewsletterVersions(entry.slug);
    await seedItem(context, {
      type: 'newsletter',
      dayOffset: entry.publicationDayOffset,
      shared: {coverPath: getRequiredValue(mediaPaths, entry.cover)},
      versions: versions.map(version => ({
        ...version,
        bodyMarkdown: version.bodyMarkdown.replace(
          MEDIA_TARGET_PATTERN,
          (target, fileName) => getRequiredValue(mediaPaths, fileName),
        ),
      })),
    });
  }
};

const buildConsent = (now, {author, publicationDayOffset}) => ({
  authorName: author.name,
  authorContact: author.contact,
  consentDate: resolveRelativeTime(now, {
    dayOffset: publicationDayOffset - 3,
    hour: 12,
  })
    .toISOString()
    .slice(0, 10),
  consentMethod: 'Signed form',
});

const seedTestimonials = async (context, productIds) => {
  for (const entry of await readYamlFile('testimonials.yaml')) {
    await seedItem(context, {
      type: 'testimonial',
      dayOffset: entry.publicationDayOffset,
      shared: {
        originalLang: entry.originalLang,
        productIds: entry.products.map(slug =>
          getRequiredValue(productIds, slug),
        ),
        photoPaths: entry.photos.map(name =>
          getRequiredValue(context.mediaPaths, name),
        ),
        ...buildConsent(context.now, entry),
      },
      versions: Object.entries(entry.texts).map(([lang, text]) => ({
        lang,
        text,
      })),
    });
  }
};

const seedAdvice = async context => {
  for (const entry of await readYamlFile('advice.yaml')) {
    await seedItem(context, {
      type: 'advice',
      dayOffset: entry.publicationDayOffset,
      versions: entry.versions,
    });
  }
};

const seedEvents = async context => {
  const {now, siteUrl} = context;
  for (const entry of await readYamlFile('events.yaml')) {
    const urls = entry.linkPaths.map(path => `${siteUrl}${path}`);
    await seedItem(context, {
      type: 'event',
      dayOffset: entry.publicationDayOffset,
      shared: {
        startsAt: resolveRelativeTime(now, entry.start).toISOString(),
        endsAt: resolveRelativeTime(now, entry.end).toISOString(),
        linkUrls: Array.from(
          {length: EVENT_LINK_COUNT},
          (value, index) => urls[index] ?? '',
        ),
      },
      versions: entry.versions,
    });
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
  const context = {pool, clock, now: clock.now(), mediaPaths, siteUrl};

  const productIds = await seedProducts(context);
  await seedTestimonials(context, productIds);
  await seedNewsletters(context);
  await seedAdvice(context);
  await seedEvents(context);
  await seedProfiles(context);
};
