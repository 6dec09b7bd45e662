import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {showErrorToast} from '../../feedback/toast';
import {useDownloadAction} from '../../hooks/useDownloadAction';
import {loadNewsletter} from '../../store/articles/newsletterApi';
import {selectIsSaved, toggleSaved} from '../../store/articles/savedSlice';
import RoundButton from '../RoundButton';

/** Saving also downloads the article. Without `newsletter`, its body is loaded first. */
const SaveButton = ({summary, newsletter, variant, style}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const startDownload = useDownloadAction();
  const isSaved = useSelector(state => selectIsSaved(state, summary.id));

  const handlePress = async () => {
    const hasBeenSaved = dispatch(toggleSaved(summary));
    if (!hasBeenSaved) {
      return;
    }
    const {data, error} = newsletter
      ? {data: newsletter}
      : await dispatch(loadNewsletter(summary));
    if (error) {
      showErrorToast(t('article.savedWithoutDownload'));
    } else {
      await startDownload(data);
    }
  };

  return (
    <RoundButton
      label={isSaved ? t('news.unsave') : t('news.save')}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      iconColor={isSaved && variant === 'surface' ? 'primary' : undefined}
      variant={variant}
      onPress={handlePress}
      style={style}
    />
  );
};

export default SaveButton;
