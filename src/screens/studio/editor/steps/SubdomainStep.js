import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {useConfig} from '../../../../context/RuntimeContext';
import {normalizeSubdomain} from '../../../../store/studio/memberInput';
import {
  draftEdited,
  subdomainEdited,
} from '../../../../store/studio/studioDraftSlice';
import {
  FieldButton,
  FieldSpinner,
  FieldSuccess,
} from '../form/FieldAccessories';
import FieldStep from '../form/FieldStep';

const SubdomainStep = ({
  editor: {draft, lookup, subdomainStatus},
  onFocusChange,
}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {businessDomain} = useConfig();
  const suffix = `.${businessDomain}`;
  const isSuffixVisible =
    draft.subdomain !== '' && !draft.subdomain.includes('.');

  const verifySubdomain = () => {
    Keyboard.dismiss();
    // The subdomain may have been added to the profile since the lookup.
    lookup.refetch();
    dispatch(
      draftEdited({
        subdomain: normalizeSubdomain(draft.subdomain, businessDomain),
        isVerificationRequested: true,
      }),
    );
  };

  const verifyButton = (
    <FieldButton
      label={t('studio.subdomain.verify')}
      onPress={verifySubdomain}
    />
  );
  const accessoriesByStatus = {
    unchecked: verifyButton,
    notVerified: verifyButton,
    checkFailed: (
      <FieldButton label={t('common.retry')} onPress={verifySubdomain} />
    ),
    loading: <FieldSpinner label={t('common.loading')} />,
    verified: (
      <FieldSuccess
        text={t('studio.subdomain.verified')}
        icon="check-decagram"
      />
    ),
  };
  const noticesByStatus = {
    invalid: {
      severity: 'error',
      text: t('studio.subdomain.invalid'),
      isDeferred: true,
    },
    needsProfile: {
      severity: 'warning',
      text: t('studio.subdomain.needsProfile'),
      isDeferred: true,
    },
    unchecked: {
      severity: 'warning',
      text: t('studio.subdomain.unchecked'),
      isDeferred: true,
    },
    notVerified: {severity: 'warning', text: t('studio.subdomain.notVerified')},
    checkFailed: {
      severity: 'warning',
      text: t('studio.subdomain.checkFailed'),
      icon: 'cloud-off-outline',
    },
  };

  return (
    <FieldStep
      title={t('studio.subdomain.title')}
      note={t('studio.optional')}
      notice={noticesByStatus[subdomainStatus]}
      trailing={accessoriesByStatus[subdomainStatus]}
      suffix={isSuffixVisible && suffix}
      placeholder={t('studio.subdomain.placeholder') + suffix}
      value={draft.subdomain}
      onChangeText={text => dispatch(subdomainEdited(text))}
      onFocusChange={onFocusChange}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
};

export default SubdomainStep;
