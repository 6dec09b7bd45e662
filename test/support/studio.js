// What a member does and sees in Studio.
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {Image} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {buildEvent, buildProduct, buildProfile} from './builders';
import {waitUntil} from './time';
import {findText, openTab, pressButton, pressRole} from './user';

// A card is one image to screen readers, so its parts are hidden from them.
const HIDDEN = {includeHiddenElements: true};

export const typeInField = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

/** Serves `profiles`, `products` and `events`, given by their distinctive fields, and opens Studio. */
export const openStudio = async (
  app,
  {profiles = [], products = [], events = []} = {},
) => {
  app.backend.content.profiles = profiles.map(buildProfile);
  app.backend.content.products = products.map(buildProduct);
  app.backend.content.events = events.map(buildEvent);
  await app.launch();
  await openTab('Studio');
};

/** Opens Studio and enters the ID of `profile`. */
export const openStudioAsMember = async (
  app,
  {profile = {}, ...content} = {},
) => {
  await openStudio(app, {profiles: [profile], ...content});
  const [{memberId, displayName}] = app.backend.content.profiles;
  await typeInField('Member ID', memberId);
  await findText(displayName);
};

export const restartInStudio = async app => {
  await app.restart();
  await openTab('Studio');
};

export const verifySubdomain = async text => {
  await typeInField('Subdomain', text);
  await pressButton('Verify');
};

export const checkProducts = async (...names) => {
  await pressButton('Products');
  for (const name of names) {
    await pressRole('checkbox', name);
  }
};

export const addProducts = async (...names) => {
  await checkProducts(...names);
  await pressButton(/^Add \d product/);
};

export const chooseEvent = async title => {
  await pressButton('Event');
  await pressRole('radio', title);
};

export const chooseCardLanguage = async name => {
  await pressButton('Card language');
  await pressRole('radio', name);
};

/** Opens Adjust photo, through the picker when the card has no photo. Any photo measures 800 × 400. */
export const openAdjustPhoto = async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((uri, onSuccess) => onSuccess(800, 400));
  await pressButton('Photo');
};

export const pickPhoto = async (app, fileName) => {
  const hasPhoto = screen.queryByText('Adjust') !== null;
  app.adapters.photoPicker.nextFileName = fileName;
  await openAdjustPhoto();
  if (hasPhoto) {
    await pressButton('Change photo');
  }
  await pressButton('Done');
};

const getLivePreview = () =>
  within(screen.getByRole('img', {name: 'Live preview of your card'}));

export const getQrLink = () =>
  getLivePreview().UNSAFE_getByType(QRCode).props.value;

export const queryCardText = text => getLivePreview().queryByText(text, HIDDEN);

export const getCardImages = () =>
  getLivePreview().queryAllByTestId('card-image', HIDDEN);

export const getCardImageUris = () =>
  getCardImages().map(({props: {source}}) => source.uri ?? source.testUri);

export const getExportButton = () =>
  screen.getByRole('button', {name: 'Preview and share'});

const getOffscreenCard = () => screen.getByTestId('offscreen-card', HIDDEN);

export const layOutOffscreenCard = () =>
  act(async () => fireEvent(getOffscreenCard(), 'layout'));

/** Emits 'load' or 'error' from the export's images, in their order. */
export const emitImageEvents = (...eventNames) =>
  act(async () => {
    const images = within(getOffscreenCard()).getAllByTestId(
      'card-image',
      HIDDEN,
    );
    eventNames.forEach((eventName, index) =>
      fireEvent(images[index], eventName),
    );
  });

export const openExport = async () => {
  await waitUntil(() => expect(getExportButton()).toBeEnabled());
  await pressButton('Preview and share');
  await layOutOffscreenCard();
};
