import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatLink} from '../../../utils/cardLink';
import ArchPhoto from './ArchPhoto';
import CardBox from './CardBox';
import CardBrand from './CardBrand';
import {useCard} from './CardContext';
import CardRule from './CardRule';
import CardText from './CardText';
import {CONTENT_WIDTH, FOOTER_HEIGHT, FOOTER_TOPS, MARGIN} from './cardTokens';
import PortraitHeader from './PortraitHeader';
import ProductDiscs from './ProductDiscs';

const LINK_FOOTER_WIDTH = 555;
const SQUARE_TITLE = {left: 600, top: 166, width: 408, height: 356};
const PORTRAIT_TITLE = {
  left: MARGIN,
  top: 1100,
  width: CONTENT_WIDTH,
  height: 168,
};

const LinkFooter = ({paddingTop}) => {
  const {t} = useTranslation();
  const {card} = useCard();
  return (
    <CardBox
      frame={{left: MARGIN, top: FOOTER_TOPS[card.format]}}
      style={[styles.footer, {paddingTop}]}>
      <CardText
        text={card.message}
        variant="message"
        width={LINK_FOOTER_WIDTH}
      />
      <CardBox style={styles.link}>
        <CardRule left={0} top={0} width={LINK_FOOTER_WIDTH} />
        <CardText
          text={card.member ? t('card.findMe') : t('card.catalog')}
          variant="overline"
          color="secondaryText"
          width={LINK_FOOTER_WIDTH}
        />
        <CardText
          text={formatLink(card.link)}
          variant="link"
          width={LINK_FOOTER_WIDTH}
          maxHeight={68}
        />
      </CardBox>
    </CardBox>
  );
};

const SquareLayout = ({headline, role}) => {
  const {t} = useTranslation();
  const {member} = useCard().card;
  const {width} = SQUARE_TITLE;
  return (
    <>
      <ArchPhoto left={86} top={86} width={440} height={540} />
      <CardBrand top={72} justifyContent="flex-end" />
      <CardBox frame={SQUARE_TITLE} style={styles.squareTitle}>
        <CardText
          text={headline}
          variant="headline"
          fontSize={100}
          lineHeight={104}
          width={width}
          maxHeight={220}
        />
        <CardBox style={styles.role}>
          <CardText text={role} variant="overline" width={width} />
          {member && (
            <CardText
              text={t('card.memberId', {id: member.id})}
              variant="detail"
              width={width}
            />
          )}
        </CardBox>
      </CardBox>
      <ProductDiscs left={600} top={536} />
      <LinkFooter paddingTop={24} />
    </>
  );
};

const PortraitLayout = ({headline, role}) => {
  const {member} = useCard().card;
  return (
    <>
      <PortraitHeader />
      <ArchPhoto left={240} top={380} width={600} height={680} />
      <CardBox frame={PORTRAIT_TITLE} style={styles.portraitTitle}>
        <CardText
          text={headline}
          variant="headline"
          isCentered
          fontSize={112}
          lineHeight={124}
          width={CONTENT_WIDTH}
        />
        <CardText
          text={member ? `${role} · ${member.id}` : role}
          variant="overline"
          isCentered
          width={CONTENT_WIDTH}
        />
      </CardBox>
      <ProductDiscs left={904} top={742} flexDirection="column" />
      <LinkFooter />
    </>
  );
};

const BusinessCard = () => {
  const {t} = useTranslation();
  const {format, member} = useCard().card;
  const Layout = format === 'square' ? SquareLayout : PortraitLayout;
  return member ? (
    <Layout headline={member.name} role={t('card.memberRole')} />
  ) : (
    <Layout headline={t('card.brandHeadline')} role={t('card.brandTagline')} />
  );
};

const styles = StyleSheet.create({
  squareTitle: {justifyContent: 'center', gap: 20},
  portraitTitle: {justifyContent: 'center', gap: 12},
  role: {gap: 8},
  footer: {
    justifyContent: 'space-between',
    width: LINK_FOOTER_WIDTH,
    height: FOOTER_HEIGHT,
  },
  link: {gap: 8, paddingTop: 26},
});

export default BusinessCard;
