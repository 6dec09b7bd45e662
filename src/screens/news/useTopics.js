import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useContentList} from '../../hooks/useContentList';
import {selectCachedItems} from '../../store/api/listCacheSlice';
import {selectLanguage} from '../../store/settingsSlice';

/**
 * The server's topics, and those of the cached articles. The latter need no
 * request and cover the English section, but have no `articleCount`.
 */
export const useTopics = ({isEnabled}) => {
  const lang = useSelector(selectLanguage);
  const serverTopics = useContentList(
    {resource: 'topics', lang},
    {skip: !isEnabled},
  ).items;
  const summaries = useSelector(state =>
    selectCachedItems(state, {resource: 'newsletters', lang}),
  );

  return useMemo(() => {
    const topicsByLabel = new Map();
    for (const {topic, thumbnailUrl} of summaries ?? []) {
      if (topic !== '' && !topicsByLabel.has(topic)) {
        topicsByLabel.set(topic, {topic, thumbnailUrl});
      }
    }
    serverTopics.forEach(item => topicsByLabel.set(item.topic, item));
    return [...topicsByLabel.values()];
  }, [summaries, serverTopics]);
};
