import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {memberIdEdited} from '../../../../store/studio/studioDraftSlice';
import {getProfileNotice} from '../cardNotices';
import {
  FieldButton,
  FieldSpinner,
  FieldSuccess,
} from '../form/FieldAccessories';
import FieldStep from '../form/FieldStep';

const MemberIdStep = ({
  editor: {draft, card, lookup, memberStatus},
  onFocusChange,
}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const name = lookup.profile?.displayName;

  const noticesByStatus = {
    invalid: {
      severity: 'error',
      text: t('studio.memberId.invalid'),
      isDeferred: true,
    },
    notFound: {severity: 'error', text: t('studio.memberId.notFound')},
    linkTooLong: {severity: 'error', text: t('studio.memberId.linkTooLong')},
    unreachable: getProfileNotice(card, t),
  };
  const accessoriesByStatus = {
    loading: <FieldSpinner label={t('studio.memberId.checking')} />,
    found: (
      <FieldSuccess
        text={name}
        icon="check-circle"
        announcement={t('studio.memberId.found', {name})}
      />
    ),
    unreachable: (
      <FieldButton label={t('common.retry')} onPress={lookup.refetch} />
    ),
  };

  return (
    <FieldStep
      title={t('studio.memberId.title')}
      note={t('studio.memberId.note')}
      notice={noticesByStatus[memberStatus]}
      trailing={accessoriesByStatus[memberStatus]}
      placeholder={t('studio.memberId.placeholder')}
      value={draft.memberId}
      onChangeText={text => dispatch(memberIdEdited(text))}
      onFocusChange={onFocusChange}
      keyboardType="ascii-capable"
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
};

export default MemberIdStep;
