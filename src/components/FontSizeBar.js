import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {READER_TYPE, SPACE} from '../constants/tokens';
import {fontSizeSelected, selectFontSize} from '../store/settingsSlice';
import AppText from './AppText';
import FadeIn from './FadeIn';
import Segments from './Segments';

const FontSizeBar = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const selectedSize = useSelector(selectFontSize);

  const options = Object.entries(READER_TYPE).map(([size, {body}]) => ({
    value: size,
    label: t(`fontSize.${size}`),
    renderLeading: color => (
      <AppText
        aria-hidden
        variant="headlineSmall"
        color={color}
        allowFontScaling={false}
        style={{fontSize: body.fontSize}}>
        A
      </AppText>
    ),
  }));

  return (
    <FadeIn>
      <Segments
        label={t('fontSize.label')}
        options={options}
        value={selectedSize}
        onChange={size => dispatch(fontSizeSelected(size))}
        style={styles.bar}
      />
    </FadeIn>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: 52,
    marginHorizontal: SPACE.lg,
    marginTop: SPACE.xs,
    marginBottom: SPACE.md,
  },
});

export default FontSizeBar;
