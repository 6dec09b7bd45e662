import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import {useReadNewsAction} from '../../../hooks/useReadNewsAction';
import {
  articleUnsaved,
  selectIsSaved,
} from '../../../store/articles/savedSlice';

const WithdrawnState = ({newsletterId}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isSaved = useSelector(state => selectIsSaved(state, newsletterId));
  const readNewsAction = useReadNewsAction();

  const unsaveAction = {
    label: t('news.unsave'),
    onPress: () => {
      dispatch(articleUnsaved(newsletterId));
      navigation.goBack();
    },
  };

  return (
    <EmptyState
      icon="newspaper-remove"
      title={t('article.withdrawnTitle')}
      text={t('article.withdrawnText')}
      action={isSaved ? unsaveAction : readNewsAction}
    />
  );
};

export default WithdrawnState;
