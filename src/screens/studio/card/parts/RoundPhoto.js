import {StyleSheet} from 'react-native';
import {buildCircleStyle} from '../cardTokens';
import CardBox from './CardBox';
import CardLeaf from './CardLeaf';
import MemberPhoto from './MemberPhoto';

const RING_WIDTH = 3;

const RoundPhoto = ({size}) => {
  const photoSize = size - 2 * RING_WIDTH;
  return (
    <CardBox fill="accent" style={[buildCircleStyle(size), styles.ring]}>
      <CardBox fill="panel" style={[buildCircleStyle(photoSize), styles.photo]}>
        <MemberPhoto
          width={photoSize}
          height={photoSize}
          fallback={<CardLeaf size={size / 2} />}
        />
      </CardBox>
    </CardBox>
  );
};

const styles = StyleSheet.create({
  ring: {padding: RING_WIDTH},
  photo: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});

export default RoundPhoto;
