import {useCard} from '../CardContext';
import {getPhotoBounds} from '../photoGeometry';
import {usePhotoUri} from '../usePhotoUri';
import CardImage from './CardImage';

/** The member's photo as they cropped it, or `fallback`, in a parent of `width` × `height`. */
const MemberPhoto = ({width, height, fallback}) => {
  const photo = useCard().card.member?.photo;
  const uri = usePhotoUri(photo);
  return uri ? (
    <CardImage
      key={uri}
      source={{uri}}
      bounds={photo.crop && getPhotoBounds(photo.crop, {width, height})}
      fallback={fallback}
    />
  ) : (
    fallback
  );
};

export default MemberPhoto;
