import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectIsSaved, toggleSaved} from '../store/articles/savedSlice';
import RoundButton from './RoundButton';

const SaveButton = ({newsletter, variant, style}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isSaved = useSelector(state => selectIsSaved(state, newsletter.id));

  return (
    <RoundButton
      label={isSaved ? t('news.unsave') : t('news.save')}
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      iconColor={isSaved && variant === 'surface' ? 'primary' : undefined}
      variant={variant}
      onPress={() => dispatch(toggleSaved(newsletter))}
      style={style}
    />
  );
};

export default SaveButton;
