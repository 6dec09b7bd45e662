import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import ArchFrame from '../../../components/ArchFrame';
import Card from '../../../components/Card';
import LeafMark from '../../../components/LeafMark';
import {useConfig} from '../../../context/RuntimeContext';
import {buildCardLink} from '../card/cardLink';
import {CARD_WIDTH} from '../card/cardTokens';
import StudioCard from '../card/StudioCard';

// From back to front.
const SAMPLES = [
  {
    type: 'business',
    size: 112,
    transform: [{translateX: -94}, {translateY: 12}, {rotate: '-8deg'}],
  },
  {
    type: 'invitation',
    size: 112,
    transform: [{translateX: 94}, {translateY: 12}, {rotate: '8deg'}],
  },
  {type: 'invitation', size: 136, transform: []},
];

/** The artwork of an empty My cards: real designs, without a member, before an arch. */
const SampleCards = () => {
  const {i18n} = useTranslation();
  const {colors} = useTheme();
  const content = {
    ...buildCardLink({config: useConfig()}),
    style: 'light',
    format: 'square',
    lang: i18n.language,
    message: '',
    member: null,
    event: null,
    products: [],
  };

  return (
    <View aria-hidden style={styles.artwork}>
      <ArchFrame width={196} height={232} color={colors.secondaryContainer} />
      <LeafMark size={40} fill={colors.secondary} style={styles.leaf} />
      {SAMPLES.map(({type, size, transform}, index) => (
        <Card key={index} corner="md" style={[styles.card, {transform}]}>
          <StudioCard card={{...content, type}} scale={size / CARD_WIDTH} />
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  artwork: {alignItems: 'center'},
  leaf: {position: 'absolute', top: 4, right: -4},
  card: {position: 'absolute', top: 64},
});

export default SampleCards;
