import {StyleSheet} from 'react-native';
import coverImage from '../../../assets/cover-linden-bloom.jpg';
import {buildArchStyle} from '../../../utils/buildArchStyle';
import CardBox from './CardBox';
import {useCard} from './CardContext';
import CardImage from './CardImage';
import CardLeaf from './CardLeaf';

const BOTTOM_RADIUS = 24;
const OUTLINE_OFFSET = 14;

/** The member's photo in an outlined arch, or the linden cover without one. */
const ArchPhoto = ({left, top, width, height}) => {
  const uri = useCard().card.member?.photoUri;
  const cover = (
    <CardImage source={coverImage} fallback={<CardLeaf size={width / 3} />} />
  );

  return (
    <>
      <CardBox
        stroke="accent"
        frame={{left: left - OUTLINE_OFFSET, top: top - OUTLINE_OFFSET}}
        style={[
          buildArchStyle(
            width + 2 * OUTLINE_OFFSET,
            height + 2 * OUTLINE_OFFSET,
            BOTTOM_RADIUS + OUTLINE_OFFSET,
          ),
          styles.outline,
        ]}
      />
      <CardBox
        fill="arch"
        frame={{left, top}}
        style={[buildArchStyle(width, height, BOTTOM_RADIUS), styles.photo]}>
        {uri ? <CardImage key={uri} source={{uri}} fallback={cover} /> : cover}
      </CardBox>
    </>
  );
};

const styles = StyleSheet.create({
  outline: {borderWidth: 2},
  photo: {overflow: 'hidden'},
});

export default ArchPhoto;
