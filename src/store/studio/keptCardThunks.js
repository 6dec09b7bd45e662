import {nanoid} from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import {showErrorToast} from '../../feedback/toast';
import {readKeptCards, removeKeptCard, writeKeptCard} from './keptCardFiles';
import {
  cardKept,
  keptCardDeleted,
  keptCardsRead,
  keptCardsReadFailed,
  selectKeptCards,
  selectKeptCardsStatus,
} from './keptCardsSlice';
import {draftEdited, selectDraft} from './studioDraftSlice';

const MAX_KEPT_CARD_COUNT = 100;

const runSerially = pLimit(1);

/**
 * Runs `task(keptCards)` after every earlier task, once the files have been read.
 * Resolves to its result, or to 'failed'.
 */
const runWithKeptCards =
  task =>
  (dispatch, getState, {adapters}) =>
    runSerially(async () => {
      try {
        if (selectKeptCardsStatus(getState()) !== 'loaded') {
          dispatch(keptCardsRead(await readKeptCards(adapters.fileStorage)));
        }
        return await task(selectKeptCards(getState()));
      } catch (error) {
        adapters.crashReporter.recordError(error);
        return 'failed';
      }
    });

export const loadKeptCards = () => async dispatch => {
  if ((await dispatch(runWithKeptCards(() => 'loaded'))) === 'failed') {
    dispatch(keptCardsReadFailed());
  }
};

/**
 * Keeps the draft's `card`, unless an equal one is kept already.
 *
 * @returns {(dispatch: Function) => Promise<'kept' | 'limitReached' | 'failed'>}
 */
export const keepCard =
  ({card, captureUri, hasMissingImages}) =>
  (dispatch, getState, {adapters}) => {
    dispatch(draftEdited({isIdentityCollapsed: true}));
    const draft = selectDraft(getState());
    const isSameCard = keptCard =>
      keptCard.hasMissingImages === hasMissingImages &&
      isEqual(keptCard.card, card);

    return dispatch(
      runWithKeptCards(async keptCards => {
        if (keptCards.some(isSameCard)) {
          return 'kept';
        }
        if (keptCards.length >= MAX_KEPT_CARD_COUNT) {
          return 'limitReached';
        }
        const keptCard = await writeKeptCard(adapters.fileStorage, {
          id: nanoid(),
          keptAt: new Date().toISOString(),
          captureUri,
          card,
          draft,
          hasMissingImages,
        });
        dispatch(cardKept(keptCard));
        return 'kept';
      }),
    );
  };

/** The draft and the kept cards share a picked photo's file, which goes with its last user. */
export const removeUnusedPhoto =
  fileName =>
  (dispatch, getState, {adapters}) =>
    dispatch(
      runWithKeptCards(async keptCards => {
        const drafts = [
          selectDraft(getState()),
          ...keptCards.map(({draft}) => draft),
        ];
        if (
          fileName &&
          drafts.every(({photoFileName}) => photoFileName !== fileName)
        ) {
          await adapters.photoPicker.removePhoto(fileName);
        }
      }),
    );

export const deleteKeptCard =
  ({id, draft}) =>
  async (dispatch, getState, {adapters, i18n}) => {
    const result = await dispatch(
      runWithKeptCards(async () => {
        await removeKeptCard(adapters.fileStorage, id);
        dispatch(keptCardDeleted(id));
      }),
    );
    if (result === 'failed') {
      showErrorToast(i18n.t('studio.myCards.deleteFailed'));
    }
    await dispatch(removeUnusedPhoto(draft.photoFileName));
  };
