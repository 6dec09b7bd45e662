import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Tag from '../../../components/Tag';
import Touchable from '../../../components/Touchable';
import {LANGUAGE_DETAILS} from '../../../constants/languages';
import {ROUTES} from '../../../constants/routes';
import {SPACE} from '../../../constants/tokens';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {getAspectRatio} from '../card/cardTokens';
import {useCardOptions} from '../useCardOptions';
import {useEventWarning} from './useEventWarning';

export const TILE_PADDING = SPACE.md / 2;

/** @param {{keptCard: import('../../../store/studio/keptCardFormat').KeptCard}} props */
const KeptCardTile = ({keptCard}) => {
  const {card, imageUri, keptAt} = keptCard;
  const {i18n} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useDateFormatter();
  const typeLabel = useCardOptions().getLabel(card, 'type');
  const eventWarning = useEventWarning(card);
  const languageName =
    card.lang !== i18n.language && LANGUAGE_DETAILS[card.lang].nativeName;
  // A screen reader cannot tell the images apart, so the label says what they show.
  const labelParts = [
    typeLabel,
    card.event?.title,
    ...card.products.map(({name}) => name),
    card.message,
    formatDate(keptAt),
    languageName,
    eventWarning?.label,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      hitSlop={0}
      onPress={() => navigation.navigate(ROUTES.keptCard, {keptCard})}
      style={styles.tile}>
      <Card
        corner="md"
        style={[styles.image, {aspectRatio: getAspectRatio(card.format)}]}>
        <Image source={{uri: imageUri}} style={StyleSheet.absoluteFill} />
      </Card>
      <AppText variant="titleMedium">{typeLabel}</AppText>
      <View style={styles.details}>
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {formatDate(keptAt)}
        </AppText>
        {languageName && <Tag icon="translate" label={languageName} />}
        {eventWarning && (
          <Tag
            icon="calendar-remove-outline"
            label={eventWarning.label}
            isWarning
          />
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {gap: 2, paddingHorizontal: TILE_PADDING, paddingBottom: SPACE.lg},
  image: {marginBottom: 6},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
});

export default KeptCardTile;
