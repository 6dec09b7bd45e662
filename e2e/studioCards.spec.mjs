// Each exported card is also written to build/cards, to be looked at.
import {mkdir, writeFile} from 'node:fs/promises';
import kebabCase from 'lodash-es/kebabCase.js';
import {storeMedia} from '../server/src/resources/media/storeMedia.js';
import {compressImage, readCard, readPixel} from './support/cardImages.mjs';
import {fetchItems} from './support/fetchItems.mjs';
import {abortRequest} from './support/routeHandlers.mjs';
import {buildSiteUrl, expect, test} from './support/studioFixtures.mjs';

const OUTPUT_DIRECTORY = 'build/cards';
const HEIGHTS_BY_FORMAT = {square: 1080, portrait: 1920};
const PANEL_COLOR = '#E6E6C2';
const BASE_COLOR = '#EFE6CD';
const PRODUCTS = ['Linden Drops', 'Evening Tea', 'Hand Balm'];
const LONGEST_MESSAGE =
  'Come over on Saturday morning, meet my wonderful team and taste what’s new here.';

test.use({deviceScaleFactor: 2.625, reducedMotion: 'reduce'});

const getCardPath = format =>
  `${OUTPUT_DIRECTORY}/${format}-${kebabCase(test.info().title)}.png`;

/** Exports the draft in both formats, and checks each at full size and compressed. */
const expectCardsToOpen = async (studio, link) => {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  for (const [format, height] of Object.entries(HEIGHTS_BY_FORMAT)) {
    await studio.fillSteps({format});
    const png = await studio.keepCard();
    await writeFile(getCardPath(format), png);

    const card = await readCard(png);
    expect(card.width).toBe(1080);
    expect(card.height).toBe(height);
    expect(card.link).toBe(link);
    expect(await readCard(await compressImage(png))).toMatchObject({link});
  }
};

for (const style of ['dark', 'light']) {
  test(`a ${style} invitation opens the verified subdomain`, async ({
    studio,
  }) => {
    await studio.open({
      memberId: 'TL48201',
      subdomain: 'clara',
      message: 'Join me for a cup of tea and a look at the things I love.',
      style,
    });
    await studio.verifySubdomain();

    await expectCardsToOpen(studio, 'https://clara.example.com');
  });

  test(`a ${style} product card opens its first product`, async ({studio}) => {
    await studio.open({
      type: 'product',
      memberId: 'TL48201',
      message: 'Always on my shelf, and the first things I give to friends.',
      products: PRODUCTS,
      style,
    });

    await expectCardsToOpen(studio, buildSiteUrl('/p/linden-drops'));
  });

  test(`a ${style} business card opens the referral link`, async ({studio}) => {
    await studio.open({
      type: 'business',
      memberId: 'TL73055',
      phone: '+33 6 39 98 73 05',
      email: 'daniel@example.com',
      message: 'Questions about Tilia? I’m always glad to help.',
      style,
    });

    await expectCardsToOpen(studio, buildSiteUrl('/r/TL73055'));
  });
}

for (const [name, steps] of Object.entries({
  'an event': {eventIndex: 0},
  'an online event with products': {
    eventIndex: 1,
    products: PRODUCTS,
    style: 'dark',
  },
  'an event of two days in German': {eventIndex: 2, language: 'Deutsch'},
})) {
  test(`an invitation to ${name} opens its page`, async ({server, studio}) => {
    const events = await fetchItems(server, '/events?lang=en');
    await studio.open({
      memberId: 'TL48201',
      message: 'Come with me! I’ll save you a seat under the oldest linden.',
      ...steps,
    });

    await expectCardsToOpen(
      studio,
      `${server.url}/invitations/${events[steps.eventIndex].id}?member=TL48201&lang=${steps.language ? 'de' : 'en'}`,
    );
  });
}

test('a card with one product opens it', async ({studio}) => {
  await studio.open({
    type: 'product',
    memberId: 'TL48201',
    products: ['Evening Tea'],
  });

  await expectCardsToOpen(studio, buildSiteUrl('/p/evening-tea'));
});

for (const fileName of ['product-on-white.jpg', 'product-without-margin.png']) {
  test(`three of ${fileName} stay in their slots, above their names`, async ({
    server,
    studio,
  }) => {
    const media = await storeMedia(server, {
      sourcePath: `server/test/samples/${fileName}`,
      originalName: fileName,
    });
    await server.pool.query('UPDATE products SET image_path = $1', [
      media.path,
    ]);

    await studio.open({
      type: 'product',
      memberId: 'TL48201',
      products: PRODUCTS,
    });

    await expectCardsToOpen(studio, buildSiteUrl('/p/linden-drops'));
    const portraitPath = getCardPath('portrait');
    expect(await readPixel(portraitPath, 382, 1120), 'left gap').toBe(
      PANEL_COLOR,
    );
    expect(await readPixel(portraitPath, 698, 1120), 'right gap').toBe(
      PANEL_COLOR,
    );
    expect(await readPixel(portraitPath, 540, 1194), 'above the name').toBe(
      BASE_COLOR,
    );
  });
}

for (const type of ['invitation', 'product', 'business']) {
  test(`without a profile, the ${type} design opens the catalog`, async ({
    page,
    studio,
  }) => {
    await page.route('**/profiles/*', abortRequest);
    await studio.open({
      type,
      memberId: 'TL48201',
      message: LONGEST_MESSAGE,
      products: ['Green Blend', 'Linden Honey'],
    });

    await expectCardsToOpen(studio, buildSiteUrl('/catalog'));
  });
}

for (const type of ['invitation', 'business']) {
  test(`with long texts, the ${type} design opens a 120-character link`, async ({
    server,
    studio,
  }) => {
    const link =
      'https://example.com/r/TL48201?utm_source=studio&signature='.padEnd(
        120,
        'k7Qx2mZp9',
      );
    await server.pool.query(
      'UPDATE profiles SET display_name = $1, referral_url = $2',
      ['Alexandra Wiśniewska-Berg', link],
    );
    await studio.open({
      type,
      memberId: 'TL48201',
      message: LONGEST_MESSAGE,
      products: PRODUCTS,
      style: 'dark',
    });

    await expectCardsToOpen(studio, link);
  });
}
