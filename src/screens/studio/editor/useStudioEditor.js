import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {SUBDOMAIN_PATTERN} from '../../../constants/api';
import {useConfig} from '../../../context/RuntimeContext';
import {selectLanguage} from '../../../store/settingsSlice';
import {
  normalizeSubdomain,
  parseEmail,
  parsePhone,
} from '../../../store/studio/memberInput';
import {selectDraft} from '../../../store/studio/studioDraftSlice';
import {isLinkEncodable} from '../card/cardLink';
import {buildCardContent} from './buildCardContent';
import {isMessageTooLong} from './messageLimits';
import {useDraftEvent} from './useDraftEvent';
import {useDraftProducts} from './useDraftProducts';
import {useProfileLookup} from './useProfileLookup';

const getSubdomainStatus = ({draft, lookup, config}) => {
  const subdomain = normalizeSubdomain(draft.subdomain, config.businessDomain);
  if (!SUBDOMAIN_PATTERN.test(subdomain)) {
    return subdomain === '' ? 'empty' : 'invalid';
  }
  if (!lookup.profile) {
    return lookup.status === 'loading' ? 'loading' : 'needsProfile';
  }
  if (!draft.isVerificationRequested) {
    return 'unchecked';
  }
  if (lookup.profile.verifiedSubdomain === subdomain) {
    return 'verified';
  }
  if (lookup.isFetching) {
    return 'loading';
  }
  return lookup.hasFailed ? 'checkFailed' : 'notVerified';
};

const countTrueValues = (...values) => values.filter(Boolean).length;

/** The draft, the state of each of its steps, and the card that results. */
export const useStudioEditor = () => {
  const config = useConfig();
  const draft = useSelector(selectDraft);
  const appLanguage = useSelector(selectLanguage);
  const lang = draft.lang ?? appLanguage;
  const lookup = useProfileLookup(draft.memberId);
  const {event, eventStatus} = useDraftEvent(draft, lang);
  const {productList, products, productsStatus} = useDraftProducts(
    draft.productIds,
  );
  const {profile} = lookup;

  const subdomainStatus = getSubdomainStatus({draft, lookup, config});
  const isSubdomainVerified = subdomainStatus === 'verified';
  const card = useMemo(
    () =>
      buildCardContent({
        config,
        draft,
        lang,
        profile,
        event,
        products,
        isSubdomainVerified,
      }),
    [config, draft, lang, profile, event, products, isSubdomainVerified],
  );

  const memberStatus = isLinkEncodable(card.link)
    ? lookup.status
    : 'linkTooLong';
  const isProductMissing = card.type === 'product' && products.length === 0;
  const invalidStepCount = countTrueValues(
    ['invalid', 'notFound', 'linkTooLong'].includes(memberStatus),
    subdomainStatus === 'invalid',
    card.type === 'business' && parsePhone(draft.phone) === null,
    card.type === 'business' && parseEmail(draft.email) === null,
    ['ended', 'withdrawn'].includes(eventStatus),
    isMessageTooLong(draft.messages[draft.type]),
  );
  const emptyStepCount = countTrueValues(
    memberStatus === 'empty',
    isProductMissing,
  );
  const isLoading = [memberStatus, eventStatus, productsStatus].includes(
    'loading',
  );

  return {
    draft,
    card,
    lookup,
    productList,
    memberStatus,
    subdomainStatus,
    eventStatus,
    productsStatus,
    isProductMissing,
    invalidStepCount,
    emptyStepCount,
    canExport: invalidStepCount + emptyStepCount === 0 && !isLoading,
  };
};
