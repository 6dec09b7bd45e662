import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FadeIn from '../../../../components/FadeIn';
import {CARD_HEIGHTS} from '../../card/cardTokens';
import StudioCard from '../../card/StudioCard';

/** The live card, `height` dp high. */
const CardPreview = ({card: latestCard, height, borderRadius}) => {
  // Typing does not wait for the card to render.
  const card = useDeferredValue(latestCard);
  const {t} = useTranslation();
  return (
    <View accessible role="img" aria-label={t('studio.preview.label')}>
      <FadeIn
        // A new design fades in.
        key={[card.type, card.style, card.format].join()}
        aria-hidden
        style={[styles.card, {borderRadius}]}>
        <StudioCard card={card} scale={height / CARD_HEIGHTS[card.format]} />
      </FadeIn>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
});

export default CardPreview;
