import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatLink} from '../../../utils/cardLink';
import CardBox from './CardBox';
import {useCard} from './CardContext';
import CardImage from './CardImage';
import CardLeaf from './CardLeaf';
import CardText from './CardText';
import {FOOTER_HEIGHT, FOOTER_TOPS, FOOTER_WIDTH, MARGIN} from './cardTokens';

const PHOTO_GAP = 24;
const RING_WIDTH = 3;

const REGULAR_LAYOUT = {photoSize: 148, nameMaxHeight: 84, message: {}};
const COMPACT_LAYOUT = {
  photoSize: 112,
  nameMaxHeight: 66,
  message: {fontSize: 30, lineHeight: 40, maxHeight: 112},
};

const buildCircleStyle = size => ({
  width: size,
  height: size,
  borderRadius: size / 2,
});

const RoundPhoto = ({uri, size}) => (
  <CardBox fill="accent" style={[buildCircleStyle(size), styles.ring]}>
    <CardBox
      fill="panel"
      style={[buildCircleStyle(size - 2 * RING_WIDTH), styles.photo]}>
      <CardImage
        key={uri}
        source={{uri}}
        fallback={<CardLeaf size={size / 2} />}
      />
    </CardBox>
  </CardBox>
);

/** The message above the member. `detail` replaces the link below a member's name. */
const MemberFooter = ({headline, detail}) => {
  const {t} = useTranslation();
  const {card} = useCard();
  const {member} = card;
  const layout = headline ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  const textWidth = member?.photoUri
    ? FOOTER_WIDTH - layout.photoSize - PHOTO_GAP
    : FOOTER_WIDTH;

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
        {member?.photoUri && (
          <RoundPhoto uri={member.photoUri} size={layout.photoSize} />
        )}
        <CardBox style={[styles.texts, {width: textWidth}]}>
          <CardText
            text={member?.name ?? t('card.catalog')}
            variant="name"
            width={textWidth}
            maxHeight={layout.nameMaxHeight}
          />
          <CardText
            text={member && detail ? detail : formatLink(card.link)}
            variant="detail"
            width={textWidth}
            maxHeight={54}
          />
        </CardBox>
      </CardBox>
    </CardBox>
  );
};

const styles = StyleSheet.create({
  footer: {gap: 10, width: FOOTER_WIDTH, height: FOOTER_HEIGHT},
  member: {flexDirection: 'row', alignItems: 'center', gap: PHOTO_GAP},
  ring: {padding: RING_WIDTH},
  photo: {overflow: 'hidden'},
  texts: {gap: 4},
});

export default MemberFooter;
