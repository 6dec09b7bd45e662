import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import Chip from '../../../components/Chip';
import RemoteImage from '../../../components/RemoteImage';
import {CORNER, FIXED_COLORS, SPACE} from '../../../constants/tokens';

/** `selection` comes from useToggledIds. */
const ProductChips = ({products, selection}) => {
  const {t} = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}>
      <Chip
        label={t('testimonials.allProducts')}
        isSelected={selection.ids.length === 0}
        onPress={selection.clearIds}
      />
      {products.map(({id, name, thumbnailUrl}) => {
        const isSelected = selection.ids.includes(id);
        return (
          <Chip
            key={id}
            label={name}
            leading={
              <RemoteImage url={thumbnailUrl} style={styles.thumbnail} />
            }
            trailingIcon={isSelected ? 'check' : undefined}
            isSelected={isSelected}
            onPress={() => selection.toggleId(id)}
          />
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0},
  chips: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  thumbnail: {
    width: 28,
    height: 28,
    borderRadius: CORNER.pill,
    backgroundColor: FIXED_COLORS.productBackground,
  },
});

export default ProductChips;
