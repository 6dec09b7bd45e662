import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Sheet from '../../../components/Sheet';
import Touchable from '../../../components/Touchable';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {
  draftEdited,
  MAX_PRODUCT_COUNT,
} from '../../../store/studio/studioDraftSlice';
import ProductPicker from './ProductPicker';
import SelectedProduct from './SelectedProduct';
import Step from './Step';

const useProductsNotice = ({card, isProductMissing}) => {
  const {t} = useTranslation();
  if (isProductMissing) {
    return {severity: 'error', text: t('studio.products.required')};
  }
  // Without a profile, the QR code opens the catalog.
  return card.type === 'product' && card.member
    ? {icon: 'qrcode', text: t('studio.products.firstOpens')}
    : null;
};

const ProductsStep = ({editor}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useThemedStyles(createStyles);
  const notice = useProductsNotice(editor);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const {products, type} = editor.card;
  const selectedIds = products.map(({id}) => id);

  const selectProducts = productIds => {
    dispatch(draftEdited({productIds}));
    setIsPickerVisible(false);
  };

  const openPicker = () => {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  };

  return (
    <Step
      number={6}
      title={t('studio.products.title')}
      note={t('studio.products.count', {
        selected: products.length,
        total: MAX_PRODUCT_COUNT,
      })}
      notice={notice}>
      {products.length > 0 && (
        <View style={styles.products}>
          {products.map(product => (
            <SelectedProduct
              key={product.id}
              product={product}
              onRemove={() =>
                selectProducts(selectedIds.filter(id => id !== product.id))
              }
            />
          ))}
        </View>
      )}
      {products.length < MAX_PRODUCT_COUNT && (
        <Touchable
          onPress={openPicker}
          style={[
            styles.addButton,
            editor.isProductMissing && styles.required,
          ]}>
          <Icon name="plus" size={20} />
          <AppText variant="labelLarge" style={styles.addLabel}>
            {t('studio.products.add')}
          </AppText>
        </Touchable>
      )}
      <Sheet
        isVisible={isPickerVisible}
        isTall
        title={t('studio.picker.title')}
        subtitle={
          type === 'product'
            ? t('studio.picker.limitAndOrder')
            : t('studio.picker.limit')
        }
        onClose={() => setIsPickerVisible(false)}>
        <ProductPicker
          list={editor.productList}
          initialIds={selectedIds}
          onConfirm={selectProducts}
        />
      </Sheet>
    </Step>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    products: {flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs},
    addButton: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.sm,
      minHeight: 48,
      padding: SPACE.sm,
      borderRadius: CORNER.md,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    required: {borderWidth: 2, borderColor: colors.error},
    addLabel: {flexShrink: 1},
  });

export default ProductsStep;
