import {StyleSheet} from 'react-native';
import Sprig from '../../../../components/Sprig';
import {useCard} from '../CardContext';
import CardBox from './CardBox';

const CardSprig = ({frame, isMirrored = false}) => {
  const {scale} = useCard();
  return (
    <CardBox frame={frame} style={isMirrored && styles.mirrored}>
      <Sprig width={frame.width * scale} />
    </CardBox>
  );
};

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});

export default CardSprig;
