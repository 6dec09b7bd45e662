import {screen} from '@testing-library/react-native';
import {captureCard} from '../../../../../test/support/keptCards';
import {
  addProducts,
  chooseCardLanguage,
  openExport,
  openStudio,
  openStudioAsMember,
  typeInField,
} from '../../../../../test/support/studio';
import {setUpTestApp} from '../../../../../test/support/testApp';
import {
  findText,
  pressButton,
  pressRole,
} from '../../../../../test/support/user';
import german from '../../../../i18n/locales/de.json';

const app = setUpTestApp();

it('shares each product with its own link, in the card’s language', async () => {
  app.config.referralParameter = 'ref';
  await openStudioAsMember(app, {
    profile: {memberId: 'AB1234'},
    products: [
      {name: 'Balm', shopPath: '/p/balm'},
      {name: 'Tea', shopPath: '/p/tea'},
    ],
  });
  await pressRole('radio', 'Product card');
  await addProducts('Tea', 'Balm');
  await chooseCardLanguage('German');
  await captureCard();

  await pressButton('Share link');

  expect(app.adapters.shareSheet.sharedTexts).toEqual([
    `${german.studio.export.linkMessage}

Tea
https://shop.example/p/tea?ref=AB1234

Balm
https://shop.example/p/balm?ref=AB1234`,
  ]);
});

it('says that the card has fallen back to the catalog', async () => {
  await openStudio(app);
  app.backend.failureStatus = 500;
  await typeInField('Member ID', 'AB1234');

  await openExport();

  await findText('Opens www.example/catalog');
  expect(
    screen.getByRole('alert', {name: /its code opens the catalog/}),
  ).toBeOnTheScreen();
});
