export const ROUTES = {
  // First launch
  disclaimer: 'Disclaimer',
  notificationConsent: 'NotificationConsent',

  // Bottom tabs
  tabs: 'Tabs',
  newsTab: 'NewsTab',
  testimonials: 'Testimonials',
  shop: 'Shop',
  office: 'Office',
  studio: 'Studio',

  // Top tabs of the News tab
  news: 'News',
  calendar: 'Calendar',

  // Top tabs of the Studio tab
  cardEditor: 'CardEditor',
  myCards: 'MyCards',

  // Stack screens above the tabs
  article: 'Article',
  photoViewer: 'PhotoViewer',
  event: 'Event',
  testimonial: 'Testimonial',
  adjustPhoto: 'AdjustPhoto',
  cardExport: 'CardExport',
  keptCard: 'KeptCard',
  cardCode: 'CardCode',
  more: 'More',
  language: 'Language',
  notifications: 'Notifications',
  downloads: 'Downloads',
  advice: 'Advice',
  help: 'Help',
  profileManagement: 'ProfileManagement',
  accountPage: 'AccountPage',
};
