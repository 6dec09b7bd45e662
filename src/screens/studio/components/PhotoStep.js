import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import RemoteImage from '../../../components/RemoteImage';
import Touchable from '../../../components/Touchable';
import {SPACE} from '../../../constants/tokens';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {pickPhoto, replacePickedPhoto} from '../../../store/studio/photoThunks';
import {draftEdited} from '../../../store/studio/studioDraftSlice';
import Step from './Step';

const PHOTO_SIZE = 48;

const SecondaryButton = ({text, ...touchableProps}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable style={styles.secondaryButton} {...touchableProps}>
      <AppText variant="labelMedium" color="onSurfaceVariant">
        {text}
      </AppText>
    </Touchable>
  );
};

const PhotoStep = ({editor: {draft, lookup, photoUri}}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useThemedStyles(createStyles);
  const [isPicking, setIsPicking] = useState(false);

  const choosePhoto = async () => {
    setIsPicking(true);
    await dispatch(pickPhoto());
    setIsPicking(false);
  };

  const removePhoto = () =>
    dispatch(
      draft.photoFileName
        ? replacePickedPhoto(null)
        : draftEdited({isProfilePhotoHidden: true}),
    );

  return (
    <Step
      number={4}
      title={t('studio.photo.title')}
      note={t('studio.optional')}>
      <View style={styles.row}>
        {photoUri ? (
          <View accessible role="img" aria-label={t('studio.photo.current')}>
            <RemoteImage url={photoUri} style={styles.photo} />
          </View>
        ) : (
          <View style={styles.photo}>
            <Icon name="account-outline" size={24} color="onSurfaceVariant" />
          </View>
        )}
        <Button
          label={photoUri ? t('studio.photo.change') : t('studio.photo.choose')}
          icon="image-outline"
          variant="tonal"
          isCompact
          isBusy={isPicking}
          onPress={choosePhoto}
        />
        {photoUri && (
          <SecondaryButton
            text={t('studio.photo.remove')}
            aria-label={t('studio.photo.removeLabel')}
            onPress={removePhoto}
          />
        )}
        {!photoUri && lookup.profile?.photoUrl && (
          <SecondaryButton
            text={t('studio.photo.useProfilePhoto')}
            onPress={() => dispatch(draftEdited({isProfilePhotoHidden: false}))}
          />
        )}
      </View>
    </Step>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACE.md,
      rowGap: SPACE.xs,
    },
    photo: {
      width: PHOTO_SIZE,
      height: PHOTO_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: PHOTO_SIZE / 2,
      backgroundColor: colors.surfaceVariant,
    },
    secondaryButton: {
      justifyContent: 'center',
      minWidth: 36,
      minHeight: 44,
      marginLeft: 'auto',
    },
  });

export default PhotoStep;
