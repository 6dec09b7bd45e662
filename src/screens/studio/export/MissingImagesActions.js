import {useTranslation} from 'react-i18next';
import Notice from '../../../components/Notice';
import {BAR_MAX_FONT_SCALE} from '../../../constants/tokens';
import ActionBar from '../ActionBar';

const MissingImagesActions = ({onRetry, onAccept}) => {
  const {t} = useTranslation();
  return (
    <ActionBar
      actions={[
        {
          label: t('studio.export.useAnyway'),
          variant: 'outlined',
          onPress: onAccept,
        },
        {label: t('common.retry'), icon: 'refresh', onPress: onRetry},
      ]}>
      <Notice
        severity="warning"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        icon="image-off-outline"
        text={t('studio.export.imagesMissing')}
      />
    </ActionBar>
  );
};

export default MissingImagesActions;
