// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

import * as v from '@badrap/valita';

export const idSchema = v.string();

export const languageCodeSchema = v.string();

export const newsletterSummarySchema = v.object({
  id: idSchema,
  lang: languageCodeSchema,
  title: v.string(),
  publishedAt: v.string(),
  updatedAt: v.string(),
  coverUrl: v.string().nullable(),
  coverDisplayUrl: v.string().nullable(),
  thumbnailUrl: v.string().nullable(),
  excerpt: v.string(),
  topic: v.string(),
});

export const nextCursorSchema = v.string().nullable();

export const newsletterPageSchema = v.object({
  items: v.array(newsletterSummarySchema),
  nextCursor: nextCursorSchema,
});

export const bodyMediaSchema = v.object({
  url: v.string(),
  displayUrl: v.string(),
  width: v.number().nullable(),
  height: v.number().nullable(),
});

export const newsletterSchema = v.object({
  ...newsletterSummarySchema.shape,
  bodyMarkdown: v.string(),
  videoUrls: v.array(v.string()),
  media: v.array(bodyMediaSchema),
});

export const newsletterSummaryListSchema = v.object({
  items: v.array(newsletterSummarySchema),
});

export const topicSchema = v.object({
  topic: v.string(),
  articleCount: v.number(),
  thumbnailUrl: v.string().nullable(),
});

export const topicListSchema = v.object({items: v.array(topicSchema)});

export const testimonialSchema = v.object({
  id: idSchema,
  lang: languageCodeSchema,
  text: v.string(),
  originalText: v.string(),
  originalLang: languageCodeSchema,
  productIds: v.array(idSchema),
  photoUrls: v.array(v.string()),
  photoDisplayUrls: v.array(v.string()),
  thumbnailUrl: v.string().nullable(),
  publishedAt: v.string(),
});

export const testimonialPageSchema = v.object({
  items: v.array(testimonialSchema),
  nextCursor: nextCursorSchema,
});

export const adviceEntrySchema = v.object({
  id: idSchema,
  lang: languageCodeSchema,
  question: v.string(),
  answer: v.string(),
  publishedAt: v.string(),
});

export const advicePageSchema = v.object({
  items: v.array(adviceEntrySchema),
  nextCursor: nextCursorSchema,
});

export const imageGeometrySchema = v
  .object({
    width: v.number(),
    height: v.number(),
    isOpaque: v.boolean(),
    contentBox: v.object({
      left: v.number(),
      top: v.number(),
      width: v.number(),
      height: v.number(),
    }),
  })
  .nullable();

export const productSchema = v.object({
  id: idSchema,
  name: v.string(),
  imageUrl: v.string(),
  thumbnailUrl: v.string(),
  shopPath: v.string(),
  isArchived: v.boolean(),
  imageGeometry: imageGeometrySchema,
});

export const productListSchema = v.object({items: v.array(productSchema)});

export const eventSchema = v.object({
  id: idSchema,
  lang: languageCodeSchema,
  title: v.string(),
  timeZone: v.string(),
  startsAt: v.string(),
  endsAt: v.string().nullable(),
  location: v.string().nullable(),
  description: v.string(),
  registrationLinks: v.array(v.object({label: v.string(), url: v.string()})),
});

export const eventListSchema = v.object({items: v.array(eventSchema)});

export const claimTermListSchema = v.object({items: v.array(v.string())});

export const memberIdSchema = v.string();

export const subdomainSchema = v.string().nullable();

export const publicProfileSchema = v.object({
  memberId: memberIdSchema,
  displayName: v.string(),
  photoUrl: v.string().nullable(),
  referralUrl: v.string(),
  verifiedSubdomain: subdomainSchema,
});

export const notificationTopicSchema = v.string();

export const notificationSchema = v.object({
  id: idSchema,
  topic: notificationTopicSchema,
  contentId: idSchema,
  title: v.string(),
  body: v.string(),
});

export const notificationListSchema = v.object({
  items: v.array(notificationSchema),
});

export const healthSchema = v.object({status: v.string()});

export const GET_RESPONSE_SCHEMAS = {
  '/newsletters': newsletterPageSchema,
  '/newsletters/{id}': newsletterSchema,
  '/newsletter-summaries': newsletterSummaryListSchema,
  '/topics': topicListSchema,
  '/testimonials': testimonialPageSchema,
  '/advice': advicePageSchema,
  '/advice/{id}': adviceEntrySchema,
  '/products': productListSchema,
  '/events': eventListSchema,
  '/events/{id}': eventSchema,
  '/claim-terms': claimTermListSchema,
  '/profiles/{memberId}': publicProfileSchema,
  '/devices/{deviceId}/notifications': notificationListSchema,
  '/health': healthSchema,
};
