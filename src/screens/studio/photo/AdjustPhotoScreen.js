import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../../components/Button';
import FailureState from '../../../components/FailureState';
import RoundButton from '../../../components/RoundButton';
import StackScreen from '../../../components/StackScreen';
import {removePhoto} from '../../../store/studio/draftThunks';
import {draftEdited, selectDraft} from '../../../store/studio/studioDraftSlice';
import ActionBar from '../ActionBar';
import {usePhotoUri} from '../card/usePhotoUri';
import CropEditor from './CropEditor';
import {getDraftPhoto} from './getDraftPhoto';
import {usePhotoPicker} from './usePhotoPicker';

/** @param {{route: {params: {frame: object, profilePhotoUrl?: string}}}} props `frame` comes from getPhotoFrame. */
const AdjustPhotoScreen = ({navigation, route}) => {
  const {frame, profilePhotoUrl} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const photo = getDraftPhoto(useSelector(selectDraft), profilePhotoUrl);
  const uri = usePhotoUri(photo);
  const {isPicking, choosePhoto} = usePhotoPicker();
  const [failedUri, setFailedUri] = useState();
  const recordFailure = useCallback(() => setFailedUri(uri), [uri]);

  const applyAndClose = action => {
    dispatch(action);
    navigation.goBack();
  };

  const changeAction = {
    label: t('studio.photo.change'),
    icon: 'image-outline',
    variant: 'text',
    isCompact: true,
    isBusy: isPicking,
    onPress: choosePhoto,
  };

  return (
    <StackScreen
      title={t('studio.photo.adjustTitle')}
      isModal
      actions={
        <RoundButton
          label={t('studio.photo.removeLabel')}
          icon="trash-can-outline"
          isRepeatable={false}
          onPress={() => applyAndClose(removePhoto())}
        />
      }>
      {uri === failedUri ? (
        <>
          <FailureState
            icon="image-off-outline"
            text={t('studio.photo.loadFailed')}
            onRetry={() => setFailedUri()}
          />
          <ActionBar actions={[changeAction]} />
        </>
      ) : (
        photo && (
          <CropEditor
            key={uri}
            uri={uri}
            initialCrop={photo.crop}
            cardFrame={frame}
            onDone={crop =>
              applyAndClose(
                draftEdited({photoCrop: {...crop, source: photo.source}}),
              )
            }
            onError={recordFailure}>
            <Button {...changeAction} />
          </CropEditor>
        )
      )}
    </StackScreen>
  );
};

export default AdjustPhotoScreen;
