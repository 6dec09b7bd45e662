import {StyleSheet} from 'react-native';
import {useCard} from '../card/CardContext';
import {CARD_WIDTH, CONTENT_WIDTH} from '../card/cardTokens';
import ArchPhoto from '../card/parts/ArchPhoto';
import CardBox from '../card/parts/CardBox';
import CardSprig from '../card/parts/CardSprig';
import CardText from '../card/text/CardText';

/** The member above the code, drawn as a card is. The band continues behind the code. */
const CodeHeader = ({hasPhoto}) => {
  const {card, t} = useCard();
  return (
    <>
      <CardBox
        fill="band"
        frame={{left: 0, right: 0, top: 0, height: hasPhoto ? 965 : 640}}
      />
      {hasPhoto && (
        <CardBox style={styles.artwork}>
          <CardSprig frame={{left: -20, top: -20, width: 390}} isMirrored />
          <CardSprig frame={{left: 710, top: -20, width: 390}} />
          <ArchPhoto
            left={420}
            top={96}
            width={240}
            height={290}
            bottomRadius={28}
          />
        </CardBox>
      )}
      <CardBox style={styles.texts}>
        <CardText
          text={card.member?.name ?? t('card.brandHeadline')}
          variant="headline"
          isCentered
          fontSize={90}
          lineHeight={108}
          width={CONTENT_WIDTH}
        />
        <CardText
          text={card.member ? t('card.memberRole') : t('card.brandTagline')}
          variant="role"
          isCentered
          fontSize={33}
          lineHeight={48}
          width={CONTENT_WIDTH}
        />
      </CardBox>
    </>
  );
};

const styles = StyleSheet.create({
  artwork: {width: CARD_WIDTH, height: 392},
  texts: {gap: 4, width: CARD_WIDTH, paddingTop: 28, paddingBottom: 48},
});

export default CodeHeader;
