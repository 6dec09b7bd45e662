import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import ProductThumbnail from './ProductThumbnail';

const ProductSuggestion = ({product, onSelect}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable hitSlop={0} onPress={() => onSelect(product)} style={styles.row}>
      <ProductThumbnail product={product} size={48} />
      <View style={styles.texts}>
        <AppText variant="titleLarge">{product.name}</AppText>
        <AppText variant="labelMedium" color="primary">
          {t('testimonials.filterByProduct')}
        </AppText>
      </View>
      <Icon name="chevron-right" color="primary" />
    </Touchable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      padding: SPACE.md,
      borderRadius: CORNER.lg,
      backgroundColor: colors.primaryContainer,
    },
    texts: {flex: 1},
  });

export default ProductSuggestion;
