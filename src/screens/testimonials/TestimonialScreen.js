import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import ScrollContent from '../../components/ScrollContent';
import Segments from '../../components/Segments';
import StackScreen from '../../components/StackScreen';
import {SPACE} from '../../constants/tokens';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {quoteText} from '../../utils/quoteText';
import PhotoGallery from './components/PhotoGallery';
import ProductLinks from './components/ProductLinks';
import TestimonialDisclaimer from './components/TestimonialDisclaimer';

const TestimonialScreen = ({route}) => {
  /** @type {import('../../services/api/types').Testimonial} */
  const {
    text,
    lang,
    originalText,
    originalLang,
    photoUrls,
    productIds,
    publishedAt,
  } = route.params.testimonial;
  const {t} = useTranslation();
  const {formatFullDate} = useDateFormatter();
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const isTranslated = lang !== originalLang;
  const language = t(`languageNames.${originalLang}`);

  return (
    <StackScreen title={t('testimonials.detailTitle')}>
      <ScrollContent>
        {photoUrls.length > 0 && <PhotoGallery photoUrls={photoUrls} />}
        {isTranslated && (
          <Segments
            label={t('language.title')}
            options={[
              {
                value: false,
                label: t('testimonials.translation'),
                icon: 'translate',
              },
              {value: true, label: t('testimonials.original')},
            ]}
            value={isOriginalShown}
            onChange={setIsOriginalShown}
          />
        )}
        <View style={styles.body}>
          <View style={styles.meta}>
            {isTranslated && (
              <AppText variant="labelSmall" color="primary">
                {isOriginalShown
                  ? `${t('testimonials.original')} · ${language}`
                  : t('testimonials.translatedFrom', {language})}
              </AppText>
            )}
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {formatFullDate(publishedAt)}
            </AppText>
          </View>
          <AppText selectable variant="headlineSmall" style={styles.text}>
            {isOriginalShown
              ? quoteText(originalText, originalLang)
              : quoteText(text, lang)}
          </AppText>
        </View>
        <ProductLinks productIds={productIds} />
        <TestimonialDisclaimer />
      </ScrollContent>
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  body: {gap: SPACE.sm, marginVertical: SPACE.xs},
  meta: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  text: {lineHeight: 31},
});

export default TestimonialScreen;
