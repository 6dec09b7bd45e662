import {useSelector} from 'react-redux';
import {useContentList} from '../../../../hooks/useContentList';
import {useCurrentTime} from '../../../../hooks/useCurrentTime';
import {selectLanguage} from '../../../../store/settingsSlice';
import {hasEventEnded} from '../../../../utils/hasEventEnded';

/** The list of the app's language, with the events whose audience is only `cardLanguage`. */
export const useUpcomingEvents = cardLanguage => {
  const list = useContentList({
    resource: 'events',
    lang: useSelector(selectLanguage),
  });
  const cardList = useContentList({resource: 'events', lang: cardLanguage});
  const now = useCurrentTime();
  const eventsById = new Map(
    [...cardList.items, ...list.items].map(event => [event.id, event]),
  );

  return {
    ...list,
    items: [...eventsById.values()]
      .filter(event => !hasEventEnded(event, now))
      .sort((a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt)),
  };
};
