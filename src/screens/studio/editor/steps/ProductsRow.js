import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  draftEdited,
  MAX_PRODUCT_COUNT,
} from '../../../../store/studio/studioDraftSlice';
import SheetRow from '../form/SheetRow';
import ProductPicker from '../pickers/ProductPicker';

const ProductsRow = ({card: {type, products}, list}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const emptyValue =
    type === 'product'
      ? t('studio.products.count', {selected: 0, total: MAX_PRODUCT_COUNT})
      : t('studio.optional');

  return (
    <SheetRow
      icon="bottle-tonic-outline"
      label={t('studio.products.title')}
      detail={products.length > 0 && products.map(({name}) => name).join(', ')}
      value={products.length === 0 && emptyValue}
      sheetProps={{
        isTall: true,
        title: t('studio.picker.title'),
        subtitle:
          type === 'product'
            ? t('studio.picker.limitAndOrder')
            : t('studio.picker.limit'),
      }}
      renderContent={closeSheet => (
        <ProductPicker
          list={list}
          initialProducts={products}
          onConfirm={productIds => {
            dispatch(draftEdited({productIds}));
            closeSheet();
          }}
        />
      )}
    />
  );
};

export default ProductsRow;
