import {StyleSheet} from 'react-native';
import {FIXED_COLORS} from '../../../constants/tokens';
import CardBox from './CardBox';
import {useCard} from './CardContext';
import CardImage from './CardImage';
import CardLeaf from './CardLeaf';
import {CARD_PALETTES} from './cardTokens';

/** The optional products of an invitation or a business card. */
const ProductDiscs = ({flexDirection = 'row', ...frame}) => {
  const {card} = useCard();
  return (
    <CardBox frame={frame} style={[styles.discs, {flexDirection}]}>
      {card.products.map(({id, thumbnailUri}) => (
        <CardBox key={id} style={styles.disc}>
          <CardImage
            key={thumbnailUri}
            source={{uri: thumbnailUri}}
            resizeMode="contain"
            fallback={<CardLeaf size={52} fill={CARD_PALETTES.light.accent} />}
          />
        </CardBox>
      ))}
    </CardBox>
  );
};

const styles = StyleSheet.create({
  discs: {gap: 10},
  disc: {
    width: 104,
    height: 104,
    paddingHorizontal: 6,
    paddingBottom: 12,
    borderRadius: 52,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.productBackground,
  },
});

export default ProductDiscs;
