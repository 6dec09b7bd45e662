import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import ScrollContent from '../../../components/ScrollContent';
import Segments from '../../../components/Segments';
import {SPACE} from '../../../constants/tokens';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {quoteText} from '../../../utils/quoteText';
import PhotoGallery from './PhotoGallery';
import ProductLinks from './ProductLinks';
import TestimonialDisclaimer from './TestimonialDisclaimer';

/** @param {{testimonial: import('../../../services/api/types').Testimonial}} props */
const TestimonialDetail = ({testimonial}) => {
  const {
    text,
    lang,
    originalText,
    originalLang,
    photoUrls,
    photoDisplayUrls,
    productIds,
    publishedAt,
  } = testimonial;
  const {t} = useTranslation();
  const {formatFullDate} = useDateFormatter();
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const isTranslated = lang !== originalLang;
  const language = t(`languageNames.${originalLang}`);

  return (
    <ScrollContent>
      {photoUrls.length > 0 && (
        <PhotoGallery photoUrls={photoUrls} displayUrls={photoDisplayUrls} />
      )}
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
      <TestimonialDisclaimer />
      <ProductLinks productIds={productIds} />
    </ScrollContent>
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

export default TestimonialDetail;
