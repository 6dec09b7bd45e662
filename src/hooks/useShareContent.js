import {useSelector} from 'react-redux';
import {useConfig} from '../context/RuntimeContext';
import {selectFoundMemberId} from '../store/studio/studioDraftSlice';
import {buildArticleLink, buildEventLink} from '../utils/sharedLinks';
import {useShareSheet} from './useShareSheet';

/** Shares an item's title and public page, which credits the member that Studio found. */
export const useShareContent = () => {
  const {apiUrl} = useConfig();
  const memberId = useSelector(selectFoundMemberId);
  const {shareLink} = useShareSheet();

  return {
    shareArticle: ({id, title}) =>
      shareLink({
        title,
        url: buildArticleLink({apiUrl, newsletterId: id, memberId}),
      }),
    shareEvent: ({id, title, lang}) =>
      shareLink({
        title,
        url: buildEventLink({apiUrl, eventId: id, memberId, lang}),
      }),
  };
};
