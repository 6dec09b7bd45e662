// Each adds the fields that an API object lacks in format version 1, and passes
// a value of the wrong shape on to the schema.

// It precedes every real update, so the next revalidation fetches the article.
const UNKNOWN_UPDATE_TIME = new Date(0).toISOString();

export const migrateNewsletterSummary = summary => ({
  updatedAt: UNKNOWN_UPDATE_TIME,
  coverDisplayUrl: summary?.coverUrl,
  ...summary,
});

export const migrateNewsletter = newsletter => ({
  media: [],
  ...migrateNewsletterSummary(newsletter),
});

export const migrateTestimonial = testimonial => ({
  photoDisplayUrls: testimonial?.photoUrls,
  ...testimonial,
});

export const migrateProduct = product => ({
  isArchived: false,
  imageGeometry: null,
  ...product,
});

export const migrateEvent = event => ({lang: 'en', timeZone: 'UTC', ...event});
