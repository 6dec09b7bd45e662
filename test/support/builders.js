// Each builder returns a valid API object; a test overrides the fields it is about.
import {randomUUID} from 'node:crypto';

const PUBLISHED_AT = '2027-06-01T07:00:00.000Z';

export const buildNewsletter = fields => ({
  id: randomUUID(),
  lang: 'en',
  title: 'Harvest',
  excerpt: '',
  topic: '',
  publishedAt: PUBLISHED_AT,
  updatedAt: PUBLISHED_AT,
  coverUrl: null,
  coverDisplayUrl: fields?.coverUrl ?? null,
  thumbnailUrl: null,
  bodyMarkdown: 'Body text',
  videoUrls: [],
  media: [],
  ...fields,
});

export const buildTestimonial = fields => ({
  id: randomUUID(),
  lang: 'en',
  text: 'Lovely',
  originalLang: 'en',
  originalText: 'Lovely',
  productIds: [],
  photoUrls: [],
  photoDisplayUrls: fields?.photoUrls ?? [],
  thumbnailUrl: null,
  publishedAt: PUBLISHED_AT,
  ...fields,
});

export const buildAdviceEntry = fields => ({
  id: randomUUID(),
  lang: 'en',
  question: 'Why?',
  answer: 'Because.',
  publishedAt: PUBLISHED_AT,
  ...fields,
});

export const buildProduct = fields => ({
  id: randomUUID(),
  name: 'Evening Tea',
  imageUrl: '/media/product.png',
  thumbnailUrl: '/media/product-thumbnail.png',
  shopPath: '/p/evening-tea',
  isArchived: false,
  imageGeometry: null,
  ...fields,
});

export const buildEvent = fields => ({
  id: randomUUID(),
  lang: 'en',
  title: 'Gathering',
  timeZone: 'Europe/Prague',
  startsAt: '2027-06-12T12:00:00.000Z',
  endsAt: null,
  location: null,
  description: '',
  registrationLinks: [],
  ...fields,
});

export const buildProfile = fields => ({
  memberId: 'AB1234',
  displayName: 'Anna Berg',
  photoUrl: null,
  referralUrl: 'https://shop.example/r/AB1234',
  verifiedSubdomain: null,
  ...fields,
});
