import {ROUTES} from '../constants/routes';

// Navigating to another item opens a new screen instead of reusing the current one.
const getItemId = ({params}) => params?.id;

/**
 * The props of each screen above the tabs. `getComponent` defers the evaluation
 * of a screen's modules until it is first shown.
 */
export const STACK_SCREENS = [
  {
    name: ROUTES.article,
    getComponent: () => require('../screens/article/ArticleScreen').default,
    getId: getItemId,
  },
  {
    name: ROUTES.photoViewer,
    getComponent: () =>
      require('../screens/photoViewer/PhotoViewerScreen').default,
    options: {animation: 'fade', gestureEnabled: false},
  },
  {
    name: ROUTES.event,
    getComponent: () => require('../screens/calendar/EventScreen').default,
    getId: getItemId,
  },
  {
    name: ROUTES.testimonial,
    getComponent: () =>
      require('../screens/testimonials/TestimonialScreen').default,
  },
  {
    name: ROUTES.adjustPhoto,
    getComponent: () =>
      require('../screens/studio/photo/AdjustPhotoScreen').default,
    options: {animation: 'slide_from_bottom', gestureEnabled: false},
  },
  {
    name: ROUTES.cardExport,
    getComponent: () =>
      require('../screens/studio/export/CardExportScreen').default,
    options: {animation: 'slide_from_bottom'},
  },
  {
    name: ROUTES.keptCard,
    getComponent: () =>
      require('../screens/studio/myCards/KeptCardScreen').default,
    options: {animation: 'slide_from_bottom'},
  },
  {
    name: ROUTES.cardCode,
    getComponent: () =>
      require('../screens/studio/code/CardCodeScreen').default,
    options: {animation: 'slide_from_bottom'},
  },
  {
    name: ROUTES.more,
    getComponent: () => require('../screens/more/MoreScreen').default,
  },
  {
    name: ROUTES.language,
    getComponent: () => require('../screens/more/LanguageScreen').default,
  },
  {
    name: ROUTES.notifications,
    getComponent: () =>
      require('../screens/notifications/NotificationsScreen').default,
  },
  {
    name: ROUTES.downloads,
    getComponent: () => require('../screens/downloads/DownloadsScreen').default,
  },
  {
    name: ROUTES.advice,
    getComponent: () => require('../screens/advice/AdviceScreen').default,
    getId: getItemId,
  },
  {
    name: ROUTES.help,
    getComponent: () => require('../screens/more/HelpScreen').default,
  },
  {
    name: ROUTES.profileManagement,
    getComponent: () =>
      require('../screens/web/ProfileManagementScreen').default,
  },
  {
    name: ROUTES.accountPage,
    getComponent: () => require('../screens/web/AccountPageScreen').default,
  },
];
