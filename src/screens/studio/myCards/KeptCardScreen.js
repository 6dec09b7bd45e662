import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import ConfirmDialog from '../../../components/ConfirmDialog';
import RoundButton from '../../../components/RoundButton';
import StackScreen from '../../../components/StackScreen';
import {useOpenCardEditor} from '../../../hooks/useOpenCardEditor';
import {copyKeptCard} from '../../../store/studio/draftThunks';
import {selectKeptCards} from '../../../store/studio/keptCardsSlice';
import {deleteKeptCard} from '../../../store/studio/keptCardThunks';
import {selectDraft} from '../../../store/studio/studioDraftSlice';
import ExportActions from '../export/ExportActions';
import ExportedCard from '../export/ExportedCard';
import {useLinkActions} from '../export/useLinkActions';
import {useCardOptions} from '../useCardOptions';
import PopupMenu from './PopupMenu';
import {useEventWarning} from './useEventWarning';

/** Whether the draft has a message for `type` that is on no kept card. */
const selectHasUnkeptMessage = (state, type) => {
  const message = selectDraft(state).messages[type];
  return (
    message !== '' &&
    selectKeptCards(state).every(({card}) => card.message !== message)
  );
};

/** @param {{route: {params: {keptCard: import('../../../store/studio/keptCardFormat').KeptCard}}}} props */
const KeptCardScreen = ({navigation, route}) => {
  const {keptCard} = route.params;
  const {card, imageUri} = keptCard;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const openCardEditor = useOpenCardEditor();
  const {getLabel} = useCardOptions();
  const {shareLinkAction, showCodeAction} = useLinkActions(card);
  const eventWarning = useEventWarning(card);
  const hasUnkeptMessage = useSelector(state =>
    selectHasUnkeptMessage(state, card.type),
  );
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  const editCopy = () => {
    closeOverlay();
    dispatch(copyKeptCard(keptCard));
    openCardEditor();
  };

  const deleteCard = () => {
    closeOverlay();
    dispatch(deleteKeptCard(keptCard));
    navigation.goBack();
  };

  const menuItems = [
    shareLinkAction,
    {
      label: t('studio.myCards.editCopy'),
      icon: 'content-copy',
      onPress: hasUnkeptMessage ? () => setOverlay('replaceDialog') : editCopy,
    },
    {
      label: t('studio.myCards.delete'),
      icon: 'trash-can-outline',
      color: 'error',
      onPress: () => setOverlay('deleteDialog'),
    },
  ];

  return (
    <StackScreen
      title={getLabel(card, 'type')}
      isModal
      actions={
        <RoundButton
          label={t('studio.myCards.menu')}
          icon="dots-vertical"
          aria-expanded={overlay === 'menu'}
          onPress={() => setOverlay('menu')}
        />
      }>
      <ExportedCard
        card={card}
        uri={imageUri}
        notices={
          eventWarning
            ? [
                {
                  severity: 'warning',
                  icon: 'calendar-remove-outline',
                  text: eventWarning.text,
                },
              ]
            : []
        }
      />
      <ExportActions
        uri={imageUri}
        leadingAction={{...showCodeAction, variant: 'outlined'}}
      />
      {overlay === 'menu' && (
        <PopupMenu items={menuItems} onClose={closeOverlay} />
      )}
      <ConfirmDialog
        isVisible={overlay === 'replaceDialog'}
        title={t('studio.myCards.replaceTitle')}
        text={t('studio.myCards.replaceText')}
        confirmLabel={t('studio.myCards.editCopy')}
        onConfirm={editCopy}
        onCancel={closeOverlay}
      />
      <ConfirmDialog
        isVisible={overlay === 'deleteDialog'}
        title={t('studio.myCards.deleteTitle')}
        text={t('studio.myCards.deleteText')}
        confirmLabel={t('studio.myCards.delete')}
        onConfirm={deleteCard}
        onCancel={closeOverlay}
      />
    </StackScreen>
  );
};

export default KeptCardScreen;
