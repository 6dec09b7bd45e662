// What a member does and sees in My cards.
import {screen} from '@testing-library/react-native';
import {listStoredPaths} from './storage';
import {emitImageEvents, getCardImages, openExport} from './studio';
import {findRole, openTab, pressButton, pressRole} from './user';

const TILE_LABEL = /^(Invitation|Product card|Business card), /;

/** Opens the export screen, and lets every image of the card load. */
export const captureCard = async () => {
  const eventNames = getCardImages().map(() => 'load');
  await openExport();
  if (eventNames.length > 0) {
    await emitImageEvents(...eventNames);
  }
};

/** Shares the draft's card, and returns to the editor. */
export const shareCard = async () => {
  await captureCard();
  await pressButton('Share');
  await pressButton('Close');
  await findRole('tab', 'My cards');
};

export const queryCardTiles = () => screen.queryAllByLabelText(TILE_LABEL);

/** Opens the only kept card. */
export const openKeptCard = async () => {
  await openTab('My cards');
  await pressButton(TILE_LABEL);
};

export const pressMenuItem = async label => {
  await pressButton('Card options');
  await pressRole('menuitem', label);
};

export const listCardFiles = app => listStoredPaths(app, 'cards');
