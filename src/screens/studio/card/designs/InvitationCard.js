import {StyleSheet} from 'react-native';
import {useCard} from '../CardContext';
import {CONTENT_WIDTH, MARGIN, RULE_TOPS} from '../cardTokens';
import CardBox from '../parts/CardBox';
import CardBrand from '../parts/CardBrand';
import CardRule from '../parts/CardRule';
import CardSprig from '../parts/CardSprig';
import CardText from '../text/CardText';
import EventDetails from './EventDetails';
import {getInvitationLayout} from './getInvitationLayout';
import MemberFooter from './MemberFooter';
import {ProductColumn, ProductRow} from './ProductDiscs';

const OVERLINE_WIDTH = 570;

const InvitationCard = () => {
  const {card, t} = useCard();
  const {format, event} = card;
  const layout = getInvitationLayout(card);
  return (
    <>
      <CardBox fill="circle" frame={layout.circle} />
      <CardSprig frame={layout.sprig} />
      <CardBrand top={layout.brandTop} />
      <CardBox frame={layout.title} style={styles.title}>
        <CardText
          text={t('card.invitationOverline')}
          variant="overline"
          width={OVERLINE_WIDTH}
        />
        <CardText
          text={event?.title ?? t('card.invitationHeadline')}
          hasAccent={!event}
          variant="headline"
          {...layout.headline}
        />
      </CardBox>
      {event && <EventDetails {...layout.details} />}
      {format === 'square' ? (
        <ProductColumn left={675} top={383} width={333} height={220} />
      ) : (
        <ProductRow />
      )}
      <CardRule left={MARGIN} top={RULE_TOPS[format]} width={CONTENT_WIDTH} />
      <MemberFooter />
    </>
  );
};

const styles = StyleSheet.create({
  title: {left: MARGIN, gap: 18, width: CONTENT_WIDTH},
});

export default InvitationCard;
