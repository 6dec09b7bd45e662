import {parseEmail, parsePhone} from '../../../store/studio/memberInput';
import {buildCardLink} from '../card/cardLink';
import {getDraftPhoto} from '../photo/getDraftPhoto';
import {truncateMessage} from './messageLimits';

const buildMember = (profile, draft) => {
  const hasContacts = draft.type === 'business';
  return {
    id: profile.memberId,
    name: profile.displayName,
    photo: getDraftPhoto(draft, profile.photoUrl),
    phone: (hasContacts && parsePhone(draft.phone)) || '',
    email: (hasContacts && parseEmail(draft.email)) || '',
  };
};

/** @returns {import('../../../store/studio/keptCardFormat').CardContent} */
export const buildCardContent = ({
  config,
  draft,
  lang,
  profile,
  event,
  products,
  isSubdomainVerified,
}) => {
  const {type, style, format} = draft;
  return {
    type,
    style,
    format,
    lang,
    message: truncateMessage(draft.messages[type]),
    ...buildCardLink({
      config,
      lang,
      profile,
      event,
      product: type === 'product' ? products[0] : undefined,
      isSubdomainVerified,
    }),
    member: profile ? buildMember(profile, draft) : null,
    event,
    products,
  };
};
