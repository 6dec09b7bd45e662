import {useTranslation} from 'react-i18next';
import RoundButton from './RoundButton';

/** `control` comes from useFontSizeControl. */
const FontSizeButton = ({control, variant}) => {
  const {t} = useTranslation();
  return (
    <RoundButton
      label={t('fontSize.label')}
      text="Aa"
      variant={control.isBarOpen ? 'filled' : variant}
      aria-expanded={control.isBarOpen}
      onPress={control.handleButtonPress}
    />
  );
};

export default FontSizeButton;
