import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import RemoteImage from '../../../components/RemoteImage';
import Touchable from '../../../components/Touchable';
import {SPACE} from '../../../constants/tokens';
import {useIsLargeText} from '../useIsLargeText';

const SelectedProduct = ({product, onRemove}) => {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.cell, isLargeText && styles.wideCell]}>
      <Card corner="md" style={styles.tile}>
        <RemoteImage
          url={product.thumbnailUri}
          resizeMode="contain"
          style={styles.image}
        />
        <AppText variant="bodySmall" style={styles.name}>
          {product.name}
        </AppText>
        <Touchable
          aria-label={t('studio.products.remove', {name: product.name})}
          onPress={onRemove}
          style={styles.removeButton}>
          <Icon name="close-circle" size={18} color="onSurfaceVariant" />
        </Touchable>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  cell: {width: '33.3%', padding: SPACE.xs},
  wideCell: {width: '50%'},
  tile: {flexGrow: 1, padding: SPACE.xs, paddingBottom: SPACE.sm},
  image: {height: 72, backgroundColor: 'transparent'},
  name: {marginTop: 2, textAlign: 'center'},
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: 48,
    height: 48,
    padding: 6,
  },
});

export default SelectedProduct;
