import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useContentList} from '../../../hooks/useContentList';
import {selectLanguage} from '../../../store/settingsSlice';
import {buildClaimPattern, findClaims} from './findClaims';

const useClaimTerms = lang =>
  useContentList({resource: 'claim-terms', lang}).items;

/** The ranges of `message` that match a claim term of the app's language or of `cardLanguage`. */
export const useClaims = (message, cardLanguage) => {
  const appTerms = useClaimTerms(useSelector(selectLanguage));
  const cardTerms = useClaimTerms(cardLanguage);
  const pattern = useMemo(
    () => buildClaimPattern([...new Set([...appTerms, ...cardTerms])]),
    [appTerms, cardTerms],
  );
  return useMemo(() => findClaims(message, pattern), [message, pattern]);
};
