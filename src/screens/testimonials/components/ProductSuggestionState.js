import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AccentHeadline from '../../../components/AccentHeadline';
import AppText from '../../../components/AppText';
import ArchFrame from '../../../components/ArchFrame';
import Button from '../../../components/Button';
import {FIXED_COLORS, SPACE} from '../../../constants/tokens';
import {useHasRoomForArtwork} from '../../../hooks/useHasRoomForArtwork';
import ProductThumbnail from './ProductThumbnail';

const HEIGHT_WITH_ARTWORK = 440;

/** Replaces "no results" when the search names one product. */
const ProductSuggestionState = ({product, onSelect}) => {
  const {t} = useTranslation();
  const hasRoomForArtwork = useHasRoomForArtwork(HEIGHT_WITH_ARTWORK);
  return (
    <View style={styles.state}>
      {hasRoomForArtwork && (
        <ArchFrame
          width={160}
          height={196}
          color={FIXED_COLORS.productBackground}>
          <ProductThumbnail product={product} size={160} style={styles.image} />
        </ArchFrame>
      )}
      <AccentHeadline
        i18nKey="testimonials.suggestionTitle"
        values={{name: product.name}}
        variant="headlineMedium"
        style={styles.title}
      />
      <AppText color="onSurfaceVariant" style={styles.text}>
        {t('testimonials.suggestionText')}
      </AppText>
      <Button
        label={t('testimonials.filterByProduct')}
        icon="filter-variant"
        isCompact
        onPress={() => onSelect(product)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
  },
  image: {marginTop: SPACE.md},
  title: {marginTop: SPACE.xl, textAlign: 'center'},
  text: {marginTop: SPACE.sm, marginBottom: SPACE.xl, textAlign: 'center'},
});

export default ProductSuggestionState;
