import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import MenuRow from '../../../../components/MenuRow';
import {ROUTES} from '../../../../constants/routes';
import {getPhotoFrame} from '../../card/photoGeometry';
import {usePhotoPicker} from '../../photo/usePhotoPicker';
import RowAction from '../form/RowAction';

/** Opens Adjust photo, after the photo picker when there is no photo yet. */
const PhotoRow = ({card, hasPhoto, profilePhotoUrl}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isPicking, choosePhoto} = usePhotoPicker();

  const handlePress = async () => {
    if (hasPhoto || (await choosePhoto())) {
      navigation.navigate(ROUTES.adjustPhoto, {
        frame: getPhotoFrame(card),
        profilePhotoUrl,
      });
    }
  };

  return (
    <MenuRow
      icon="image-outline"
      label={t('studio.photo.title')}
      trailing={
        <RowAction
          label={hasPhoto ? t('studio.photo.adjust') : t('studio.photo.choose')}
        />
      }
      disabled={isPicking}
      aria-busy={isPicking}
      onPress={handlePress}
    />
  );
};

export default PhotoRow;
