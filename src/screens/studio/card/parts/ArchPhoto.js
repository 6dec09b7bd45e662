import {StyleSheet} from 'react-native';
import coverImage from '../../../../assets/cover-linden-bloom.jpg';
import {buildArchStyle} from '../../../../utils/buildArchStyle';
import CardBox from './CardBox';
import CardImage from './CardImage';
import CardLeaf from './CardLeaf';
import MemberPhoto from './MemberPhoto';

const OUTLINE_OFFSET = 14;

/** The member's photo in an outlined arch, or the linden cover without one. */
const ArchPhoto = ({left, top, width, height, bottomRadius}) => {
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
            bottomRadius + OUTLINE_OFFSET,
          ),
          styles.outline,
        ]}
      />
      <CardBox
        fill="arch"
        frame={{left, top}}
        style={[buildArchStyle(width, height, bottomRadius), styles.photo]}>
        <MemberPhoto width={width} height={height} fallback={cover} />
      </CardBox>
    </>
  );
};

const styles = StyleSheet.create({
  outline: {borderWidth: 2},
  photo: {overflow: 'hidden'},
});

export default ArchPhoto;
