import {StyleSheet} from 'react-native';
import {useCard} from '../CardContext';
import {CONTENT_WIDTH, MARGIN, RULE_TOPS} from '../cardTokens';
import ArchPhoto from '../parts/ArchPhoto';
import CardBox from '../parts/CardBox';
import CardBrand from '../parts/CardBrand';
import CardRule from '../parts/CardRule';
import {getPhotoFrame} from '../photoGeometry';
import CardText from '../text/CardText';
import ContactFooter from './ContactFooter';
import PortraitHeader from './PortraitHeader';
import {ProductColumn, ProductRow} from './ProductDiscs';

const SQUARE_COLUMN = {left: 600, width: 408};
const PORTRAIT_COLUMN = {left: MARGIN, width: CONTENT_WIDTH};
const PORTRAIT_NAME = {
  fontSize: 112,
  lineHeight: 124,
  maxHeight: 124,
  isCentered: true,
};
const TAGLINE_GAP = 8;
const TAGLINE_HEIGHT = 48;

const TITLE_LAYOUTS = {
  square: {
    alone: {
      frame: {...SQUARE_COLUMN, top: 236, height: 288},
      fontSize: 100,
      lineHeight: 104,
    },
    withProducts: {
      frame: {...SQUARE_COLUMN, top: 166, height: 220},
      fontSize: 88,
      lineHeight: 92,
    },
  },
  portrait: {
    alone: {
      frame: {...PORTRAIT_COLUMN, top: 1092, height: 180},
      ...PORTRAIT_NAME,
    },
    withProducts: {
      frame: {...PORTRAIT_COLUMN, top: 984, height: 160},
      ...PORTRAIT_NAME,
    },
  },
};

/** The member's name, or the brand's headline and tagline without a profile. */
const Title = ({frame, ...textProps}) => {
  const {card, t} = useCard();
  const {width, height} = frame;
  return (
    <CardBox frame={frame} style={styles.title}>
      <CardText
        text={card.member?.name ?? t('card.brandHeadline')}
        variant="headline"
        width={width}
        maxHeight={card.member ? height : height - TAGLINE_GAP - TAGLINE_HEIGHT}
        {...textProps}
      />
      {!card.member && (
        <CardText
          text={t('card.brandTagline')}
          variant="overline"
          isCentered={textProps.isCentered}
          width={width}
          maxHeight={TAGLINE_HEIGHT}
        />
      )}
    </CardBox>
  );
};

const BusinessCard = () => {
  const {card} = useCard();
  const {alone, withProducts} = TITLE_LAYOUTS[card.format];
  return (
    <>
      {card.format === 'square' ? (
        <>
          <CardBrand top={72} justifyContent="flex-end" />
          <ProductColumn {...SQUARE_COLUMN} top={408} height={220} />
        </>
      ) : (
        <>
          <PortraitHeader />
          <ProductRow justifyContent="center" />
          <CardRule {...PORTRAIT_COLUMN} top={RULE_TOPS.portrait} />
        </>
      )}
      <ArchPhoto {...getPhotoFrame(card)} />
      <Title {...(card.products.length > 0 ? withProducts : alone)} />
      <ContactFooter />
    </>
  );
};

const styles = StyleSheet.create({
  title: {justifyContent: 'center', gap: TAGLINE_GAP},
});

export default BusinessCard;
