import {useTranslation} from 'react-i18next';
import RoundButton from '../../../../components/RoundButton';

const ExpandButton = ({isDisabled, ...buttonProps}) => {
  const {t} = useTranslation();
  return (
    <RoundButton
      label={t('studio.preview.open')}
      icon="arrow-expand"
      variant={isDisabled ? 'surface' : 'filled'}
      iconColor={isDisabled ? 'onSurfaceDisabled' : undefined}
      disabled={isDisabled}
      {...buttonProps}
    />
  );
};

export default ExpandButton;
