import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import CardBox from './CardBox';
import CardBrand from './CardBrand';
import {useCard} from './CardContext';
import CardRule from './CardRule';
import CardSprig from './CardSprig';
import CardText from './CardText';
import {CARD_WIDTH, CONTENT_WIDTH, MARGIN} from './cardTokens';
import MemberFooter from './MemberFooter';
import ProductDiscs from './ProductDiscs';

const OVERLINE_WIDTH = 570;

const LAYOUTS = {
  square: {
    circle: {left: 640, top: -200, width: 660, height: 660},
    sprig: {left: 460, top: -10, width: 630},
    brandTop: 72,
    overlineTop: 282,
    headline: {fontSize: 120, lineHeight: 126, width: 590, maxHeight: 270},
    discsTop: 504,
    ruleTop: 635,
  },
  portrait: {
    circle: {left: 380, top: -230, width: 940, height: 940},
    sprig: {left: 80, top: -10, width: 1000},
    brandTop: 600,
    overlineTop: 810,
    headline: {
      fontSize: 180,
      lineHeight: 186,
      width: CONTENT_WIDTH,
      maxHeight: 396,
    },
    discsTop: 732,
    ruleTop: 1289,
  },
};

const InvitationCard = () => {
  const {t} = useTranslation();
  const layout = LAYOUTS[useCard().card.format];
  return (
    <>
      <CardBox fill="circle" frame={layout.circle} style={styles.circle} />
      <CardSprig frame={layout.sprig} />
      <CardBrand top={layout.brandTop} />
      <CardBox
        frame={{left: MARGIN, top: layout.overlineTop}}
        style={styles.title}>
        <CardText
          text={t('card.invitationOverline')}
          variant="overline"
          width={OVERLINE_WIDTH}
        />
        <CardText
          text={t('card.invitationHeadline')}
          hasAccent
          variant="headline"
          {...layout.headline}
        />
      </CardBox>
      <ProductDiscs right={MARGIN} top={layout.discsTop} />
      <CardRule left={MARGIN} top={layout.ruleTop} width={CONTENT_WIDTH} />
      <MemberFooter />
    </>
  );
};

const styles = StyleSheet.create({
  circle: {borderRadius: CARD_WIDTH},
  title: {gap: 20, width: CONTENT_WIDTH},
});

export default InvitationCard;
