/** The name of each notification topic, for its switch and its Android channel. */
export const translateTopics = t => ({
  news: t('notifications.topics.news'),
  events: t('notifications.topics.events'),
  advice: t('notifications.topics.advice'),
});
