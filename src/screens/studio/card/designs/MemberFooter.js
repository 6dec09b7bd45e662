import {StyleSheet} from 'react-native';
import {useCard} from '../CardContext';
import {formatLink} from '../cardLink';
import {FOOTER_HEIGHT, FOOTER_TOPS, FOOTER_WIDTH, MARGIN} from '../cardTokens';
import {getScanPrompt} from '../getScanPrompt';
import CardBox from '../parts/CardBox';
import RoundPhoto from '../parts/RoundPhoto';
import CardText from '../text/CardText';

const PHOTO_GAP = 24;

const REGULAR_LAYOUT = {photoSize: 148, nameMaxHeight: 66, message: {}};
const COMPACT_LAYOUT = {
  photoSize: 120,
  nameMaxHeight: 54,
  message: {fontSize: 30, lineHeight: 40, maxHeight: 100},
};

const Member = ({layout}) => {
  const {card, t} = useCard();
  const {name, photo} = card.member;
  const width = photo
    ? FOOTER_WIDTH - layout.photoSize - PHOTO_GAP
    : FOOTER_WIDTH;
  return (
    <>
      {photo && <RoundPhoto size={layout.photoSize} />}
      <CardBox style={styles.texts}>
        <CardText
          text={name}
          variant="name"
          width={width}
          maxHeight={layout.nameMaxHeight}
        />
        <CardText text={t('card.memberRole')} variant="role" width={width} />
        <CardText
          text={
            card.linkTarget === 'member'
              ? formatLink(card.link)
              : getScanPrompt(card, t)
          }
          variant="detail"
          width={width}
        />
      </CardBox>
    </>
  );
};

const LinkPrompt = () => {
  const {card, t} = useCard();
  return (
    <CardBox style={styles.texts}>
      <CardText
        text={getScanPrompt(card, t)}
        variant="name"
        width={FOOTER_WIDTH}
      />
      {card.linkTarget === 'catalog' && (
        <CardText
          text={formatLink(card.link)}
          variant="detail"
          width={FOOTER_WIDTH}
        />
      )}
    </CardBox>
  );
};

/** An optional `headline` and the message, above the member. */
const MemberFooter = ({headline}) => {
  const {card} = useCard();
  const layout = headline ? COMPACT_LAYOUT : REGULAR_LAYOUT;

  return (
    <CardBox
      frame={{left: MARGIN, top: FOOTER_TOPS[card.format]}}
      style={styles.footer}>
      {headline && (
        <CardText
          text={headline}
          hasAccent
          variant="headline"
          fontSize={76}
          lineHeight={80}
          width={FOOTER_WIDTH}
        />
      )}
      <CardText
        text={card.message}
        variant="message"
        width={FOOTER_WIDTH}
        {...layout.message}
      />
      <CardBox frame={{left: 0, bottom: 0}} style={styles.member}>
        {card.member ? <Member layout={layout} /> : <LinkPrompt />}
      </CardBox>
    </CardBox>
  );
};

const styles = StyleSheet.create({
  footer: {gap: 10, width: FOOTER_WIDTH, height: FOOTER_HEIGHT},
  member: {flexDirection: 'row', alignItems: 'center', gap: PHOTO_GAP},
  texts: {gap: 2},
});

export default MemberFooter;
