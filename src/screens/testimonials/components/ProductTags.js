import {StyleSheet, View} from 'react-native';
import Tag from '../../../components/Tag';
import {SPACE} from '../../../constants/tokens';

/** A wrapping row of product names, followed by `children`. */
const ProductTags = ({products, style, children}) => (
  <View style={[styles.row, style]}>
    {products.map(product => (
      <Tag key={product.id} label={product.name} />
    ))}
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
  },
});

export default ProductTags;
