const defineSection = (slug, {title, noun, icon}) => ({
  path: `/${slug}`,
  url: `/admin/${slug}`,
  title,
  noun,
  icon,
});

/** The sidebar's entries. Content sections have their `content_items.type` as key. */
export const SECTIONS = {
  newsletter: defineSection('newsletters', {
    title: 'Newsletters',
    noun: 'newsletter',
    icon: 'newspaper-variant',
  }),
  testimonial: defineSection('testimonials', {
    title: 'Testimonials',
    noun: 'testimonial',
    icon: 'comment-quote',
  }),
  event: defineSection('events', {
    title: 'Events',
    noun: 'event',
    icon: 'calendar-blank',
  }),
  advice: defineSection('advice', {
    title: 'Advice',
    noun: 'advice',
    icon: 'chat-question',
  }),
  product: defineSection('products', {
    title: 'Products',
    noun: 'product',
    icon: 'bottle-tonic',
  }),
  media: defineSection('media', {
    title: 'Media',
    noun: 'file',
    icon: 'image-multiple',
  }),
  member: defineSection('members', {
    title: 'Members',
    noun: 'member',
    icon: 'account-multiple',
  }),
  notification: defineSection('notifications', {
    title: 'Notifications',
    noun: 'notification',
    icon: 'bell',
  }),
};
