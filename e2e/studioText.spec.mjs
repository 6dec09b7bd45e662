import {readdirSync} from 'node:fs';
import {AppDriver} from './support/AppDriver.mjs';
import {expect, test} from './support/studioFixtures.mjs';

const LANGUAGES = readdirSync('src/i18n/locales').flatMap(
  fileName => fileName.match(/^\w+(?=\.json$)/) ?? [],
);
const PRODUCTS = ['Linden Drops', 'Evening Tea', 'Hand Balm'];

test.use({deviceScaleFactor: 3, reducedMotion: 'reduce'});

/** Card texts that are truncated or wider than their box, which is half of the element. */
const findUnfittedTexts = page =>
  page.getByTestId('card-text').evaluateAll(async elements => {
    if (elements.length === 0) {
      throw new Error('No element has the testID "card-text".');
    }
    await document.fonts.ready;
    return elements
      .filter(element => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const boxWidth = element.getBoundingClientRect().width / 2;
        return (
          range.getBoundingClientRect().width > boxWidth + 1 ||
          element.textContent.endsWith('…')
        );
      })
      .map(element => element.textContent);
  });

/** Runs `callback` while the live preview shows each type in each format. */
const forEachDesign = async (studio, callback) => {
  for (const format of ['square', 'portrait']) {
    for (const type of ['invitation', 'product', 'business']) {
      await studio.fillSteps({type, format});
      await callback();
    }
  }
};

const changePhoneLanguage = async (app, language) => {
  await app.page.evaluate(
    value => {
      Object.defineProperty(navigator, 'languages', {
        value,
        configurable: true,
      });
    },
    [language],
  );
  await app.returnToForeground();
  const {strings} = new AppDriver(app.page, language);
  await app.getText(strings.studio.memberId.note).waitFor();
};

const expectTranslationsToFit = studio =>
  forEachDesign(studio, async () => {
    for (const language of [...LANGUAGES, 'en']) {
      await changePhoneLanguage(studio.app, language);
      expect(await findUnfittedTexts(studio.page), language).toEqual([]);
    }
  });

test('every translation fits a member’s cards', async ({app, studio}) => {
  test.slow();
  await studio.open({memberId: 'TL48201', eventIndex: 2, products: PRODUCTS});
  await app.getText('Clara Novak').waitFor();

  await expectTranslationsToFit(studio);
});

test('every translation fits the cards without a profile', async ({studio}) => {
  test.slow();
  await studio.open({products: ['Evening Tea']});

  await expectTranslationsToFit(studio);
});

for (const [name, message] of [
  [
    'Κωνσταντίνα Παπαδημητρακοπούλου',
    'ΕΛΑΤΕ ΤΟ ΣΑΒΒΑΤΟ ΝΑ ΓΝΩΡΙΣΕΤΕ ΤΗΝ ΟΜΑΔΑ ΜΟΥ ΚΑΙ ΝΑ ΔΟΚΙΜΑΣΕΤΕ ΤΑ ΝΕΑ ΠΡΟΪΟΝΤΑ',
  ],
  [
    'Олександра Щербатюк-Шумейко',
    'Завітайте в суботу, щоб скуштувати наші новинки та познайомитися з моєю командою',
  ],
  ['Szentgyörgyvölgyi-Hämäläinen Zsuzsanna Mária Erzsébet', 'W'.repeat(80)],
  ['Nguyễn Thị Hằng', 'Ruf an 0️⃣1️⃣7️⃣1️⃣1️⃣2️⃣3️⃣4️⃣5️⃣6️⃣7️⃣8️⃣ oder schreib mir'],
  [
    'Clara 🌿',
    '𝓦𝓮𝓵𝓬𝓸𝓶𝓮 𝓽𝓸 𝓶𝔂 𝓼𝓱𝓸𝓹\nLipová 12, Praha\n🇨🇿🇸🇰🇵🇱🇩🇪🇦🇹🇭🇺🇫🇷🇮🇹🇪🇸🇵🇹🇬🇷🇺🇦',
  ],
]) {
  test(`the name ${name} and a long message fit every card`, async ({
    app,
    page,
    server,
    studio,
  }) => {
    await server.pool.query('UPDATE profiles SET display_name = $1', [name]);
    await studio.open({memberId: 'TL48201', message, products: PRODUCTS});
    await app.getText(name).waitFor();

    await forEachDesign(studio, async () =>
      expect(await findUnfittedTexts(page)).toEqual([]),
    );
  });
}
