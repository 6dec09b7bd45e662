import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {parseEmail, parsePhone} from '../../../../store/studio/memberInput';
import {draftEdited} from '../../../../store/studio/studioDraftSlice';
import FieldStep from '../form/FieldStep';

const PHONE_MAX_LENGTH = 40;
const EMAIL_MAX_LENGTH = 254;

const buildError = text => ({severity: 'error', text, isDeferred: true});

/** The optional phone and email of a business card. */
const ContactSteps = ({draft, onFocusChange}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const getFieldProps = field => ({
    note: t('studio.optional'),
    value: draft[field],
    onChangeText: text => dispatch(draftEdited({[field]: text})),
    onFocusChange,
  });

  return (
    <>
      <FieldStep
        {...getFieldProps('phone')}
        title={t('studio.contact.phone')}
        icon="phone-outline"
        notice={
          parsePhone(draft.phone) === null
            ? buildError(t('studio.contact.invalidPhone'))
            : null
        }
        inputMode="tel"
        autoComplete="tel"
        maxLength={PHONE_MAX_LENGTH}
      />
      <FieldStep
        {...getFieldProps('email')}
        title={t('studio.contact.email')}
        icon="email-outline"
        notice={
          parseEmail(draft.email) === null
            ? buildError(t('studio.contact.invalidEmail'))
            : {icon: 'eye-outline', text: t('studio.contact.visibility')}
        }
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={EMAIL_MAX_LENGTH}
      />
    </>
  );
};

export default ContactSteps;
