import groupBy from 'lodash-es/groupBy.js';
import {hasRole} from './access/roles.js';

/** `role` is the lowest one that opens the section, and `group` its heading in the sidebar. */
const defineSection = (
  slug,
  {title, noun, icon, group = '', role = 'editor'},
) => ({
  path: `/${slug}`,
  url: `/admin/${slug}`,
  title,
  noun,
  icon,
  group,
  role,
});

/** The sidebar's entries. Content sections have their `content_items.type` as key. */
export const SECTIONS = {
  newsletter: defineSection('newsletters', {
    title: 'Newsletters',
    noun: 'newsletter',
    icon: 'newspaper-variant',
    role: 'translator',
  }),
  testimonial: defineSection('testimonials', {
    title: 'Testimonials',
    noun: 'testimonial',
    icon: 'comment-quote',
    role: 'translator',
  }),
  event: defineSection('events', {
    title: 'Events',
    noun: 'event',
    icon: 'calendar-blank',
    role: 'translator',
  }),
  advice: defineSection('advice', {
    title: 'Advice',
    noun: 'advice',
    icon: 'chat-question',
    role: 'translator',
  }),
  product: defineSection('products', {
    title: 'Products',
    noun: 'product',
    icon: 'bottle-tonic',
    group: 'Library',
  }),
  media: defineSection('media', {
    title: 'Media',
    noun: 'file',
    icon: 'image-multiple',
    group: 'Library',
  }),
  member: defineSection('members', {
    title: 'Members',
    noun: 'member',
    icon: 'account-multiple',
    group: 'Library',
  }),
  notification: defineSection('notifications', {
    title: 'Notifications',
    noun: 'notification',
    icon: 'bell',
    group: 'Manage',
  }),
  activity: defineSection('activity', {
    title: 'Activity',
    noun: 'entry',
    icon: 'clipboard-text-clock',
    group: 'Manage',
  }),
  team: defineSection('team', {
    title: 'Team',
    noun: 'person',
    icon: 'badge-account',
    group: 'Manage',
    role: 'administrator',
  }),
  claimTerm: defineSection('claim-terms', {
    title: 'Claim terms',
    noun: 'claim term',
    icon: 'shield-alert',
    group: 'Manage',
    role: 'administrator',
  }),
};

/** Returns the sections that `editor` can open, by group. */
export const groupSidebarSections = editor =>
  groupBy(
    Object.values(SECTIONS).filter(({role}) => hasRole(editor, role)),
    'group',
  );
