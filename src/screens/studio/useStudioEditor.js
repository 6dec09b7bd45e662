import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {SUBDOMAIN_PATTERN} from '../../constants/api';
import {useAdapters, useConfig} from '../../context/RuntimeContext';
import {useProducts} from '../../hooks/useProducts';
import {selectDraft} from '../../store/studio/studioDraftSlice';
import {normalizeSubdomain} from '../../store/studio/memberInput';
import {resolveMediaUrl} from '../../utils/urls';
import {buildCardContent} from './buildCardContent';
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
  return lookup.isFetching ? 'loading' : 'notVerified';
};

const getPhotoUri = ({draft, profile, config, photoPicker}) => {
  if (draft.photoFileName) {
    return photoPicker.getPhotoUri(draft.photoFileName);
  }
  return profile?.photoUrl && !draft.isProfilePhotoHidden
    ? resolveMediaUrl(config.apiUrl, profile.photoUrl)
    : null;
};

const countTrueValues = (...values) => values.filter(Boolean).length;

/** The draft, the state of each of its steps, and the card that results. */
export const useStudioEditor = () => {
  const config = useConfig();
  const {photoPicker} = useAdapters();
  const draft = useSelector(selectDraft);
  const lookup = useProfileLookup(draft.memberId);
  const productList = useProducts();
  const {profile} = lookup;
  const {findProducts} = productList;

  const subdomainStatus = getSubdomainStatus({draft, lookup, config});
  const photoUri = getPhotoUri({draft, profile, config, photoPicker});
  const card = useMemo(
    () =>
      buildCardContent({
        config,
        draft,
        profile,
        photoUri,
        products: findProducts(draft.productIds),
        isSubdomainVerified: subdomainStatus === 'verified',
      }),
    [config, draft, profile, photoUri, findProducts, subdomainStatus],
  );

  const memberStatus = card.isLinkEncodable ? lookup.status : 'linkTooLong';
  const isProductMissing =
    card.type === 'product' && card.products.length === 0;
  const invalidStepCount = countTrueValues(
    ['invalid', 'notFound', 'linkTooLong'].includes(memberStatus),
    subdomainStatus === 'invalid',
  );
  const emptyStepCount = countTrueValues(
    memberStatus === 'empty',
    isProductMissing,
  );

  return {
    draft,
    card,
    lookup,
    productList,
    photoUri,
    memberStatus,
    subdomainStatus,
    isProductMissing,
    invalidStepCount,
    emptyStepCount,
    canExport:
      invalidStepCount + emptyStepCount === 0 && memberStatus !== 'loading',
  };
};
